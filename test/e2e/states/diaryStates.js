import { PERIODS } from '../../../src/domain/dateRanges';

const createHomeState = (scenario, text) => ({ options: { scenario }, text });

const createHistoryState = (scenario, list, text) => ({
  options: { scenario },
  async navigate(app) {
    await app.openTab('history');
    await app.selectOption(`history.${list}`);
  },
  text,
});

const createTrendsState = (scenario, period = 'days90') => ({
  options: { scenario },
  async navigate(app) {
    await app.openTab('trends');
    await app.selectOption(`period.${period}`);
  },
  text: 'ttr.title',
});

const createPeriodStates = (prefix, scenario) =>
  Object.fromEntries(
    PERIODS.map(period => [
      `${prefix}-${period}`,
      createTrendsState(scenario, period),
    ]),
  );

async function openHistoryFilter(app) {
  await app.openTab('history');
  await app.pressButton('history.filterTitle');
}

export const DIARY_STATES = {
  'home-empty': createHomeState('empty', 'home.emptyTitle'),
  'home-one-result': createHomeState('oneResult', 'ttr.needTwoResults'),
  'home-in-range': createHomeState('typical', 'rangeStatus.inRange'),
  'home-low': createHomeState('lowResult', 'rangeStatus.low'),
  'home-high-plan-question': createHomeState('highResult', 'home.planQuestion'),
  'home-doses-only': createHomeState('dosesOnly', 'home.setReminder'),
  'home-no-plan': createHomeState('noPlan', 'home.addPlan'),
  'home-other-medication': createHomeState('otherMedication', 'home.logToday'),
  'home-upcoming-plan': createHomeState('upcomingPlan', 'home.markAsTaken'),
  'home-dose-taken': createHomeState('doseTaken', 'doseStatus.taken'),
  'home-dose-missed': createHomeState('doseMissed', 'doseStatus.missed'),
  'home-dose-skipped': createHomeState('doseSkipped', 'doseStatus.skipped'),
  'home-no-dose': createHomeState('noDoseToday', 'doseStatus.noDosePlanned'),
  'home-test-overdue': createHomeState('testOverdue', 'reminders.overdue'),
  'home-after-midnight': {
    options: { scenario: 'yesterdayNotLogged', now: '2027-01-10T00:20:00Z' },
    text: 'home.markYesterdayAsTaken',
  },
  'home-undo': {
    navigate: app => app.pressButton('home.markAsTaken'),
    text: 'common.undo',
  },

  'history-empty': createHistoryState(
    'empty',
    'inr',
    'history.empty.inr.title',
  ),
  'history-inr': createHistoryState('typical', 'inr', 'source.clinic'),
  'history-doses': createHistoryState(
    'typical',
    'doses',
    'dose.takenAsPlanned',
  ),
  'history-long-notes': createHistoryState('longNotes', 'inr', 'source.clinic'),
  'history-30-years': createHistoryState('longHistory', 'inr', 'source.home'),
  'history-filter': {
    navigate: openHistoryFilter,
    text: 'history.filterTitle',
  },
  'history-no-match': {
    async navigate(app) {
      await openHistoryFilter(app);
      await app.pressRow(`${app.t('common.to')}:`);
      await app.fillPicker('2026-03-01');
      await app.pressButton('common.done');
    },
    text: 'history.noMatchTitle',
  },

  'trends-no-results': {
    options: { scenario: 'empty' },
    navigate: app => app.openTab('trends'),
    text: 'trends.emptyTitle',
  },
  ...createPeriodStates('trends-typical', 'typical'),
  ...createPeriodStates('trends-30-years', 'longHistory'),
  'trends-one-result': createTrendsState('oneResult'),
  'trends-only-gap': createTrendsState('onlyGap'),
  'trends-partly-excluded': createTrendsState('partlyExcluded'),
  'trends-target-change': createTrendsState('targetChange'),
  'trends-inr-15': createTrendsState('highestResult'),
  'trends-doses-only': createTrendsState('dosesOnly'),
  'trends-method': {
    options: { scenario: 'partlyExcluded' },
    async navigate(app) {
      await app.openTab('trends');
      await app.pressButton('ttrMethod.title');
    },
    text: 'ttrMethod.gapsTitle',
  },
};
