import { defineConfig } from '@playwright/test';

// The production-mode bundle has no development overlay.
import baseConfig from '../../bench/playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: SMALL_PHONE,
  tablet: { width: 820, height: 1180 },
  /** The large character size, on the phone where it is hardest to fit. */
  large: SMALL_PHONE,
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*Scenes.ts',
  workers: 2,
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    ['zh', 'en'].flatMap((locale) =>
      ['light', 'dark'].map((colorScheme) => ({
        name: `${sizeName}-${locale}-${colorScheme}`,
        use: { viewport, locale, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ),
});
