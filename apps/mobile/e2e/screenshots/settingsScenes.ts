import { getControl, openApp, openEntry, pressControl } from '../pageDriver';
import { defineScenes, storeSection } from './sceneFixtures';

defineScenes('settings', async ({ page, capture, strings: { tabs, settings, common } }) => {
  await storeSection(page, 'recentItems', 'corrupt');
  await openApp(page, '/?noMailApp');
  await capture('failure-data-reset');
  await pressControl(page, common.ok);
  await pressControl(page, tabs.settings, 'tab');
  await capture('settings-1');
  await pressControl(page, settings.about);
  await capture('settings-2-about');
  await pressControl(page, /Arphic/);
  await capture('settings-3-license');
  for (const name of [common.back, common.back, settings.clearRecent]) await pressControl(page, name);
  await capture('settings-4-clear-recent');
  for (const name of [common.cancel, settings.feedback]) await pressControl(page, name);
  await capture('failure-no-mail-app');
});

defineScenes('loading and content failure', async ({ page, capture, strings: { tabs, common } }) => {
  let failDatabaseRequests;
  const failureSignal = new Promise((resolve) => (failDatabaseRequests = resolve));
  await page.route(/dictionary\.db/, (route) => failureSignal.then(() => route.abort()));
  await page.goto('/');
  await getControl(page, tabs.saved, 'tab').waitFor();
  await capture('loading');
  failDatabaseRequests();
  await page.getByTestId('screen').getByRole('button', { name: common.retry }).waitFor();
  await capture('failure-content');
});

defineScenes('storage failure', async ({ page, capture, strings: { tabs } }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrFail(key) {
      if (key.includes('savedLists')) throw new Error('Simulated read failure');
      return getItem.call(this, key);
    };
  });
  await openApp(page);
  await pressControl(page, tabs.saved, 'tab');
  await capture('failure-saved-read');
});

defineScenes('crash', async ({ page, capture, strings: { failures } }) => {
  await openApp(page);
  // The entry screen calls this function while rendering.
  await page.evaluate(() => {
    String.fromCodePoint = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openEntry(page, '好');
  await page.getByText(failures.crashTitle).waitFor();
  await capture('failure-crash');
});
