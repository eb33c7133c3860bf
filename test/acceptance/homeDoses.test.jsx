import { screen } from '@testing-library/react-native';
import { buildDoseEntry, buildDosePlan, buildProfile } from '../builders';
import {
  advanceClock,
  readRecords,
  startApp,
  TODAY,
  YESTERDAY,
} from './helpers/app';
import {
  doubleTapButton,
  getButton,
  getField,
  listLabels,
  pressButton,
  pressButtons,
  queryButton,
  queryHeading,
  selectRadio,
} from './helpers/controls';
import { buildWeeklyPlan } from './helpers/records';

const startWithPlan = options =>
  startApp({ dosePlans: [buildWeeklyPlan()], ...options });

const listDayButtons = () =>
  listLabels('button', /^(Today|\w+day,? \d+ \w+): /);

describe('Mark as taken', () => {
  test('logs the planned dose of today once, even on a double tap', async () => {
    const services = await startWithPlan();

    await doubleTapButton('Mark as taken');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: TODAY, status: 'taken', plannedMg: 2.5, takenMg: 2.5 },
    ]);
    expect(getButton('Today: Taken, 2.5 mg')).toBeOnTheScreen();
    expect(screen.queryByText(/^Could not save/)).toBeNull();
  });

  test('is reverted by Undo', async () => {
    const services = await startWithPlan();

    await pressButtons('Mark as taken', 'Undo');

    expect((await readRecords(services)).doseEntries).toEqual([]);
    expect(getButton('Mark as taken')).toBeOnTheScreen();
  });

  test('leaves the day not logged when the write fails', async () => {
    const { storage } = await startWithPlan();
    storage.failsWrites = true;

    await pressButton('Mark as taken');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getButton('Today: Not logged')).toBeOnTheScreen();
  });
});

describe('the dose card', () => {
  test('names the origin of its amount, which opens the plan', async () => {
    await startWithPlan();

    await pressButton('Your plan from 28 Dec');

    expect(getField('Sunday')).toHaveDisplayValue('2.5');
  });

  test('reads "No dose planned" on a 0 mg day, with nothing to mark', async () => {
    await startWithPlan({ now: '2027-01-08T19:00' });

    expect(getButton('Today: No dose planned')).toBeOnTheScreen();
    expect(screen.getByText('No dose planned')).toBeOnTheScreen();
    expect(queryButton('Mark as taken')).toBeNull();
  });

  test('invites a plan and guesses no amount from earlier doses', async () => {
    await startApp({ doseEntries: [buildDoseEntry({ date: YESTERDAY })] });

    expect(getButton(/^Add your dose plan/)).toBeOnTheScreen();
    expect(screen.queryByText('mg')).toBeNull();
  });

  test('shows "Skipped" and no amount on a day that was paused in advance', async () => {
    await startWithPlan({
      doseEntries: [
        buildDoseEntry({ date: TODAY, status: 'skipped', plannedMg: 2.5 }),
      ],
    });

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(screen.queryByText(/2\.5/)).toBeNull();
    expect(queryButton('Mark as taken')).toBeNull();
  });

  test('gives no amount and asks for a plan after the medication changes', async () => {
    await startWithPlan();

    await pressButtons('Settings', /^Profile/);
    await selectRadio('Acenocoumarol');
    await pressButtons('Save profile', 'Back');

    expect(screen.queryByText('mg')).toBeNull();
    expect(getButton(/^Enter a plan for Acenocoumarol/)).toBeOnTheScreen();
  });

  test('asks for a plan when the upcoming plan is for the old medication too', async () => {
    await startApp({
      profile: buildProfile({ medicationName: 'Acenocoumarol' }),
      dosePlans: [
        buildWeeklyPlan(),
        buildDosePlan({ startDate: '2027-01-18' }),
      ],
    });

    expect(getButton(/^Enter a plan for Acenocoumarol/)).toBeOnTheScreen();
  });
});

describe('the last seven days', () => {
  test('a day without an entry is not logged, never missed', async () => {
    await startWithPlan({
      doseEntries: [
        buildDoseEntry({ date: '2027-01-04' }),
        buildDoseEntry({ date: '2027-01-06', status: 'missed' }),
      ],
    });

    expect(listDayButtons().map(label => label.split(': ')[1])).toEqual([
      'Taken, 5 mg',
      'Not logged',
      'Missed',
      'Not logged',
      'No dose planned',
      'Not logged',
      'Not logged',
    ]);
  });

  test('tapping a day without an entry logs that day', async () => {
    const services = await startWithPlan();

    await pressButtons(/ 5 January: Not logged/, 'Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: '2027-01-05', takenMg: 5 },
    ]);
  });

  test('tapping a logged day edits its entry', async () => {
    await startWithPlan({
      doseEntries: [buildDoseEntry({ date: '2027-01-05', takenMg: 3.75 })],
    });

    await pressButton(/ 5 January: Taken/);

    expect(queryHeading('Edit dose')).toBeOnTheScreen();
    expect(getField('Dose taken')).toHaveDisplayValue('3.75');
  });
});

describe('just after midnight', () => {
  test('confirming yesterday at 00:20 does not use up the new day', async () => {
    const services = await startWithPlan({ now: `${TODAY}T00:20` });

    await pressButton('Mark yesterday as taken');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: YESTERDAY, takenMg: 7.5 },
    ]);
    expect(getButton('Today: Not logged')).toBeOnTheScreen();
  });

  test('both days show their own amount until 03:59, and only today from 04:00', async () => {
    await startWithPlan({ now: `${TODAY}T03:59` });
    expect(screen.getByText('7.5')).toBeOnTheScreen();
    expect(getButton('Mark today as taken')).toBeOnTheScreen();

    await advanceClock(60000);

    expect(screen.queryByText('7.5')).toBeNull();
    expect(screen.getByText('2.5')).toBeOnTheScreen();
  });

  test('Log dose points out Yesterday', async () => {
    await startWithPlan({ now: `${TODAY}T00:20` });

    await pressButton('Log dose');

    expect(screen.getByText(/choose Yesterday/)).toBeOnTheScreen();
  });
});
