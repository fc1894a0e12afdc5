// Synthesises the alarm sound: a rising chime that ends in silence, so that it loops without a click.
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORIES = [
  'modules/alarm-clock/ios',
  'modules/alarm-clock/android/src/main/res/raw',
];
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 4;
const PEAK_AMPLITUDE = 0.92 * 32_767;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.3;

/** E5, G♯5, B5 and E6. */
const NOTE_FREQUENCIES_HZ = [659.26, 830.61, 987.77, 1318.51];
const NOTE_INTERVAL_SECONDS = 0.19;
const PHRASE_START_SECONDS = [0, 1.8];

/** The overtones of a struck bar, which fade faster than its fundamental. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayPerSecond: 3.2 },
  { frequencyRatio: 2, gain: 0.3, decayPerSecond: 6 },
  { frequencyRatio: 3, gain: 0.12, decayPerSecond: 12 },
];

function getNoteSample(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, gain, decayPerSecond } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    sample += gain * Math.exp(-decayPerSecond * elapsedSeconds) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

function getChimeSample(seconds: number): number {
  let sample = 0;
  for (const phraseStart of PHRASE_START_SECONDS)
    for (const [index, frequencyHz] of NOTE_FREQUENCIES_HZ.entries())
      sample += getNoteSample(frequencyHz, seconds - phraseStart - index * NOTE_INTERVAL_SECONDS);
  return sample * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

/** Returns a mono 16-bit PCM file, which both platforms accept for notifications. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  for (const [index, sample] of samples.entries())
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const wavFile = encodeWav(
  Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
    getChimeSample(index / SAMPLE_RATE_HZ),
  ),
);
for (const outputDirectory of OUTPUT_DIRECTORIES) {
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/dayleaf_alarm.wav`, wavFile);
}
