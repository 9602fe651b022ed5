import path from 'node:path';

import { test } from '@playwright/test';
import { createDefaultUserData } from '@tiantian/core';

import { EN_STRINGS } from '../../src/locales/en';
import { ZH_HANS_STRINGS } from '../../src/locales/zhHans';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Covers a dialog's fade and the glyph queries of a list. */
const SETTLE_TIME_MS = 600;

/** Sets a section of the stored user data before the app starts. */
export async function storeSection(page, section, value) {
  await page.addInitScript(
    ([key, json]) => localStorage.setItem(key, json),
    [`tiantian.${section}.v1`, JSON.stringify(value)],
  );
}

/** Defines a walk through some screens. `capture` writes screenshots/<project>/<name>.png. */
export const defineScenes = test.extend({
  strings: ({ locale }, provide) => provide(locale === 'zh' ? ZH_HANS_STRINGS : EN_STRINGS),
  async capture({ page }, provide, { project }) {
    if (project.name.startsWith('large')) {
      await storeSection(page, 'settings', { ...createDefaultUserData(new Date()).settings, charSize: 'large' });
    }
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
