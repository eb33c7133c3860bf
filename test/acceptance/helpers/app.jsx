/** Starts the whole app on fakes, and simulates the device around it. */
import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import App from '../../../src/App';
import { toLocalDateTime } from '../../../src/domain/dates';
import loadState from '../../../src/store/persistence/loadState';
import { buildState } from '../../builders';
import createFakeServices from '../../fakes/createFakeServices';
import storeState from '../../storeState';

/** A Sunday. */
export const TODAY = '2027-01-10';
export const YESTERDAY = '2027-01-09';
const DEFAULT_NOW = `${TODAY}T09:30`;

const TRANSITION_DURATION_MS = 400;

/** Replaces `emitter.addEventListener`. @returns The listeners, oldest first. */
function captureListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const messages = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  jest.clearAllTimers();
  expect(messages).toEqual([]);
});

export function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending promises, then the transitions that they start. It uses no real time. */
export async function waitForIdle() {
  await advanceClock(TRANSITION_DURATION_MS);
  await advanceClock(TRANSITION_DURATION_MS);
}

/** The result of `emit` is not awaited: a handler's promise may be waiting for the user. */
export async function dispatchEvents(emit) {
  await act(async () => {
    emit();
  });
  await waitForIdle();
}

/** Fakes whose storage holds an onboarded user with `records`; see `buildState`. */
export async function createSeededServices(records, deviceLocale) {
  const services = createFakeServices(deviceLocale);
  await storeState(services.storage, buildState(records));
  services.storage.writes = [];
  return services;
}

/** @param {string} [now] Local date-time. */
export async function renderApp(services, now = DEFAULT_NOW) {
  jest.setSystemTime(new Date(now));
  render(<App services={services} />);
  await waitForIdle();
  return services;
}

/** Starts the app for an onboarded user. @returns The fakes. */
export async function startApp({ now, deviceLocale, ...records } = {}) {
  return renderApp(await createSeededServices(records, deviceLocale), now);
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services, Date.now());
}

/** @param {string} [now] The local date-time of the return. No timer runs until then. */
export async function returnToForeground(now = Date.now()) {
  jest.setSystemTime(new Date(now));
  await dispatchEvents(() =>
    appStateListeners.forEach(listener => listener('active')),
  );
}

/** Like Android, asks the newest listener first. */
export async function pressBackButton() {
  await dispatchEvents(() =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

export async function pressNotification({ notifications }, reminderType) {
  await dispatchEvents(() => notifications.pressNotification(reminderType));
}

/** What the next start would load, in the shape that `startApp` takes. */
export async function readRecords({ storage }) {
  const { inrResultsByYear, doseEntriesByYear, ...otherRecords } =
    await loadState(storage);
  return {
    ...otherRecords,
    results: Object.values(inrResultsByYear).flat(),
    doseEntries: Object.values(doseEntriesByYear).flat(),
  };
}

/** The local date-times at which the pending notifications first ring, earliest first. */
export function listScheduledTimes({ notifications }) {
  return [...notifications.scheduled.values()]
    .map(({ timestamp }) => toLocalDateTime(timestamp))
    .sort();
}
