import { beforeEach, expect, it, jest } from '@jest/globals';

import { CLIP_DURATION_MS, createFakeDevice } from '../../test/fakes/createFakeDevice';
import { createSpeaker } from './createSpeaker';

const SILENT_OUTPUT = { play: () => () => {} };
const onNotice = jest.fn();

jest.useFakeTimers();
beforeEach(() => {
  onNotice.mockClear();
});

it('unloads the current clip when another starts', () => {
  const device = createFakeDevice();
  const speaker = createSpeaker(device, onNotice);
  speaker.speak('hǎo', ['hao3.mp3']);
  speaker.speak('hào', ['hao4.mp3']);
  expect(device.audioOutput.playbacks.map(({ isLoaded }) => isLoaded)).toEqual([false, true]);
});

it('unloads a clip that has finished', async () => {
  const device = createFakeDevice();
  createSpeaker(device, onNotice).speak('hǎo', ['hao3.mp3']);
  await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);
  expect(device.audioOutput.playbacks[0].isLoaded).toBe(false);
});

it('ignores a late event from a stopped clip', () => {
  const play = jest.fn(SILENT_OUTPUT.play);
  const speaker = createSpeaker(createFakeDevice({ audioOutput: { play } }), onNotice);
  speaker.speak('hǎo', ['hao3.mp3']);
  speaker.speak('hào', ['hao4.mp3']);
  const [, endFirstClip] = play.mock.calls[0];
  endFirstClip('failed');
  expect(speaker.getState()).toBe('hào');
  speaker.stop();
});

it('reports a reading without a clip', async () => {
  await createSpeaker(createFakeDevice(), onNotice).speak('hng', []);
  expect(onNotice.mock.calls).toEqual([['audioUnavailable']]);
});

it('reports a clip that never ends', async () => {
  createSpeaker(createFakeDevice({ audioOutput: SILENT_OUTPUT }), onNotice).speak('hǎo', ['hao3.mp3']);
  await jest.runAllTimersAsync();
  expect(onNotice.mock.calls).toEqual([['audioUnavailable']]);
});

it('reports only the mute hint when a muted device refuses playback', async () => {
  const device = createFakeDevice({ audioOutput: SILENT_OUTPUT, muteDetector: { isMuted: async () => true } });
  createSpeaker(device, onNotice).speak('hǎo', ['hao3.mp3']);
  await jest.runAllTimersAsync();
  expect(onNotice.mock.calls).toEqual([['deviceMuted']]);
});
