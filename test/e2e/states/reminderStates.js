const createListState = (options, text) => ({
  options,
  navigate: app => app.openTab('reminders'),
  text,
});

async function openForm(app, ...optionKeys) {
  await app.openTab('reminders');
  await app.pressButton('reminders.add');
  for (const key of optionKeys) {
    await app.selectOption(key);
  }
}

export const REMINDER_STATES = {
  'reminders-empty': createListState(
    { scenario: 'empty' },
    'reminders.emptyTitle',
  ),
  'reminders-list': createListState({}, 'reminders.group.test'),
  'reminders-past-overdue': createListState(
    { scenario: 'testOverdue' },
    'reminders.past',
  ),
  'reminders-denied': createListState(
    { notificationPermission: 'denied' },
    'reminders.deniedMessage',
  ),
  'reminders-inexact': createListState(
    { notificationPermission: 'inexact' },
    'reminders.inexactTitle',
  ),
  'reminders-failed': {
    options: { failureMode: 'schedule' },
    async navigate(app) {
      await app.pressButton('common.dismiss');
      await app.openTab('reminders');
    },
    text: 'reminders.failedTitle',
  },
  'reminders-limit': createListState(
    { scenario: 'reminderLimit' },
    'reminders.limitMessage',
  ),
  'reminder-daily': {
    navigate: app => openForm(app),
    text: 'reminders.repeat',
  },
  'reminder-weekdays': {
    async navigate(app) {
      await openForm(app, 'reminders.recurrence.weekdays');
      await app.page.getByRole('checkbox').first().click();
    },
    text: 'reminders.nameHint',
  },
  'reminder-once': {
    navigate: app => openForm(app, 'reminders.type.test'),
    text: 'common.tomorrow',
  },
  'reminder-interval': {
    async navigate(app) {
      await app.openTab('reminders');
      await app.pressRow(/^Home test/);
    },
    text: 'reminders.interval',
  },
};
