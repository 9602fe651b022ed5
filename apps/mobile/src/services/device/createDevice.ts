import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSqlContentRepo, createStorageUserRepo, type DatabaseFile, openContentDatabase } from '@tiantian/core';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

import appConfig from '../../../app.json';
import { CONTENT_VERSION } from '../../../assets/generated';
import type { Device, MuteDetector } from '../Device';
import { createAudioOutput } from './createAudioOutput';

export function createDevice(databaseFile: DatabaseFile, muteDetector: MuteDetector): Device {
  return {
    openContentRepo: async () => createSqlContentRepo(await openContentDatabase(databaseFile, CONTENT_VERSION)),
    userRepo: createStorageUserRepo(AsyncStorage),
    audioOutput: createAudioOutput(),
    muteDetector,
    urlOpener: Linking,
    createUuid: randomUUID,
    languageCode: getLocales()[0].languageCode,
    appVersion: appConfig.expo.version,
    feedbackRecipient: appConfig.expo.extra.feedbackRecipient,
  };
}
