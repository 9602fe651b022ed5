// Generates the native projects and production bundles in a temporary directory, and exits with 1 on a violation.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateNativeProjects } from './release/nativeProjects';
import { exportPlatform } from './release/platformExport';
import {
  checkAndroidPermissions,
  checkAndroidResourceNames,
  checkBundleSources,
  checkCompressedSize,
  checkInfoPlist,
  formatSizeBreakdown,
} from './release/releaseChecks';

function reportCheck(checkName: string, violations: readonly string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const violation of violations) console.log(`     ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function checkRelease(outputDirectory: string): Promise<void> {
  const { androidManifests, infoPlist } = await generateNativeProjects(path.join(outputDirectory, 'prebuild'));
  reportCheck('android permissions', checkAndroidPermissions(androidManifests));
  reportCheck('ios Info.plist', checkInfoPlist(infoPlist));

  for (const platform of ['android', 'ios'] as const) {
    const { sourcePaths, assets, compressedBytesByExtension } = exportPlatform(
      platform,
      path.join(outputDirectory, platform),
    );
    reportCheck(`${platform} bundle sources`, checkBundleSources(sourcePaths));
    if (platform === 'android') reportCheck('android resource names', checkAndroidResourceNames(assets));
    reportCheck(
      `${platform} compressed size: ${formatSizeBreakdown(compressedBytesByExtension)}`,
      checkCompressedSize(compressedBytesByExtension),
    );
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tiantian-release-'));
void checkRelease(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
