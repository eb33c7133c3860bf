import analytics from './analytics';
import DateTimePicker from './DateTimePicker';
import deviceLocale from './deviceLocale';
import haptics from './haptics';
import notifications from './notifications';
import pdf from './pdf';
import sharing from './sharing';
import storage from './storage';
import viewCapture from './viewCapture';

export const services = {
  storage,
  notifications,
  pdf,
  sharing,
  viewCapture,
  DateTimePicker,
  haptics,
  deviceLocale,
  analytics,
};
