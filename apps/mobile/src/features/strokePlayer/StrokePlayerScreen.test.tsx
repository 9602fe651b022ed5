import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { advanceTime, openEntry, pressControl, renderApp } from '../../../test/appDriver';
import { REAL_CONTENT, realDatabase } from '../../../test/realContent';

async function openPlayer(char = '木', overrides = {}) {
  await renderApp(overrides);
  await openEntry(char);
  await pressControl('Write it');
}

function getCounter() {
  return screen.getByText(/^stroke \d+ \/ \d+$/);
}

it.each([
  ['Slow', 1500],
  ['Normal', 1000],
  ['Fast', 650],
])('starts the second stroke at %s speed after %i ms', async (speed, expectedMs) => {
  await openPlayer();
  await pressControl(speed, 'radio');
  await pressControl('Play');
  await advanceTime(expectedMs - 1);
  expect(getCounter()).toHaveTextContent('stroke 1 / 4');
  await advanceTime(1);
  expect(getCounter()).toHaveTextContent('stroke 2 / 4');
});

it('resumes a paused stroke where it stopped', async () => {
  await openPlayer();
  await pressControl('Play');
  await advanceTime(350);
  await pressControl('Pause');
  await advanceTime(2000);
  await pressControl('Play');
  await advanceTime(650);
  expect(getCounter()).toHaveTextContent('stroke 2 / 4');
});

it('pauses when the app leaves the foreground', async () => {
  await openPlayer();
  await pressControl('Play');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime(1500);
  expect(getCounter()).toHaveTextContent('stroke 1 / 4');
});

it('jumps to a stroke that is pressed in the strip', async () => {
  await openPlayer();
  await pressControl('Stroke 3, 撇');
  expect(getCounter()).toHaveTextContent('stroke 3 / 4');
});

it('announces each stroke to the screen reader', async () => {
  await openPlayer();
  await pressControl('Next stroke');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Stroke 1, 横');
});

it('hides the character while it is written from memory', async () => {
  await openPlayer('木');
  await pressControl('Write', 'radio');
  expect(screen.getByRole('heading')).toHaveTextContent('mù');
});

it('plays the character with the most strokes to its end', async () => {
  const [{ char, strokeCount }] = await realDatabase.getAllAsync(
    'SELECT char, max(strokeCount) AS strokeCount FROM StrokeData JOIN Character ON id = charId',
    [],
  );
  await openPlayer(char, REAL_CONTENT);
  await pressControl('Fast', 'radio');
  await pressControl('Play');
  await advanceTime(strokeCount * 650);
  expect(screen.getAllByTestId('drawn-stroke')).toHaveLength(strokeCount);
});
