import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

import { runExpo } from './runExpo';

type PlatformName = 'android' | 'ios';

/** An entry of assetmap.json. */
export interface BundledAsset {
  httpServerLocation: string;
  name: string;
  type: string;
}

interface PlatformExport {
  /** Relative to the workspace root, with a leading slash. */
  sourcePaths: string[];
  assets: BundledAsset[];
  /** Each file is deflated separately, as in an APK or IPA. */
  compressedBytesByExtension: Record<string, number>;
}

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export function readPlatformExport(platform: PlatformName, exportDirectory: string): PlatformExport {
  const readFile = (filePath: string): Buffer => readFileSync(path.join(exportDirectory, filePath));
  const readJson = <Content>(filePath: string): Content => JSON.parse(readFile(filePath).toString()) as Content;

  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const compressedBytesByExtension: Record<string, number> = {};
  for (const file of [{ path: bundle, ext: 'hbc' }, ...assets]) {
    const byteCount = deflateRawSync(readFile(file.path)).length;
    compressedBytesByExtension[file.ext] = (compressedBytesByExtension[file.ext] ?? 0) + byteCount;
  }
  return {
    sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    assets: Object.values(readJson<Record<string, BundledAsset>>('assetmap.json')),
    compressedBytesByExtension,
  };
}

/** Bundles the production entry and compiles it to Hermes bytecode. */
export function exportPlatform(platform: PlatformName, outputDirectory: string): PlatformExport {
  runExpo('cli', [
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--dump-assetmap',
  ]);
  return readPlatformExport(platform, outputDirectory);
}
