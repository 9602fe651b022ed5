import { expect } from '@playwright/test';

import { test } from './fixtures';
import { drawStrokes, getControl, loadMedians, openApp, openEntry, pressControl } from './pageDriver';

async function pressButtons(page, ...names) {
  for (const name of names) await pressControl(page, name);
}

test('12. No traffic', async ({ page, context, baseURL }) => {
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await openApp(page);
  await openEntry(page, '好');
  await pressControl(page, 'Star', 'switch');
  await pressButtons(page, 'Listen to hǎo', 'Write it', 'Play', 'Back');
  await pressButtons(page, 'Open the word 好人', 'Listen to hǎo rén', 'Back', 'Back', 'Cancel');
  await pressButtons(page, 'Pinyin', 'b', 'ba', 'Listen to bā', 'Back', 'Back', 'Back');
  await pressButtons(page, 'Radical', /^十 /, 'Back', 'Back');
  await pressButtons(page, 'Stroke count', '2 strokes', '人 rén', 'Back', 'Back', 'Back', 'Handwriting');
  await drawStrokes(page, await loadMedians('山'));
  await pressButtons(page, '山 shān', 'Back', 'Back');
  await pressControl(page, 'Saved', 'tab');
  await pressButtons(page, 'Dictation', 'Start', 'Show answers', 'Finish marking', 'Done');
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Dark', 'radio');
  await pressButtons(page, 'About', /CC-CEDICT/);
  await expect(getControl(page, 'CC-CEDICT', 'heading')).toBeVisible();

  const hosts = requestedUrls.filter((url) => !/^(blob|data):/.test(url)).map((url) => new URL(url).host);
  expect([...new Set(hosts)]).toEqual([new URL(baseURL).host]);
});
