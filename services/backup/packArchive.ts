import type JSZip from 'jszip';
import type { ReportProgress } from '@/shared/utils/progress';

/**
 * Returns `archive` as bytes, and pauses for `reportProgress` after each chunk. JSZip yields only
 * through setImmediate, which is a microtask in React Native and lets no touch or render through.
 */
export function packArchive(archive: JSZip, reportProgress?: ReportProgress): Promise<Uint8Array> {
  const stream = archive.generateInternalStream({ type: 'uint8array' });

  async function pauseForProgress(fraction: number): Promise<void> {
    stream.pause();
    await reportProgress?.(fraction);
    stream.resume();
  }

  return new Promise((resolve, reject) => {
    stream
      .accumulate(({ percent }) => pauseForProgress(percent / 100).catch(reject))
      .then(resolve, reject);
  });
}
