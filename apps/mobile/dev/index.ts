// The development entry. It runs the real app, with stand-ins for what Expo Go and a browser lack.
import './browser.css';

import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { bundledDatabaseFile } from '../src/services/device/bundledDatabaseFile';
import { createDevice } from '../src/services/device/createDevice';
import { createBrowserDevice } from './createBrowserDevice';

// Expo Go does not include the native module that detects muting.
const expoGoMuteDetector = { isMuted: () => Promise.resolve(false) };

registerApp(Platform.OS === 'web' ? createBrowserDevice() : createDevice(bundledDatabaseFile, expoGoMuteDetector));
