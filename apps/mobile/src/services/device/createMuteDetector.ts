// react-native-volume-manager throws at import unless it is linked, so only the production entry imports this file.
import { Platform } from 'react-native';
import { addSilentListener, getRingerMode, getVolume, RINGER_MODE } from 'react-native-volume-manager';

import type { MuteDetector } from '../Device';

export function createMuteDetector(): MuteDetector {
  // iOS has no query for the silent switch; the listener reports its initial position and each change.
  let isSilentSwitchOn = false;
  addSilentListener(({ isMuted }) => {
    isSilentSwitchOn = isMuted;
  });

  return {
    async isMuted() {
      const isSilentMode =
        Platform.OS === 'android' ? (await getRingerMode()) !== RINGER_MODE.normal : isSilentSwitchOn;
      return isSilentMode || (await getVolume()).volume === 0;
    },
  };
}
