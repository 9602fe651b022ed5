import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, type AndroidManifest, type InfoPlist, IOSConfig } from 'expo/config-plugins';

import { APP_DIRECTORY, NODE_MODULES_DIRECTORY } from '../paths';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons'];

interface ExpoModuleList {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

interface NativeProjects {
  /** The manifests of a release build, from lowest to highest merge priority. */
  androidManifests: AndroidManifest[];
  infoPlist: InfoPlist;
}

function queryAutolinking<Result>(command: string): Result {
  return JSON.parse(runExpo('autolinking', [command, '--platform', 'android', '--json'])) as Result;
}

/** Covers the autolinked npm packages. The manifests of their Maven dependencies are available only to Gradle. */
export function listLibraryManifestPaths(): string[] {
  const { modules } = queryAutolinking<ExpoModuleList>('resolve');
  const { dependencies } = queryAutolinking<ReactNativeModuleList>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Runs `expo prebuild` on a copy of the app in `outputDirectory`, because it rewrites package.json. */
export async function generateNativeProjects(outputDirectory: string): Promise<NativeProjects> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', outputDirectory, '--no-install']);

  const appManifestPaths = ['main', 'release'].map((sourceSet) =>
    path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
  const manifestPaths = [...listLibraryManifestPaths(), ...appManifestPaths];
  return {
    androidManifests: await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync)),
    infoPlist: plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(outputDirectory), 'utf8')) as InfoPlist,
  };
}
