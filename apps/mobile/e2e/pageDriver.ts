// Operates the app in the browser as a user does: by role and label, and with pointer events.
import { createSqlContentRepo, getCharId } from '@tiantian/core';

import { toGridPoint } from '../src/components/gridCoordinates';
import { openBuiltDatabase } from '../test/nodeDatabase';

const STARTUP_TIMEOUT_MS = 240_000;

export async function openApp(page, url = '/') {
  await page.goto(url, { timeout: STARTUP_TIMEOUT_MS });
  await page.locator('[role=searchbox]').waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(page, name, role = 'button') {
  await getControl(page, name, role).click();
}

export async function searchFor(page, text) {
  await page.getByRole('searchbox').fill(text);
}

/** Searches for a character or word from the Lookup tab and opens its page. */
export async function openEntry(page, headword) {
  await searchFor(page, headword);
  await pressControl(page, new RegExp(`^${headword} `));
}

export async function loadMedians(char) {
  const database = openBuiltDatabase();
  const { medians } = await createSqlContentRepo(database).getStrokes(getCharId(char));
  await database.closeAsync();
  return medians;
}

async function dragPointer(page, [start, ...points], stepCount = 2) {
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of points) await page.mouse.move(...point, { steps: stepCount });
  await page.mouse.up();
}

/** Draws `strokes`, which are in stroke-data coordinates, on the visible canvas. */
export async function drawStrokes(page, strokes) {
  const box = await page.getByTestId('ink-canvas').boundingBox();
  for (const stroke of strokes) {
    const gridPoints = stroke.map((point) => toGridPoint(point, box.width));
    await dragPointer(
      page,
      gridPoints.map(([x, y]) => [box.x + x, box.y + y]),
    );
  }
}

export async function swipeLeft(page, locator) {
  const { x, y, height } = await locator.boundingBox();
  await dragPointer(
    page,
    [
      [x + 250, y + height / 2],
      [x + 100, y + height / 2],
    ],
    10,
  );
}
