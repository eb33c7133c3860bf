import { LANGUAGES } from '../../src/i18n/languages';
import { SCENARIOS } from '../scenarios/scenarios';

/** The query parameters of the preview, with the values that its panel offers. */
export const OPTION_VALUES = {
  scenario: ['firstLaunch', 'newerVersion', ...Object.keys(SCENARIOS)],
  language: Object.keys(LANGUAGES),
  country: ['GB', 'US', 'DE'],
  failureMode: [
    'read',
    'slowRead',
    'write',
    'slowWrite',
    'pdf',
    'slowPdf',
    'schedule',
    'render',
  ],
  notificationPermission: ['denied', 'inexact'],
  fontScale: ['1.3', '2'],
};

// These change the stored data, so a reload must not apply them again.
const ONE_TIME_OPTIONS = ['scenario', 'language'];

/** Reads the query parameters, and removes the one-time ones from the URL. */
export function consumeOptions() {
  const url = new URL(window.location.href);
  const options = Object.fromEntries(url.searchParams);
  ONE_TIME_OPTIONS.forEach(name => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return options;
}

export function reloadWithOption(name, value) {
  const url = new URL(window.location.href);
  if (value === '') {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  window.location.assign(url);
}
