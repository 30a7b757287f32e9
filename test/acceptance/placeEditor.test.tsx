import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createRange } from '@/domain/math';

import { PARIS } from '../fixtures/locations';
import { createPlace } from '../fixtures/records';
import { rejectTimeZones } from '../rejectTimeZones';
import { launchApp, runTimers } from './app';
import {
  addPlace,
  chooseOption,
  fillField,
  openPlaceEditor,
  openTab,
  performGesture,
  tapControl,
  typeIntoField,
} from './userActions';

async function launchEditor(options) {
  const app = await launchApp(options);
  await openPlaceEditor();
  return app;
}

function expectFields(name, latitudeText, longitudeText) {
  const values = ['Name', 'Latitude', 'Longitude'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
  expect(values).toEqual([name, latitudeText, longitudeText]);
}

it('fills the form from a search result', async () => {
  await launchEditor();

  await fillField('Search for a city', 'tromso');
  await tapControl('Tromsø');

  expectFields('Tromsø', '69.6489', '18.9551');
});

it('takes the zone of a search result from the city table', async () => {
  await launchEditor();

  await fillField('Search for a city', 'yuma, arizona');
  await tapControl('Yuma');

  expect(screen.getByText('Phoenix time, UTC−7')).toBeOnTheScreen();
});

it.each([
  ['pasted', fillField],
  ['typed', typeIntoField],
])('distributes a %s pair over both fields', async (_, enterText) => {
  await launchEditor();

  await enterText('Latitude', '-33.8679, 151.2073');

  expectFields('Sydney', '33.8679', '151.2073');
});

it('keeps the zone of a search result when a nearby coordinate is typed', async () => {
  await launchEditor();
  await fillField('Search for a city', 'yuma, arizona');
  await tapControl('Yuma');

  await typeIntoField('Latitude', '32.72');

  expect(screen.getByText('Phoenix time, UTC−7')).toBeOnTheScreen();
});

it('drops the pin where the map is tapped', async () => {
  await launchEditor({ location: { foreground: 'denied' } });

  await performGesture('map-tap', [{ x: 0, y: 100 }]);

  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('180');
});

it('keeps a typed name when the position changes', async () => {
  await launchEditor();

  await fillField('Name', 'Cabin');
  await fillField('Latitude', '45');

  expectFields('Cabin', '45', '2.3522');
});

it('saves a zone that the user has chosen', async () => {
  await launchEditor();
  await tapControl('Paris time, UTC+1');
  await fillField('City, zone or UTC+3', 'london');

  await chooseOption('London time');
  await tapControl('Save place');

  expect(screen.getByRole('button', { name: 'Paris' })).toHaveTextContent(/05:53.*18:04/);
});

it('asks for a zone when the phone does not know the derived one', async () => {
  rejectTimeZones(['Africa/Nairobi']);
  await launchApp();

  await addPlace('-1.29', '36.82');

  expect(screen.getByText(/^Your phone does not know the time zone here/)).toBeOnTheScreen();
  expect(screen.queryByText(/Invalid Date|NaN/)).toBeNull();
});

it.each([
  ['Latitude', '95', 'Latitude goes up to 90° north or south.'],
  ['Longitude', '2.35.2', 'Use a number such as 48.8566, or 48°51′24″N.'],
  ['Name', '  ', 'Enter a name.'],
  ['Name', 'x'.repeat(61), 'A name can have at most 60 characters.'],
])('keeps an invalid %s of %j, with a message', async (label, text, expectedMessage) => {
  await launchEditor();

  await fillField(label, text);
  await tapControl('Save place');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

it.each([
  ['-30', '-140'],
  ['90', '0'],
  ['-90', '0'],
  ['0', '180'],
  ['0', '-180'],
])('saves a pin at %s, %s and shows its times', async (latitudeText, longitudeText) => {
  await launchApp({ location: { foreground: 'denied' } });

  await addPlace(latitudeText, longitudeText);
  await openTab('Today');

  expect(screen.getByTestId('event-solarNoon')).toHaveTextContent(/^\d\d:\d\d$/);
});

it('explains the limit of 200 places', async () => {
  await launchEditor({
    stored: { places: createRange(200).map((index) => createPlace(`Site${index}`, PARIS)) },
  });

  await tapControl('Save place');

  expect(screen.getByText(/^You have 200 places/)).toBeOnTheScreen();
});

it('replaces the tile map with the outline map when the connection drops', async () => {
  const { network } = await launchEditor({ TileMap: () => <View testID="tile-map" /> });
  const tileMap = screen.getByTestId('tile-map');

  act(() => network.emit(false));
  await runTimers();

  expect(tileMap).not.toBeOnTheScreen();
  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
});
