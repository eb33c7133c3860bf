import { randomBytes } from 'node:crypto';

export const CAPTURED_PNG_BASE64 = 'iVBORw0KGgo=';

export function createHapticFeedbackModule() {
  return { trigger: jest.fn() };
}

export function createLocalizeModule() {
  return {
    getLocales: jest.fn(() => [
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
    ]),
    getCountry: jest.fn(() => 'GB'),
    uses24HourClock: jest.fn(() => true),
  };
}

export function createRandomValuesModule() {
  return {
    getRandomBase64: jest.fn(byteCount =>
      randomBytes(byteCount).toString('base64'),
    ),
  };
}

export function createShareModule() {
  return {
    getConstants: () => ({}),
    isBase64File: jest.fn(async url => url.startsWith('data:')),
    open: jest.fn(async () => ({ success: true, message: 'OK' })),
  };
}

export function createViewShotModule() {
  return {
    captureRef: jest.fn(async (viewTag, { format, result }) =>
      result === 'data-uri'
        ? `data:image/${format};base64,${CAPTURED_PNG_BASE64}`
        : `file:///app/tmp/capture.${format}`,
    ),
  };
}
