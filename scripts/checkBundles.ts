// Exports the iOS and Android bundles, and prints their sizes. Fails on development code or too many assets.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_ASSET_MEGABYTES = 8;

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

function sumMegabytes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1_000_000;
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

    const bundleSize = sumMegabytes(filePaths.filter((filePath) => filePath.endsWith('.hbc')));
    const assetSize = sumMegabytes(filePaths.filter((filePath) => !/\.(hbc|map)$/.test(filePath)));
    console.log(
      `${platform}: bundle ${bundleSize.toFixed(1)} MB, assets ${assetSize.toFixed(1)} MB`,
    );
    if (assetSize > MAX_ASSET_MEGABYTES)
      throw new RangeError(
        `assetSize ${assetSize} MB exceeds MAX_ASSET_MEGABYTES ${MAX_ASSET_MEGABYTES}`,
      );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

for (const platform of ['android', 'ios']) checkBundle(platform);
