import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describeOutputs, hashInputs } from './stamp';

export interface Stage {
  name: string;
  /** Files and directories, relative to the input directory, whose change makes the stage out of date. */
  inputs: string[];
  /** Files and directories that the stage writes, relative to the output directory. */
  outputs: string[];
  run(outputDirectory: string): Promise<void>;
}

/**
 * Runs `stage` unless its stamp matches its inputs and outputs, and returns whether it ran.
 * The stamp is removed first and written last, so an interrupted stage runs again.
 */
export async function updateStage(stage: Stage, inputDirectory: string, outputDirectory: string): Promise<boolean> {
  const stampPath = path.join(outputDirectory, `${stage.name}.stamp`);
  const inputHash = hashInputs(inputDirectory, stage.inputs);
  const createStamp = (): string => `${inputHash}\n${describeOutputs(outputDirectory, stage.outputs)}\n`;
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === createStamp()) return false;

  rmSync(stampPath, { force: true });
  for (const output of stage.outputs) rmSync(path.join(outputDirectory, output), { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  await stage.run(outputDirectory);
  writeFileSync(stampPath, createStamp());
  return true;
}
