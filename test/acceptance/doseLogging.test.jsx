import { screen } from '@testing-library/react-native';
import { buildDoseEntry, buildProfile } from '../builders';
import { readRecords, startApp, TODAY, YESTERDAY } from './helpers/app';
import {
  confirmDate,
  enterText,
  getField,
  listErrors,
  listLabels,
  pressButton,
  pressButtons,
  selectRadio,
} from './helpers/controls';
import { buildWeeklyPlan } from './helpers/records';

async function openDoseForm(records) {
  const services = await startApp({
    dosePlans: [buildWeeklyPlan()],
    ...records,
  });
  await pressButton('Log dose');
  return services;
}

async function selectOtherDay(date) {
  await selectRadio('Other day');
  await confirmDate(date);
}

describe('amounts', () => {
  test('without a plan they are empty, and a taken dose requires one', async () => {
    const { storage } = await openDoseForm({ dosePlans: [] });

    await pressButton('Save dose');

    expect(getField('Planned dose')).toHaveDisplayValue('');
    expect(listErrors()).toEqual(['Enter a number.']);
    expect(storage.writes).toEqual([]);
  });

  test('a plan for another medication prefills none', async () => {
    await openDoseForm({
      profile: buildProfile({ medicationName: 'Acenocoumarol' }),
    });

    expect(getField('Dose taken')).toHaveDisplayValue('');
    expect(getField('Planned dose')).toHaveDisplayValue('');
  });

  test('an amount off the 0.25 mg steps or above 50 mg is rejected', async () => {
    await openDoseForm();

    await enterText('Dose taken', '2.3');
    await enterText('Planned dose', '50.25');
    await pressButton('Save dose');

    expect(listErrors()).toEqual([
      'Enter the amount in steps of 0.25 mg.',
      'Enter an amount between 0 and 50 mg.',
    ]);
  });

  test('a typed amount can be stepped', async () => {
    await openDoseForm();

    await enterText('Dose taken', ',5');
    await pressButton('Increase Dose taken');

    expect(getField('Dose taken')).toHaveDisplayValue('0.75');
  });

  test('changing the date refreshes only those that the user has not edited', async () => {
    await openDoseForm();
    await pressButton('Decrease Dose taken');

    await selectRadio('Yesterday');

    expect(getField('Planned dose')).toHaveDisplayValue('7.5');
    expect(getField('Dose taken')).toHaveDisplayValue('2.25');
  });

  test('changing the date twice refreshes them both times', async () => {
    await openDoseForm();

    await selectRadio('Yesterday');
    expect(getField('Dose taken')).toHaveDisplayValue('7.5');
    await selectOtherDay('2027-01-05');

    expect(getField('Dose taken')).toHaveDisplayValue('5');
    expect(getField('Planned dose')).toHaveDisplayValue('5');
  });

  test('twice the planned amount is stored only after a confirmation', async () => {
    const services = await openDoseForm();

    await enterText('Dose taken', '5');
    await pressButton('Save dose');
    expect(services.storage.writes).toEqual([]);
    await pressButton('Yes, save 5 mg');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { plannedMg: 2.5, takenMg: 5 },
    ]);
  });

  test('an edited entry keeps the planned amount that it was saved with', async () => {
    const services = await startApp({
      dosePlans: [buildWeeklyPlan()],
      doseEntries: [buildDoseEntry({ date: TODAY, plannedMg: 4, takenMg: 4 })],
    });

    await pressButton('Today: Taken, 4 mg');
    await enterText('Note (optional)', 'With dinner');
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { plannedMg: 4, takenMg: 4, note: 'With dinner' },
    ]);
  });
});

describe('the tablet count', () => {
  test('is hidden while tablets may have several strengths', async () => {
    await openDoseForm();

    expect(getField('Dose taken')).toHaveDisplayValue('2.5');
    expect(screen.queryByText(/tablets? of/)).toBeNull();
  });

  test('with a single strength, shows only for whole quarters of a tablet', async () => {
    await openDoseForm({
      profile: buildProfile({ hasSingleTabletStrength: true }),
    });

    await enterText('Dose taken', '7.5');
    expect(screen.getByText('1½ tablets of 5 mg')).toBeOnTheScreen();
    await enterText('Dose taken', '7');

    expect(screen.queryByText(/tablets? of/)).toBeNull();
  });
});

describe('status and date', () => {
  test.each([
    ['Missed', 'missed'],
    ['Skipped', 'skipped'],
  ])('a dose saved as %s stores no taken amount', async (label, status) => {
    const services = await openDoseForm();

    await selectRadio(label);
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { status, plannedMg: 2.5, takenMg: null },
    ]);
  });

  test('a date 30 days ahead can only be logged as skipped', async () => {
    const services = await openDoseForm();

    await selectOtherDay('2027-02-09');
    expect(listLabels('radio', /Taken|Missed|Skipped/)).toEqual(['Skipped']);
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: '2027-02-09', status: 'skipped', takenMg: null },
    ]);
  });

  test('moving an entry onto a logged date offers that entry and changes neither', async () => {
    const doseEntries = [
      buildDoseEntry({ date: YESTERDAY, takenMg: 7.5 }),
      buildDoseEntry({ date: TODAY }),
    ];
    const services = await startApp({ doseEntries });

    await pressButton('Today: Taken, 5 mg');
    await selectRadio('Yesterday');
    await pressButtons('Save dose', 'Edit existing entry');

    expect(getField('Dose taken')).toHaveDisplayValue('7.5');
    expect((await readRecords(services)).doseEntries).toEqual(doseEntries);
  });

  test('the offer to edit the existing entry asks before it drops a typed note', async () => {
    await openDoseForm({ doseEntries: [buildDoseEntry({ date: TODAY })] });
    await enterText('Note (optional)', 'With dinner');

    await pressButtons('Edit existing entry', 'Keep editing');

    expect(getField('Note (optional)')).toHaveDisplayValue('With dinner');
  });

  test('moving an entry into the previous year leaves one entry', async () => {
    const services = await startApp({
      doseEntries: [buildDoseEntry({ date: TODAY })],
    });

    await pressButton('Today: Taken, 5 mg');
    await selectOtherDay('2026-12-31');
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: '2026-12-31', takenMg: 5 },
    ]);
  });
});
