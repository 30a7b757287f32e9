import { screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { PARIS } from '../fixtures/locations';
import { createFix } from '../fixtures/records';

jest.mock('../../assets/data/cities.json', () => {
  throw new Error('The city table was evaluated.');
});
jest.mock('../../assets/data/worldOutline.json', () => {
  throw new Error('The map outline was evaluated.');
});
// Holds the app in its first frame.
jest.mock('@/hooks/scheduleAfterFrame', () => ({ scheduleAfterFrame: () => () => {} }));

it('renders the first frame of Today without the city table or the map outline', async () => {
  await launchApp({ stored: { fix: createFix(PARIS) } });

  expect(screen.getByTestId('sunset-time')).toHaveTextContent('Sunset19:04');
});
