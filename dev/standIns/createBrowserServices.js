import createFakeNotifications from '../../test/fakes/createFakeNotifications';
import captureDataUri from './captureDataUri';
import createStorage from './createStorage';
import DateTimePicker from './DateTimePicker';
import injectFailure from './injectFailure';

const TWELVE_HOUR_COUNTRIES = ['US'];

function createNotifications({ notificationPermission, failureMode }) {
  const notifications = createFakeNotifications();
  return Object.assign(notifications, {
    areNotificationsAllowed: notificationPermission !== 'denied',
    areExactAlarmsAllowed: notificationPermission !== 'inexact',
    failsScheduling: failureMode === 'schedule',
    async openSettings() {
      // eslint-disable-next-line no-alert
      window.alert('On a phone, this opens the system settings.');
    },
    openExactAlarmSettings: () => notifications.openSettings(),
    // The navigator calls this while it mounts, so an error here reaches the error boundary.
    ...(failureMode === 'render' && {
      subscribeToPresses() {
        throw new Error('Injected render failure');
      },
    }),
  });
}

/** The "file" is the report's HTML, which the sharing stand-in hands to the preview. */
function createReportServices({ failureMode }) {
  const files = new Map();
  let showReport;
  return {
    pdf: {
      createFile: injectFailure(failureMode, 'pdf', ({ html, fileName }) => {
        files.set(fileName, html);
        return fileName;
      }),
      deleteFiles: async () => files.clear(),
    },
    sharing: {
      sharePdf: async ({ filePath }) => showReport(files.get(filePath)),
      subscribe(listener) {
        showReport = listener;
      },
    },
  };
}

/** @param {Object} options The preview's query parameters. */
export default function createBrowserServices(options) {
  const { language, country = 'GB', failureMode } = options;
  return {
    storage: createStorage(failureMode),
    notifications: createNotifications(options),
    ...createReportServices(options),
    viewCapture: { captureDataUri },
    DateTimePicker,
    haptics: { triggerSaveFeedback() {} },
    deviceLocale: {
      getLanguageCodes: () =>
        language
          ? [language]
          : navigator.languages.map(tag => tag.split('-')[0]),
      getCountryCode: () => country,
      uses24HourClock: () => !TWELVE_HOUR_COUNTRIES.includes(country),
    },
    analytics: { track() {} },
  };
}
