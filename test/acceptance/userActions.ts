import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runTimers } from './app';

/** Prefers the last match, which is in the topmost sheet or screen. */
export async function tapControl(name, role = 'button', scope = screen) {
  fireEvent.press(scope.getAllByRole(role, { name }).at(-1));
  await runTimers();
}

export function openTab(name) {
  return tapControl(
    name,
    Platform.OS === 'ios' ? 'button' : 'tab',
    within(screen.getByTestId('tab-bar')),
  );
}

export function chooseOption(name) {
  return tapControl(name, 'radio');
}

/** Replaces the field's text in one step, as a paste does. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runTimers();
}

/** Replaces the field's text one character at a time, then leaves the field. */
export async function typeIntoField(label, text) {
  const field = screen.getByLabelText(label);
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(field, text.slice(0, length));
    await runTimers();
  }
  fireEvent(field, 'blur');
  await runTimers();
}

export async function moveSlider(label, fraction) {
  const slider = within(screen.getByLabelText(label)).getByTestId('slider');
  const { minimumValue, maximumValue } = slider.props;
  fireEvent(slider, 'valueChange', minimumValue + fraction * (maximumValue - minimumValue));
  await runTimers();
}

export async function runAccessibilityAction(name, actionName, role = 'button') {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await runTimers();
}

export async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await runTimers();
}

/** `dateText` is, for example, "20 March 2025". */
export async function pickDate(dateText, openerName = /^Choose a date/) {
  const [, month, year] = dateText.split(' ');
  await tapControl(openerName);
  await tapControl(/^Choose month and year/);
  await tapControl(year);
  await tapControl(`${month} ${year}`);
  await tapControl(new RegExp(`^\\w+ ${dateText}$`));
}

export async function openPlaceEditor() {
  await openTab('Places');
  await tapControl('Add a place');
}

export async function addPlace(latitudeText, longitudeText) {
  await openPlaceEditor();
  await typeIntoField('Latitude', latitudeText);
  await typeIntoField('Longitude', longitudeText);
  await tapControl('Save place');
}

export async function openAlarmEditor() {
  await openTab('Alarms');
  await tapControl(/^(New|Create an) alarm$/);
}
