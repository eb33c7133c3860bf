import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import createFakeServices from '../fakes/createFakeServices';
import { pressBackButton, readRecords, renderApp } from './helpers/app';
import {
  completeOnboarding,
  enterText,
  getField,
  listErrors,
  pressButton,
  pressControl,
  queryHeading,
  selectRadio,
} from './helpers/controls';

async function openTreatmentStep() {
  const services = await renderApp(createFakeServices());
  await pressControl('checkbox', 'I have read and accept this');
  await pressButton('Continue');
  return services;
}

test('the target is prefilled with a request to check it, and the strength is not', async () => {
  await openTreatmentStep();

  expect(getField('Low')).toHaveDisplayValue('2.0');
  expect(getField('High')).toHaveDisplayValue('3.0');
  expect(screen.getByText(/^Check your booklet/)).toBeOnTheScreen();
  expect(getField('Tablet strength')).toHaveDisplayValue('');
});

test('every invalid field gets its own error, and nothing is stored', async () => {
  const { storage } = await openTreatmentStep();

  await enterText('Tablet strength', '0');
  await enterText('Low', '3.5');
  await pressButton('Start my diary');

  expect(listErrors()).toEqual([
    'Enter the name of your medication.',
    'The strength must be above 0 and at most 50 mg.',
    'High must be above low.',
  ]);
  expect(storage.values).toEqual({});
});

test('going back to the disclaimer keeps the treatment input', async () => {
  await openTreatmentStep();
  await enterText('Medication', 'Marevan');
  await enterText('Low', '2.5');

  await pressBackButton();
  await pressButton('Continue');

  expect(getField('Medication')).toHaveDisplayValue('Marevan');
  expect(getField('Low')).toHaveDisplayValue('2.5');
});

test('a failed write stays in onboarding with the input', async () => {
  const { storage } = await renderApp(createFakeServices());
  storage.failsWrites = true;

  await completeOnboarding();

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(getField('Tablet strength')).toHaveDisplayValue('5');
});

test('the first supported language of the device is preselected', async () => {
  await renderApp(createFakeServices({ languageCodes: ['ja', 'de', 'en'] }));

  expect(
    queryHeading(LANGUAGES.de.translation.onboarding.welcome),
  ).toBeOnTheScreen();
});

test('the language chosen in onboarding is stored in the profile', async () => {
  const { onboarding, medication } = LANGUAGES.de.translation;
  const services = await renderApp(createFakeServices());

  await pressButton('Language: English');
  await selectRadio('Deutsch');
  await pressControl('checkbox', onboarding.accept);
  await pressButton(onboarding.continue);
  await selectRadio(medication.warfarin);
  await enterText(medication.tabletStrength, '2,5');
  await pressButton(onboarding.start);

  expect(await readRecords(services)).toMatchObject({
    profile: { language: 'de', tabletMg: 2.5 },
    rangePeriods: [{ low: 2, high: 3 }],
  });
});
