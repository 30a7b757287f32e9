import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { chooseOption, fillField, moveSlider, openTab, tapControl } from './userActions';
import { LONGYEARBYEN, SYDNEY } from '../fixtures/locations';

async function openAlmanac(options) {
  await launchApp(options);
  await openTab('Almanac');
}

it('shows the change in day length since the day before', async () => {
  await openAlmanac();

  expect(screen.getByText('+3 min 37 s')).toBeOnTheScreen();
});

it('shows the position at the moment of the slider', async () => {
  await openAlmanac();

  await moveSlider('Time of day', 0.5);

  expect(screen.getByRole('link', { name: 'Elevation' })).toHaveTextContent('Elevation41.2°');
});

it('uses the real instant for Now before the solar day has begun', async () => {
  await openAlmanac({ now: '2025-03-20T00:10+01:00' });

  expect(screen.getByTestId('almanac-time')).toHaveTextContent('Time00:10');
});

it('returns from another date to today with Now', async () => {
  await openAlmanac();
  await tapControl('Next day');

  await chooseOption('Now');

  expect(screen.getByText('Thu 20 Mar')).toBeOnTheScreen();
});

it('shows the seasons in the zone of the place', async () => {
  await openAlmanac({ location: { coordinates: SYDNEY } });

  expect(screen.getByText('22 Dec 2025, 02:03')).toBeOnTheScreen();
});

it('links the polar state to the Glossary', async () => {
  await openAlmanac({ now: '2025-12-15T12:00Z', location: { coordinates: LONGYEARBYEN } });

  await tapControl('Polar night', 'link');

  expect(screen.getByTestId('highlighted-entry')).toHaveTextContent(/^Polar night/);
});

describe('Glossary search', () => {
  it.each([
    [' SUNSET ', /^Sunset/],
    ['magic-hour', /^Golden hour/],
  ])('ranks first for %j: %s', async (query, expectedTitle) => {
    await openAlmanac();
    await tapControl('Glossary');

    await fillField('Search terms', query);

    expect(screen.getAllByTestId('glossary-entry')[0]).toHaveTextContent(expectedTitle);
  });

  it('says when nothing matches', async () => {
    await openAlmanac();
    await tapControl('Glossary');

    await fillField('Search terms', 'moonrise');

    expect(screen.getByText('No term found')).toBeOnTheScreen();
  });
});
