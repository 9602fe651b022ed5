import { expect, it } from 'vitest';

import appConfig from '../app.json';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes';

it('uses the background colour of each palette for the splash screen', () => {
  const [, splashOptions] = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  expect(splashOptions).toMatchObject({
    backgroundColor: LIGHT_PALETTE.background,
    dark: { backgroundColor: DARK_PALETTE.background },
  });
});
