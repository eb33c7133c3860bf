import { buildReminder } from '../../../test/builders';
import createLocale from '../../../test/createLocale';
import listExpectedNotifications from '../listExpectedNotifications';

const NOW_TIMESTAMP = Date.parse('2027-01-10T12:00Z');
const { t } = createLocale();

const VARIANTS = [
  {},
  { weekdays: [1, 2, 3, 4, 5, 6] },
  { type: 'test', nextDate: '2027-01-20' },
  { type: 'test', nextDate: '2027-01-20', intervalDays: 14 },
];

const buildReminders = overrides =>
  VARIANTS.map((variant, index) =>
    buildReminder({ id: `reminder${index}`, ...variant, ...overrides }),
  );
const listNotifications = reminders =>
  listExpectedNotifications(
    { reminders, lastInrDate: '2027-01-08', t },
    NOW_TIMESTAMP,
  );

test("no payload depends on the user's title", () => {
  const reminders = buildReminders({ title: 'Warfarin 7.5 mg' });

  expect(listNotifications(reminders)).toEqual(
    listNotifications(buildReminders({ title: '' })),
  );
});

test('no text has a number or tells the user to take a dose', () => {
  const text = listNotifications(buildReminders())
    .flatMap(({ title, body }) => [title, body])
    .join(' ');

  expect(text).toMatch(/reminder/);
  expect(text).not.toMatch(/\d|take|INR|warfarin/i);
});

test('the ids are the notificationIds of the reminders', () => {
  const reminders = buildReminders();

  expect(listNotifications(reminders).map(({ id }) => id)).toEqual(
    reminders.flatMap(({ notificationIds }) => notificationIds),
  );
});

test('disabled reminders have no notification', () => {
  expect(listNotifications(buildReminders({ enabled: false }))).toEqual([]);
});
