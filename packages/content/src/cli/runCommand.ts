import { ContentError } from '../ContentError';

/** Runs `command`. A ContentError prints its problems without a stack trace and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    for (const problem of error.problems) console.error(`error: ${problem}`);
    process.exitCode = 1;
  }
}
