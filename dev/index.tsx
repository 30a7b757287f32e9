// Browser entry point: runs the app with the fakes of test/fakes.
import { registerRootComponent } from 'expo';

import { createPreview, getScenarioName } from './createPreview';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';

const MAX_PHONE_WIDTH = 500;

const query = new URLSearchParams(location.search);

if (window.innerWidth > MAX_PHONE_WIDTH && !query.has('framed')) {
  registerRootComponent(() => <PhoneFrame scenarioName={getScenarioName(query)} />);
} else {
  globalThis.preview = createPreview(query);
  registerRootComponent(() => <PhoneScreen {...preview} />);
}
