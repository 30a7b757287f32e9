import { expect } from '@playwright/test';

import { test } from './fixtures';
import { dragElement, fillField, openTab, swipeRow, tapControl } from './userActions';
import { GRANVILLE } from '../test/fixtures/locations';

function listPending(page) {
  return page.evaluate(() => preview.services.scheduler.listPending());
}

test('sets a golden-hour reminder in three taps on first launch', async ({ page }) => {
  await page.goto('/');

  await tapControl(page, 'Allow location');
  await tapControl(page, /^Golden hour/);
  await tapControl(page, /^(Today|Tomorrow) at/);

  await expect(page.getByText('Reminder set')).toBeVisible();
});

test('checks the daylight that is left', async ({ page }) => {
  await page.goto('/?scenario=day');

  await expect(page.getByTestId('headline')).toHaveText('8 h 44 minof daylight left');
});

test('plans a golden hour in another zone three weeks ahead and sets its reminder', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await tapControl(page, /^Change place/);
  await tapControl(page, 'Add a place');
  await fillField(page, 'Search for a city', 'lisbon');
  await tapControl(page, /^Lisbon.*Portugal/);
  await tapControl(page, 'Save place');
  await tapControl(page, /^Lisbon.*behind/);
  await tapControl(page, /^Choose a date/);
  await tapControl(page, 'Next month');
  await tapControl(page, 'Thursday 10 April 2025');
  await tapControl(page, /^Golden hour/);

  await tapControl(page, /^Thu\s10\sApr at/);

  await expect
    .poll(() => listPending(page))
    .toMatchObject([{ fireAt: new Date('2025-04-10T19:03+01:00'), body: '19:33–20:25 in Lisbon' }]);
});

test('sets a weekday sunrise alarm, then moves 300 km west', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await tapControl(page, 'Set an alarm: Sunrise');
  await tapControl(page, /^Place/);
  await tapControl(page, /^Follow my location/, 'radio');
  await fillField(page, 'Offset in minutes', '30');
  await tapControl(page, 'Saturday', 'checkbox');
  await tapControl(page, 'Sunday', 'checkbox');
  await tapControl(page, 'Save alarm');
  await openTab(page, 'Alarms');
  await expect(page.getByTestId('alarm-card')).toContainText('Weekdays06:21');

  await page.evaluate((coordinates) => preview.moveTo(coordinates), GRANVILLE);

  await expect(page.getByTestId('alarm-card')).toContainText('Weekdays06:37');
});

test('adds a place offline by dragging the pin', async ({ page }) => {
  await page.goto('/?scenario=offline');
  await openTab(page, 'Places');
  await tapControl(page, 'Add a place');

  await dragElement(page.getByTestId('map-pin'), -16, 66);
  await tapControl(page, 'Save place');

  await expect(page.getByRole('button', { name: /^Limoges/ })).toBeVisible();
});

test('pans the outline map without moving the pin off its coordinates', async ({ page }) => {
  await page.goto('/?scenario=offline');
  await openTab(page, 'Places');
  await tapControl(page, 'Add a place');
  const pin = page.getByTestId('map-pin');
  const { x, y } = await pin.boundingBox();

  await page.mouse.move(x - 100, y);
  await page.mouse.down();
  await page.mouse.move(x - 20, y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 60);
  await expect(page.getByRole('textbox', { name: 'Longitude' })).toHaveValue('2.3522');
});

test('deletes a place in use by moving its alarm', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await openTab(page, 'Places');

  await swipeRow(page, /^Sydney/);
  await tapControl(page, 'Delete');
  await tapControl(page, 'Move alarm to another place');
  await tapControl(page, /^Tokyo/, 'radio');
  await openTab(page, 'Alarms');

  await expect(page.getByRole('button', { name: /^At solar noon/ })).toContainText('Tokyo');
});

test('looks up a term from the Almanac', async ({ page }) => {
  await page.goto('/?scenario=day');
  await tapControl(page, /^Sundial/);

  await tapControl(page, 'Nautical twilight', 'link');

  await expect(page.getByText(/^The sun is 6° to 12° below the horizon/)).toBeInViewport({
    ratio: 1,
  });
});
