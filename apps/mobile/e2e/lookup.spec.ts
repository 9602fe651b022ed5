import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, openApp, openEntry, pressControl, searchFor, swipeLeft } from './pageDriver';

test('finds 水 by its pinyin and plays its clip to the end', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndRecord() {
      this.addEventListener('ended', () => (window.endedClipUrl = this.currentSrc), { capture: true });
      return play.call(this);
    };
  });
  await openApp(page);
  await searchFor(page, 'shui3');
  await pressControl(page, '水 shuǐ');
  await pressControl(page, 'Listen to shuǐ');
  await expect.poll(() => page.evaluate(() => window.endedClipUrl)).toContain('shui3.mp3');
});

test('writes 水 stroke by stroke', async ({ page }) => {
  await openApp(page);
  await openEntry(page, '水');
  await pressControl(page, 'Write it');
  await pressControl(page, 'Play');
  await expect(page.getByRole('button', { name: 'Restart' })).toHaveCount(2);
  await expect(page.getByTestId('drawn-stroke')).toHaveCount(4);
});

test('animates the dash offset of a stroke to zero', async ({ page }) => {
  await openApp(page);
  await openEntry(page, '水');
  await pressControl(page, 'Write it');
  await pressControl(page, 'Next stroke');
  await expect(page.getByTestId('drawn-stroke')).toHaveCSS('stroke-dashoffset', '0px');
});

test('recovers on Retry after the database failed to load', async ({ page }) => {
  await page.route(/dictionary\.db/, (route) => route.abort(), { times: 2 });
  await page.goto('/');
  await pressControl(page, 'Retry');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('keeps the position of a long list on going back', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Radical');
  await pressControl(page, '3 strokes', 'radio');
  await pressControl(page, /^艹 /);
  await pressControl(page, '6 extra strokes', 'radio');
  await pressControl(page, '草 cǎo');
  await pressControl(page, 'Back');
  await expect(getControl(page, '草 cǎo')).toBeInViewport();
});

test('opens the characters of a syllable at the chosen tone', async ({ page }) => {
  await openApp(page);
  for (const name of ['Pinyin', 'j', / jì$/]) await pressControl(page, name);
  await expect(getControl(page, 'jì', 'heading')).toBeInViewport();
});

test('removes a starred character with a swipe', async ({ page }) => {
  await openApp(page);
  await openEntry(page, '山');
  await pressControl(page, 'Star', 'switch');
  await pressControl(page, 'Back');
  await pressControl(page, 'Saved', 'tab');
  await swipeLeft(page, getControl(page, '山 shān'));
  await pressControl(page, 'Remove 山');
  await expect(page.getByText('Star a character to keep it here.')).toBeVisible();
});

test('keeps a starred character after a restart', async ({ page }) => {
  await openApp(page);
  await openEntry(page, '山');
  await pressControl(page, 'Star', 'switch');
  await openApp(page);
  await pressControl(page, 'Saved', 'tab');
  await expect(getControl(page, 'Starred · 1', 'radio')).toBeVisible();
});

test('mounts the longest entry to its last section without scrolling', async ({ page }) => {
  await openApp(page);
  await openEntry(page, '打');
  await expect(getControl(page, 'Origin', 'heading')).toBeAttached();
});
