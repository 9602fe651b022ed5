// Builds the database, font and audio clips, skipping each stage that is up to date.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { AUDIO_STAGE, DICTIONARY_STAGE, FONT_STAGE, HANDWRITING_STAGE } from '../build/stages';
import { type Stage, updateStage } from '../build/updateStage';
import { ContentError } from '../ContentError';
import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from '../paths';
import { runCommand } from './runCommand';

/** Stages are CPU-bound, so each needs its own process to run in parallel. */
async function runInChildProcess({ name }: Stage): Promise<void> {
  console.log(`${name}: building`);
  const child = fork(path.join(import.meta.dirname, 'runStage.ts'), [name]);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new ContentError([`stage "${name}" exited with ${child.exitCode ?? child.signalCode}`]);
}

async function buildStage(stage: Stage): Promise<void> {
  const startTime = performance.now();
  const didRun = await updateStage(
    { ...stage, run: () => runInChildProcess(stage) },
    CONTENT_DIRECTORY,
    OUTPUT_DIRECTORY,
  );
  const elapsedSeconds = (performance.now() - startTime) / 1000;
  console.log(`${stage.name}: ${didRun ? `built in ${elapsedSeconds.toFixed(1)} s` : 'up to date'}`);
}

await runCommand(async () => {
  await Promise.all([AUDIO_STAGE, FONT_STAGE, HANDWRITING_STAGE].map(buildStage));
  await buildStage(DICTIONARY_STAGE);
});
