// Exports the iOS and Android bundles, and fails if one holds development code or is over its size budget.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_800_000;
const MAX_ASSET_BYTES = 8_000_000;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile());
}

function listDevSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map((source) => source.replace(process.cwd(), ''))
    .filter((source) => /^\/?(server\/)?dev\//.test(source));
}

function checkSize(description: string, filePaths: string[], maxByteCount: number): void {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  console.log(`${description}: ${(byteCount / 1_000_000).toFixed(2)} MB`);
  if (byteCount === 0 || byteCount > maxByteCount)
    throw new RangeError(`${description} has ${byteCount} bytes; expected 1 to ${maxByteCount}`);
}

function checkBundle(platform: string): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dayleaf-bundle-'));
  try {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
      { env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    const filePaths = listFiles(outputDirectory);
    const sourceMapPaths = filePaths.filter((filePath) => filePath.endsWith('.map'));
    if (sourceMapPaths.length === 0) throw new Error(`The ${platform} export has no source map`);
    const devSources = sourceMapPaths.flatMap(listDevSources);
    if (devSources.length > 0)
      throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

    checkSize(
      `${platform} bundle`,
      filePaths.filter((filePath) => filePath.endsWith('.hbc')),
      MAX_BUNDLE_BYTES,
    );
    checkSize(
      `${platform} assets`,
      filePaths.filter((filePath) => !/\.(hbc|map)$/.test(filePath)),
      MAX_ASSET_BYTES,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

for (const platform of ['android', 'ios']) checkBundle(platform);
