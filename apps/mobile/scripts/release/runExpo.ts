import { execFileSync } from 'node:child_process';

import { APP_DIRECTORY } from '../paths';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the `expo` package's executables and returns its standard output. Throws on a non-zero exit code. */
export function runExpo(executableName: 'cli' | 'autolinking', commandArguments: readonly string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executableName}`), ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: ENVIRONMENT,
    maxBuffer: Infinity,
  });
}
