import { beforeEach, expect, it, jest } from '@jest/globals';
import { createAudioPlaylist } from 'expo-audio';

import { createAudioOutput } from './createAudioOutput';

jest.mock('expo-audio', () => ({ createAudioPlaylist: jest.fn(), setAudioModeAsync: jest.fn() }));

let playlist;

beforeEach(() => {
  playlist = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    destroy: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlaylist.mockReturnValue(playlist);
});

it.each([
  ['finished', { didJustFinish: true }],
  ['failed', { didJustFinish: false, error: { message: 'Source error', code: 2005 } }],
])('reports the outcome "%s"', (expectedOutcome, status) => {
  const onEnd = jest.fn();
  createAudioOutput().play(['hao3.mp3'], onEnd);
  const [, emitStatus] = playlist.addListener.mock.calls[0];
  emitStatus(status);
  expect(onEnd.mock.calls).toEqual([[expectedOutcome]]);
});

it('releases the native player if playback cannot start', () => {
  playlist.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  expect(() => createAudioOutput().play(['hao3.mp3'], jest.fn())).toThrow('Session activation failed');
  expect(playlist.release).toHaveBeenCalledTimes(1);
});
