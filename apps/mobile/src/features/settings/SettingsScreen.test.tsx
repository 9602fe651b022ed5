import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { listPlayedClips, openEntry, pressControl, renderApp, searchFor } from '../../../test/appDriver';
import { TEXT_VARIANTS } from '../../theme/typography';

async function openSettings(overrides) {
  const device = await renderApp(overrides);
  await openEntry('水');
  await pressControl('Back');
  await pressControl('Settings');
  return device;
}

async function returnToEntry() {
  await pressControl('Lookup');
  await openEntry('木');
}

it('plays the first reading on opening when autoplay is on', async () => {
  const device = await openSettings();
  await pressControl('Autoplay pronunciation', 'switch');
  await returnToEntry();
  expect(device.audioOutput.playbacks).toEqual([{ clipFiles: ['mu4.mp3'], isLoaded: true }]);
});

it('autoplays the reading that was pressed', async () => {
  const device = await openSettings();
  await pressControl('Autoplay pronunciation', 'switch');
  await pressControl('Lookup');
  await searchFor('hao4');
  await pressControl('好 hào');
  expect(listPlayedClips(device)).toEqual(['hao4.mp3']);
});

it('shows a definition as plain text when its pinyin is off', async () => {
  await openSettings();
  await pressControl('Pinyin above definitions', 'switch');
  await returnToEntry();
  expect(screen.getByText('树。')).toBeVisible();
});

it('scales definitions with the large size', async () => {
  await openSettings();
  await pressControl('Large', 'radio');
  await returnToEntry();
  expect(screen.getByText('树')).toHaveStyle({ fontSize: TEXT_VARIANTS.kaiti.fontSize * 1.25 });
});

it('opens the player at the default speed', async () => {
  await openSettings();
  await pressControl('Fast', 'radio');
  await returnToEntry();
  await pressControl('Write it');
  expect(screen.getByRole('radio', { name: 'Fast' })).toBeChecked();
});

it('overrides the device language', async () => {
  await openSettings();
  await pressControl('中文', 'radio');
  expect(screen.getByText('主题')).toBeVisible();
});

it.each([
  ['Clear', 0],
  ['Cancel', 1],
])('after %s in the confirmation, stores %i recent items', async (answer, expectedCount) => {
  const { userRepo } = await openSettings();
  await pressControl('Clear recent history');
  await pressControl(answer);
  expect(userRepo.values.get('recentItems')).toHaveLength(expectedCount);
});

it('prefills feedback with the ID of the last viewed character', async () => {
  const { urlOpener } = await openSettings();
  await pressControl('Feedback');
  expect(decodeURIComponent(urlOpener.openURL.mock.calls[0][0])).toMatch(
    /^mailto:feedback@example\.com\?.*水 \(ID 27700\)/,
  );
});

it.each([
  ['is not installed', { canOpenURL: async () => false }],
  ['fails to open', { canOpenURL: async () => true, openURL: () => Promise.reject(new Error('No activity')) }],
])('says so when the mail app %s', async (_, urlOpener) => {
  await openSettings({ urlOpener });
  await pressControl('Feedback');
  expect(screen.getByText('No mail app is available.')).toBeVisible();
});

it('shows the version on the About page', async () => {
  await openSettings();
  await pressControl('About');
  expect(screen.getByText(/version 1\.2\.3/)).toBeVisible();
});

it('shows the licence text of a data source', async () => {
  await openSettings();
  await pressControl('About');
  await pressControl(/Arphic Public License/);
  expect(screen.getByText('ARPHIC PUBLIC LICENSE')).toBeVisible();
});
