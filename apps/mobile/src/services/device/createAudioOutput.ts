import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';

import { CLIP_ASSETS } from '../../../assets/generated';
import type { AudioOutput } from '../Device';

function getClipAsset(clipFile: string): number {
  const loadAsset = CLIP_ASSETS[clipFile];
  if (!loadAsset) throw new Error(`clipFile "${clipFile}" is not bundled`);
  return loadAsset();
}

export function createAudioOutput(): AudioOutput {
  // The native defaults for silent mode differ, and iOS rejects `duckOthers` when silent mode is obeyed.
  void setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });

  return {
    play(clipFiles, onEnd) {
      const playlist = createAudioPlaylist({ sources: clipFiles.map(getClipAsset) });
      const subscription = playlist.addListener('playlistStatusUpdate', (status) => {
        // Android adds `error` to the status, although its type omits the field.
        if ('error' in status && status.error) onEnd('failed');
        else if (status.didJustFinish) onEnd('finished');
      });

      function unloadPlaylist(): void {
        subscription.remove();
        playlist.pause();
        // `destroy` only unregisters the playlist; `release` frees the native player.
        playlist.destroy();
        playlist.release();
      }

      try {
        playlist.play();
      } catch (error) {
        // iOS throws if it cannot activate the audio session, for example during a call.
        unloadPlaylist();
        throw error;
      }
      return unloadPlaylist;
    },
  };
}
