import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { listPlayedClips, listVisibleHeadwords, openEntry, pressControl, renderApp } from '../../../test/appDriver';
import { CHARACTER_WITH_MISSING_CLIP, CHARACTER_WITHOUT_STROKE_DATA } from '../../../test/fakes/fakeCharacters';
import { REAL_CONTENT, realDatabase } from '../../../test/realContent';

it('shows the stroke count but not "Write it" without stroke data', async () => {
  await renderApp();
  await openEntry(CHARACTER_WITHOUT_STROKE_DATA);
  expect(screen.getByLabelText('Total: 11 strokes')).toBeVisible();
  expect(screen.queryByText('Write it')).toBeNull();
});

it('says that a missing clip is unavailable', async () => {
  await renderApp();
  await openEntry(CHARACTER_WITH_MISSING_CLIP);
  await pressControl(/^Listen/);
  expect(screen.getByText('Audio unavailable')).toBeVisible();
});

it('shows a hint when the device is muted', async () => {
  await renderApp({ muteDetector: { isMuted: async () => true } });
  await openEntry('水');
  await pressControl(/^Listen/);
  expect(screen.getByText(/device is muted/)).toBeVisible();
});

it('unloads the clip on leaving', async () => {
  const device = await renderApp();
  await openEntry('水');
  await pressControl(/^Listen/);
  await pressControl('Back');
  expect(device.audioOutput.playbacks[0].isLoaded).toBe(false);
});

it('plays nothing on opening by default', async () => {
  const device = await renderApp();
  await openEntry('水');
  expect(listPlayedClips(device)).toEqual([]);
});

it('opens the list of the radical', async () => {
  await renderApp();
  await openEntry('河');
  await pressControl(/^Radical: 氵/);
  expect(listVisibleHeadwords()).toEqual(['江', '河']);
});

it('lists the index letter of every reading', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('朝');
  expect(screen.getByLabelText(/^Index letter: (C \/ Z|Z \/ C)$/)).toBeVisible();
});

it('opens a character of a compound', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('蜻');
  await pressControl('蜓 tíng');
  expect(screen.getByRole('img', { name: '蜓' })).toBeVisible();
});

it('leads from a traditional form to the standard character', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('國');
  await pressControl('Traditional form of 国');
  expect(screen.getByRole('img', { name: '国' })).toBeVisible();
});

it('shows the etymology last', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('晴');
  expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent('Origin');
});

it('says so when a character has no definition', async () => {
  const [{ char }] = await realDatabase.getAllAsync(
    'SELECT char FROM Character WHERE id NOT IN (SELECT charId FROM Reading JOIN Definition ON readingId = Reading.id)',
    [],
  );
  await renderApp(REAL_CONTENT);
  await openEntry(char);
  expect(screen.getByText('No definition yet')).toBeVisible();
});
