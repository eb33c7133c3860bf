import { screen, within } from '@testing-library/react-native';
import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildResult,
} from '../builders';
import {
  readRecords,
  restartApp,
  returnToForeground,
  startApp,
  TODAY,
  YESTERDAY,
} from './helpers/app';
import {
  enterText,
  getButton,
  getField,
  listErrors,
  listLabels,
  logInr,
  pickDate,
  pressButton,
  pressButtons,
  queryButton,
  selectRadio,
} from './helpers/controls';
import { buildWeeklyPlan } from './helpers/records';

async function openEmptyPlan(records) {
  const services = await startApp(records);
  await pressButton(/^Add your dose plan/);
  return services;
}

async function openStoredPlan(dosePlans) {
  const services = await startApp({ dosePlans });
  await pressButton(/^Your plan from/);
  return services;
}

const savePlan = () => pressButtons('Save plan', 'This is correct');

test('a first plan proposes no amount, and cannot be saved without one', async () => {
  await openEmptyPlan({ doseEntries: [buildDoseEntry()] });

  await pressButton('Save plan');

  expect(getField('Every day')).toHaveDisplayValue('');
  expect(listErrors()).toEqual(['Enter a number.']);
});

test('saving first shows the next seven days, counted from the start date', async () => {
  const { storage } = await openEmptyPlan();

  await selectRadio('Alternating');
  await enterText('First day', '5');
  await enterText('Second day', '0');
  await pickDate('Starts', '2027-01-11');
  await pressButton('Save plan');

  const dialog = screen.getByLabelText('Check against your prescription');
  expect(dialog).toHaveTextContent(
    /Mon,? 11 Jan5 mgTue,? 12 JanNo dose planned.*Sun,? 17 Jan5 mg/,
  );
  expect(within(dialog).getAllByText(/ \d+ Jan$/)).toHaveLength(7);
  expect(storage.writes).toEqual([]);
});

test('a weekday plan is stored Monday first, with its medication', async () => {
  const services = await openStoredPlan([buildWeeklyPlan()]);

  await enterText('Monday', '1,25');
  await savePlan();

  expect((await readRecords(services)).dosePlans.at(-1)).toMatchObject({
    startDate: TODAY,
    dosesMg: [1.25, 5, 5, 5, 0, 7.5, 2.5],
    medicationName: 'Warfarin',
  });
});

test('another pattern does not inherit the amounts of the stored plan', async () => {
  await openStoredPlan([buildWeeklyPlan()]);

  await selectRadio('Alternating');

  expect(getField('First day')).toHaveDisplayValue('');
});

test('returning to a pattern restores its typed amounts', async () => {
  await openStoredPlan([buildWeeklyPlan()]);
  await enterText('Monday', '1.25');

  await selectRadio('Same daily');
  await enterText('Every day', '3');
  await selectRadio('By weekday');

  expect(getField('Monday')).toHaveDisplayValue('1.25');
});

test('saving an unchanged alternating plan keeps the amount of today', async () => {
  await openStoredPlan([
    buildDosePlan({
      startDate: YESTERDAY,
      pattern: 'alternating',
      dosesMg: [5, 2.5],
    }),
  ]);

  await savePlan();

  expect(getButton('Your plan from 10 Jan')).toBeOnTheScreen();
  expect(screen.getByText('2.5')).toBeOnTheScreen();
});

test('the same start date replaces the plan', async () => {
  const services = await openStoredPlan([buildDosePlan({ startDate: TODAY })]);

  await enterText('Every day', '4');
  await savePlan();

  expect((await readRecords(services)).dosePlans).toMatchObject([
    { startDate: TODAY, dosesMg: [4] },
  ]);
});

test('a future plan applies only from its start date', async () => {
  await openStoredPlan([buildDosePlan({ dosesMg: [5] })]);
  await enterText('Every day', '3.75');
  await pickDate('Starts', '2027-01-11');
  await savePlan();
  expect(screen.getByText('5')).toBeOnTheScreen();

  await returnToForeground('2027-01-11T08:00');

  expect(screen.getByText('3.75')).toBeOnTheScreen();
  expect(getButton('Your plan from 11 Jan')).toBeOnTheScreen();
});

test('the screen lists the current and upcoming plans, and no earlier one', async () => {
  await openStoredPlan(
    ['2026-11-02', '2026-12-28', '2027-01-18'].map(startDate =>
      buildDosePlan({ startDate }),
    ),
  );

  expect(listLabels('button', /^(Current|Upcoming)/)).toEqual([
    expect.stringContaining('Current · Plan from 28 Dec 2026'),
    expect.stringContaining('Upcoming · Plan from 18 Jan 2027'),
  ]);
});

test('after the only plan is deleted, Home shows no amount', async () => {
  const services = await openStoredPlan([buildWeeklyPlan()]);

  await pressButtons('Delete plan from 28 Dec 2026', 'Delete');

  expect((await readRecords(services)).dosePlans).toEqual([]);
  expect(getButton(/^Add your dose plan/)).toBeOnTheScreen();
  expect(queryButton('Mark as taken')).toBeNull();
});

test('deleting an upcoming plan does not silently discard typed amounts', async () => {
  await openStoredPlan([
    buildDosePlan(),
    buildDosePlan({ startDate: '2027-01-18' }),
  ]);
  await enterText('Every day', '3.75');

  await pressButtons('Delete plan from 18 Jan 2027', 'Delete');

  expect(getField('Every day')).toHaveDisplayValue('3.75');
});

test('the amounts of a plan for another medication are not prefilled', async () => {
  await startApp({
    profile: buildProfile({ medicationName: 'Acenocoumarol' }),
    dosePlans: [buildDosePlan()],
  });

  await pressButton(/^Enter a plan for Acenocoumarol/);

  expect(getField('Every day')).toHaveDisplayValue('');
});

test('with a single tablet strength, the form shows the tablet count', async () => {
  await openEmptyPlan({
    profile: buildProfile({ hasSingleTabletStrength: true }),
  });

  await enterText('Every day', '7.5');

  expect(screen.getByText('1½ tablets of 5 mg')).toBeOnTheScreen();
});

describe('the plan question', () => {
  const QUESTION = 'Has your care team changed your plan?';

  test('follows a new result, even one in range', async () => {
    await startApp({ dosePlans: [buildWeeklyPlan()] });
    expect(screen.queryByText(QUESTION)).toBeNull();

    await logInr('2.5');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('is not asked for a result that is older than the plan', async () => {
    await startApp({
      dosePlans: [buildDosePlan({ updatedAt: '2027-01-05T10:00:00.000Z' })],
      results: [
        buildResult({
          measuredAt: '2027-01-04T09:00',
          updatedAt: '2027-01-09T10:00:00.000Z',
        }),
      ],
    });

    expect(getButton('Mark as taken')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('stays answered after No and a restart', async () => {
    const services = await startApp({ dosePlans: [buildWeeklyPlan()] });
    await logInr('2.5');

    await pressButton('No');
    await restartApp(services);

    expect(getButton('Your plan from 28 Dec')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is settled by saving a plan through Update', async () => {
    await startApp({ dosePlans: [buildWeeklyPlan()] });
    await logInr('2.5');

    await pressButtons('Update', 'Save plan', 'This is correct');

    expect(getButton('Your plan from 10 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});
