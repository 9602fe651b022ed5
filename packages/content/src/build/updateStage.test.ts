import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { AUDIO_STAGE, FONT_STAGE } from './stages';
import { updateStage } from './updateStage';

let directory;

function writeFile(name, text) {
  writeFileSync(path.join(directory, name), text);
}

function updateTestStage(run = async () => writeFile('output.txt', 'built')) {
  return updateStage({ name: 'test', inputs: ['input.txt'], outputs: ['output.txt'], run }, directory, directory);
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'stage-'));
  writeFile('input.txt', 'first');
  await updateTestStage();
});
afterEach(() => rmSync(directory, { recursive: true }));

it('skips a stage that is up to date', async () => {
  expect(await updateTestStage()).toBe(false);
});

it('runs a stage whose input changed', async () => {
  writeFile('input.txt', 'other');
  expect(await updateTestStage()).toBe(true);
});

it('runs a stage whose output was truncated', async () => {
  writeFile('output.txt', '');
  expect(await updateTestStage()).toBe(true);
});

it('runs an interrupted stage again, even after its input is reverted', async () => {
  writeFile('input.txt', 'other');
  const runUntilInterrupted = async () => {
    writeFile('output.txt', 'wrong');
    throw new Error('interrupted');
  };
  await expect(updateTestStage(runUntilInterrupted)).rejects.toThrow('interrupted');
  writeFile('input.txt', 'first');
  expect(await updateTestStage()).toBe(true);
});

it('does not make the font or the audio depend on the lexicon', () => {
  const inputs = [...FONT_STAGE.inputs, ...AUDIO_STAGE.inputs];
  expect(inputs.filter((input) => 'data/lexicon/level1/01.yaml'.startsWith(input))).toEqual([]);
});
