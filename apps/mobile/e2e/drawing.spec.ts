import { expect } from '@playwright/test';

import { test } from './fixtures';
import { drawStrokes, getControl, loadMedians, openApp, openEntry, pressControl } from './pageDriver';

test.beforeEach(({ page }) => openApp(page));

test.describe('handwriting lookup', () => {
  test.beforeEach(({ page }) => pressControl(page, 'Handwriting'));

  test('finds a character written in the wrong order and direction', async ({ page }) => {
    const medians = await loadMedians('晴');
    await drawStrokes(
      page,
      medians.toReversed().map((median) => median.toReversed()),
    );
    await pressControl(page, '晴 qíng');
    await expect(getControl(page, '晴', 'img')).toBeVisible();
  });

  test('recognises the remaining strokes after Undo', async ({ page }) => {
    await drawStrokes(page, await loadMedians('本'));
    await pressControl(page, 'Undo');
    await expect(page.getByTestId('candidates').getByRole('button').first()).toHaveAccessibleName('木 mù');
  });

  test('removes the candidates on Clear', async ({ page }) => {
    await drawStrokes(page, await loadMedians('人'));
    await getControl(page, '人 rén').waitFor();
    await pressControl(page, 'Clear');
    await expect(page.getByTestId('candidates').getByRole('button')).toHaveCount(0);
  });

  test('asks to clear after 200 taps', async ({ page }) => {
    await drawStrokes(
      page,
      Array.from({ length: 200 }, (_, index) => [[index * 5, (index * 37) % 800]]),
    );
    await expect(page.getByText(/a lot of strokes/)).toBeVisible();
  });

  test('ignores a second finger', async ({ page, context }) => {
    const { x, y } = await page.getByTestId('ink-canvas').boundingBox();
    const session = await context.newCDPSession(page);
    const sendTouches = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const getFingers = (offset) => [
      { id: 0, x: x + offset, y: y + 170 },
      { id: 1, x: x + 170, y: y + offset },
    ];

    await sendTouches('touchStart', getFingers(40).slice(0, 1));
    for (const offset of [60, 80, 100]) await sendTouches('touchMove', getFingers(offset).slice(0, 1));
    await sendTouches('touchStart', getFingers(100));
    for (const offset of [160, 220, 280]) await sendTouches('touchMove', getFingers(offset));
    await sendTouches('touchEnd', []);
    await expect(page.getByTestId('candidates').getByRole('button').first()).toHaveAccessibleName('一 yī');
  });
});

test.describe('writing practice', () => {
  let medians;

  test.beforeEach(async ({ page }) => {
    medians = await loadMedians('木');
    await openEntry(page, '木');
    await pressControl(page, 'Write it');
    await pressControl(page, 'Trace', 'radio');
  });

  for (const mode of ['Trace', 'Write']) {
    test(`completes a character in ${mode} mode`, async ({ page }) => {
      await pressControl(page, mode, 'radio');
      await drawStrokes(page, medians);
      await expect(page.getByText('Every stroke was your own.')).toBeVisible();
    });
  }

  test('says when a stroke is out of order', async ({ page }) => {
    await drawStrokes(page, [medians[1]]);
    await expect(page.getByText(/That stroke comes later/)).toBeVisible();
  });

  test('says when a stroke is reversed', async ({ page }) => {
    await drawStrokes(page, [medians[0].toReversed()]);
    await expect(page.getByText(/Start from its other end/)).toBeVisible();
  });

  test('demonstrates a stroke after two misses', async ({ page }) => {
    await drawStrokes(page, [medians[1], medians[1]]);
    await expect(page.getByTestId('drawn-stroke')).toHaveCount(1);
  });

  test('names the stroke that needed help on completion', async ({ page }) => {
    await drawStrokes(page, [medians[1], medians[1], ...medians]);
    await expect(page.getByText('1 横').filter({ visible: true })).toHaveCount(1);
  });
});
