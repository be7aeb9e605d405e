import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { AppProvider } from '@/api/app-provider';
import { createAppContext } from '@/api/store';

import { createServicesWith } from './app';
import { createTestServices, getLastProps } from './services';

/** Longer than the time for which a closed overlay stays mounted. */
const SETTLE_MS = 450;
const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch|link)$/;

const Picker = jest.fn(() => null);

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real router, store and storage over `services`. */
export async function renderApp(initialUrl = '/', services = createTestServices()) {
  const isIos = Platform.OS === 'ios';
  services.links.mapsScheme = isIos ? 'maps' : 'geo';
  services.dateTimePicker = { presentation: isIos ? 'inline' : 'dialog', Picker };
  const app = createAppContext(services);
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider value={app}>{children}</AppProvider>,
  });
  await advanceTime();
  // The screens mount after startup, and their deferred loads need another turn.
  await advanceTime();
  return services;
}

/** Renders a screen of the default event, which holds `records`. */
export function renderEventScreen(screenPath, records = {}) {
  return renderApp(`/events/harbor/${screenPath}`, createServicesWith(records));
}

/** The last match is the one in the topmost sheet or dialog. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLE, { name }).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    // An asynchronous handler renders first, and only then starts its transition.
    await advanceTime(0);
    await advanceTime();
  }
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), value);
    await advanceTime(0);
  }
}

async function pickValue(controlName, localDateTime) {
  await pressControls(controlName);
  await act(async () => getLastProps(Picker).onChange(localDateTime));
  if (Platform.OS === 'ios') await pressControls('Done');
}

export function pickDate(label, date) {
  return pickValue(new RegExp(`^${label},`), `${date}T12:00`);
}

export function pickTime(label, time) {
  return pickValue(new RegExp(`^${label} time,`), `2000-01-01T${time}`);
}

export async function pickDateTime(label, localDateTime) {
  const [date, time] = localDateTime.split('T');
  await pickDate(`${label} date`, date);
  await pickTime(label, time);
}
