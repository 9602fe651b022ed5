import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { describe, expect, it, onTestFinished } from 'vitest';

import { listLibraryManifestPaths } from './nativeProjects';
import { readPlatformExport } from './platformExport';
import {
  checkAndroidPermissions,
  checkAndroidResourceNames,
  checkBundleSources,
  checkCompressedSize,
  checkInfoPlist,
  formatSizeBreakdown,
} from './releaseChecks';

describe('checkAndroidPermissions', () => {
  function createManifest(name, mergeRule, elementName = 'uses-permission') {
    const attributes = { 'android:name': `android.permission.${name}`, 'tools:node': mergeRule };
    return { manifest: { [elementName]: [{ $: attributes }] } };
  }

  it.each(['INTERNET', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_AUDIO'])(
    'rejects %s',
    (name) => {
      expect(checkAndroidPermissions([createManifest(name)])).toEqual([expect.stringContaining(name)]);
    },
  );

  it('rejects a uses-permission-sdk-23 element', () => {
    expect(checkAndroidPermissions([createManifest('RECORD_AUDIO', 'merge', 'uses-permission-sdk-23')])).toHaveLength(
      1,
    );
  });

  it('accepts a permission that a higher-priority manifest removes', () => {
    expect(checkAndroidPermissions([createManifest('INTERNET'), createManifest('INTERNET', 'remove')])).toEqual([]);
  });

  it('rejects a permission that only a lower-priority manifest removes', () => {
    expect(checkAndroidPermissions([createManifest('INTERNET', 'remove'), createManifest('INTERNET')])).toHaveLength(1);
  });

  it('rejects the installed libraries without the removals of the app manifests', async () => {
    const manifests = await Promise.all(
      listLibraryManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    expect(checkAndroidPermissions(manifests)).toContainEqual(expect.stringContaining('INTERNET'));
  });
});

describe('checkInfoPlist', () => {
  it.each([
    ['NSMicrophoneUsageDescription', 'Record audio'],
    ['NSLocationTemporaryUsageDescriptionDictionary', {}],
    ['UIBackgroundModes', ['audio']],
  ])('rejects %s', (key, value) => {
    expect(checkInfoPlist({ CFBundleVersion: '1', [key]: value })).toEqual([`Info.plist contains ${key}`]);
  });
});

describe('checkBundleSources', () => {
  it.each([
    '/apps/mobile/dev/createBrowserDevice.ts',
    '/apps/mobile/test/fakes/createFakeDevice.ts',
    '/apps/mobile/e2e/fixtures.ts',
    '/packages/core/src/search/parseQuery.test.ts',
  ])('rejects %s', (sourcePath) => {
    expect(checkBundleSources(['/apps/mobile/index.ts', sourcePath])).toEqual([expect.stringContaining(sourcePath)]);
  });

  it('accepts a dev directory inside a library', () => {
    expect(checkBundleSources(['/node_modules/library/dev/index.js'])).toEqual([]);
  });
});

describe('checkAndroidResourceNames', () => {
  function createAsset(filePath) {
    const { dir, name, ext } = path.posix.parse(`/assets/${filePath}`);
    return { httpServerLocation: dir, name, type: ext.slice(1) };
  }

  it.each([
    ['hǎo.mp3', 'hào.mp3'],
    ['Hao3.mp3', 'hao3.mp3'],
    ['hao3.mp3', 'hao3.wav'],
    ['audio/hao3.mp3', 'audio_hao3.mp3'],
  ])('rejects %s with %s', (...filePaths) => {
    expect(checkAndroidResourceNames(filePaths.map(createAsset))).toHaveLength(1);
  });

  it('accepts names that differ in a digit or a directory', () => {
    expect(checkAndroidResourceNames(['hao3.mp3', 'hao4.mp3', 'male/hao3.mp3'].map(createAsset))).toEqual([]);
  });
});

describe('checkCompressedSize', () => {
  it('accepts exactly 45 MB', () => {
    expect(checkCompressedSize({ db: 40_000_000, hbc: 5_000_000 })).toEqual([]);
  });

  it('rejects a total above 45 MB', () => {
    expect(checkCompressedSize({ db: 40_000_000, hbc: 5_000_001 })).toHaveLength(1);
  });
});

describe('readPlatformExport', () => {
  it('sums the deflated sizes of the bundle and the assets', () => {
    const exportDirectory = mkdtempSync(path.join(tmpdir(), 'tiantian-'));
    onTestFinished(() => rmSync(exportDirectory, { recursive: true }));
    const assets = [
      { path: 'clip1', ext: 'mp3' },
      { path: 'clip2', ext: 'mp3' },
      { path: 'zeros', ext: 'db' },
    ];
    const files = {
      'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc', assets } } }),
      'assetmap.json': '{}',
      'index.hbc.map': '{"sources":[]}',
      'index.hbc': randomBytes(100_000),
      clip1: randomBytes(200_000),
      clip2: randomBytes(300_000),
      zeros: Buffer.alloc(1_000_000),
    };
    for (const [name, content] of Object.entries(files)) writeFileSync(path.join(exportDirectory, name), content);

    const { compressedBytesByExtension } = readPlatformExport('ios', exportDirectory);
    expect(formatSizeBreakdown(compressedBytesByExtension)).toBe('0.6 MB (mp3 0.5 MB, hbc 0.1 MB, db 0.0 MB)');
  });
});
