// Operates the rendered app as a user does: by role, label and visible text.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { createFakeDevice } from './fakes/createFakeDevice';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

export async function advanceTime(durationMs) {
  // React runs effects when `act` ends, so a timer that an effect starts needs a later step.
  const stepMs = 50;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
}

export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the app on a fake device with `overrides`, and returns that device. */
export async function renderApp(overrides = {}) {
  const device = createFakeDevice(overrides);
  render(<App services={createServices(device)} />);
  await flushUpdates();
  return device;
}

/** Presses the last control that matches, which is the one on top. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function searchFor(text) {
  await enterText('Search', text);
}

/** Searches for a character or word from the Lookup tab and opens its page. */
export async function openEntry(headword) {
  await searchFor(headword);
  await pressControl(new RegExp(`^${headword} `, 'u'));
}

export async function createNamedList(name) {
  await pressControl('New list');
  await enterText('List name', name);
  await pressControl('Create');
}

/** Lists the characters and words that the visible rows and tiles lead to, in order. */
export function listVisibleHeadwords(container = screen) {
  const labels = container
    .queryAllByLabelText(/^\p{Script=Han}+ \p{Script=Latin}/u)
    .map((element) => element.props.accessibilityLabel);
  return labels.map((label) => label.split(' ')[0]);
}

export function listPlayedClips(device) {
  return device.audioOutput.playbacks.map(({ clipFiles }) => clipFiles.join(' '));
}
