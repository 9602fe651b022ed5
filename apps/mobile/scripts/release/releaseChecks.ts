// Each check returns one message for each violation.
import { groupBy } from '@tiantian/core';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import type { BundledAsset } from './platformExport';

/** expo-audio sets the audio mode. Any other permission fails the check, so that a new library cannot add one. */
const ALLOWED_PERMISSIONS = ['android.permission.MODIFY_AUDIO_SETTINGS'];
const FORBIDDEN_PLIST_KEY_PATTERN = /UsageDescription|^UIBackgroundModes/;
const NON_PRODUCTION_PATH_PATTERN = /\/apps\/mobile\/(dev|test|e2e)\/|\.test\.tsx?$/;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_COMPRESSED_BYTES = 45 * BYTES_PER_MEGABYTE;

/** `manifests` are in ascending merge priority, so the last declaration of a permission decides. */
export function checkAndroidPermissions(manifests: readonly AndroidManifest[]): string[] {
  const permissionNames = new Set<string>();
  for (const { manifest } of manifests) {
    const declarations = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
    for (const { $: attributes } of declarations) {
      if (attributes['tools:node'] === 'remove') permissionNames.delete(attributes['android:name']);
      else permissionNames.add(attributes['android:name']);
    }
  }
  return [...permissionNames]
    .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
    .map((name) => `The Android release manifest requests ${name}`);
}

export function checkInfoPlist(infoPlist: InfoPlist): string[] {
  return Object.keys(infoPlist)
    .filter((key) => FORBIDDEN_PLIST_KEY_PATTERN.test(key))
    .map((key) => `Info.plist contains ${key}`);
}

export function checkBundleSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths
    .filter((sourcePath) => NON_PRODUCTION_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The production bundle contains ${sourcePath}`);
}

/** React Native's rule: the extension, the case and every character outside [a-z0-9_] are lost. */
function getAndroidResourceName({ httpServerLocation, name }: BundledAsset): string {
  return `${httpServerLocation}/${name}`
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

export function checkAndroidResourceNames(assets: readonly BundledAsset[]): string[] {
  return [...groupBy(assets, getAndroidResourceName).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ name, type }) => `${name}.${type}`))
    .map((fileNames) => `Assets ${fileNames.join(', ')} have the same Android resource name`);
}

function sumBytes(bytesByExtension: Record<string, number>): number {
  return Object.values(bytesByExtension).reduce((total, byteCount) => total + byteCount, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function formatSizeBreakdown(bytesByExtension: Record<string, number>): string {
  const parts = Object.entries(bytesByExtension)
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes)
    .map(([extension, byteCount]) => `${extension} ${formatMegabytes(byteCount)}`);
  return `${formatMegabytes(sumBytes(bytesByExtension))} (${parts.join(', ')})`;
}

export function checkCompressedSize(bytesByExtension: Record<string, number>): string[] {
  const totalBytes = sumBytes(bytesByExtension);
  if (totalBytes <= MAX_COMPRESSED_BYTES) return [];
  return [
    `The compressed size is ${formatMegabytes(totalBytes)}, expected at most ${formatMegabytes(MAX_COMPRESSED_BYTES)}`,
  ];
}
