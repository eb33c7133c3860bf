import createFakeAnalytics from './createFakeAnalytics';
import createFakeNotifications from './createFakeNotifications';
import createFakePdf from './createFakePdf';
import createFakeStorage from './createFakeStorage';
import FakeDateTimePicker from './FakeDateTimePicker';

/** A white pixel. */
export const FAKE_CHART_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

export default function createFakeServices({
  languageCodes = ['en'],
  countryCode = 'GB',
  uses24HourClock = true,
} = {}) {
  return {
    storage: createFakeStorage(),
    notifications: createFakeNotifications(),
    pdf: createFakePdf(),
    sharing: { sharePdf: jest.fn(async () => {}) },
    viewCapture: { captureDataUri: jest.fn(async () => FAKE_CHART_DATA_URI) },
    DateTimePicker: FakeDateTimePicker,
    haptics: { triggerSaveFeedback: jest.fn() },
    deviceLocale: {
      getLanguageCodes: () => languageCodes,
      getCountryCode: () => countryCode,
      uses24HourClock: () => uses24HourClock,
    },
    analytics: createFakeAnalytics(),
  };
}
