import { registerApp } from './src/registerApp';
import { bundledDatabaseFile } from './src/services/device/bundledDatabaseFile';
import { createDevice } from './src/services/device/createDevice';
import { createMuteDetector } from './src/services/device/createMuteDetector';

// The mute detector sets the iOS audio session category, so it starts before the audio output sets its own.
const muteDetector = createMuteDetector();
registerApp(createDevice(bundledDatabaseFile, muteDetector));
