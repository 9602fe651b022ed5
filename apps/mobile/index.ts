import { registerApp } from './src/registerApp';
import { bundledDatabaseFile } from './src/services/device/bundledDatabaseFile';
import { createDevice } from './src/services/device/createDevice';
import { createMuteDetector } from './src/services/device/createMuteDetector';

registerApp(createDevice(bundledDatabaseFile, createMuteDetector()));
