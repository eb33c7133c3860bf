import { screen } from '@testing-library/react-native';
import { pressBackButton, readRecords, startApp } from './helpers/app';
import {
  doubleTapButton,
  enterText,
  getField,
  listErrors,
  logInr,
  openTab,
  pressButton,
  pressButtons,
  queryHeading,
} from './helpers/controls';

async function openChangedInrForm() {
  const services = await startApp();
  await pressButton('Log INR');
  await enterText('INR result', '2.4');
  return services;
}

describe('invalid input', () => {
  test('a malformed number gets a message that names the cause', async () => {
    const messageByText = {
      '2.5.1': 'Use only one point or comma.',
      '1e1': 'Use digits only, with at most one point or comma.',
      '-2': 'Enter the number without a minus sign.',
      2.456: 'Use at most two decimal places.',
      0.49: 'Enter an INR between 0.5 and 15.0.',
    };
    await startApp();
    await logInr('');
    expect(listErrors()).toEqual(['Enter a number.']);

    for (const [text, message] of Object.entries(messageByText)) {
      await enterText('INR result', text);
      expect(listErrors()).toEqual([message]);
    }
  });

  test('each invalid field has its error, and the form keeps all input', async () => {
    const longNote = 'n'.repeat(501);
    await openChangedInrForm();

    await enterText('PT (optional)', '201');
    await enterText('Note (optional)', longNote);
    await pressButton('Save result');

    expect(listErrors()).toEqual([
      'PT must be between 5 and 200 seconds.',
      'Shorten the note to 500 characters or fewer.',
    ]);
    expect(getField('INR result')).toHaveDisplayValue('2.4');
    expect(getField('PT (optional)')).toHaveDisplayValue('201');
    expect(getField('Note (optional)')).toHaveDisplayValue(longNote);
  });
});

describe('closing', () => {
  test('an unchanged form closes without a question', async () => {
    await startApp();

    await pressButtons('Log dose', 'Close');

    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('Keep editing keeps the input of a changed form', async () => {
    await openChangedInrForm();

    await pressButtons('Close', 'Keep editing');

    expect(getField('INR result')).toHaveDisplayValue('2.4');
  });

  test('Discard closes a changed form and stores nothing', async () => {
    const { storage } = await openChangedInrForm();

    await pressButtons('Close', 'Discard');

    expect(queryHeading('Today')).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });
});

describe('saving', () => {
  test('a double tap on Save stores one record', async () => {
    const services = await openChangedInrForm();

    await doubleTapButton('Save result');

    expect((await readRecords(services)).results).toHaveLength(1);
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('a save gives one haptic, even on a double tap', async () => {
    const { haptics } = await openChangedInrForm();

    await doubleTapButton('Save result');

    expect(haptics.triggerSaveFeedback).toHaveBeenCalledTimes(1);
  });

  test('a failed write shows an error, keeps the input and gives no haptic', async () => {
    const { storage, haptics } = await openChangedInrForm();
    storage.failsWrites = true;

    await pressButton('Save result');

    expect(screen.getByText(/^Could not save – try again/)).toBeOnTheScreen();
    expect(getField('INR result')).toHaveDisplayValue('2.4');
    expect(haptics.triggerSaveFeedback).not.toHaveBeenCalled();
  });

  test('a record whose write failed does not appear on Home', async () => {
    const { storage } = await openChangedInrForm();
    storage.failsWrites = true;

    await pressButtons('Save result', 'Close', 'Discard');

    expect(queryHeading(/^No results yet/)).toBeOnTheScreen();
  });

  test('saving again after a failed write stores one record', async () => {
    const services = await openChangedInrForm();
    services.storage.failsWrites = true;
    await pressButton('Save result');

    services.storage.failsWrites = false;
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([{ inr: 2.4 }]);
  });
});

describe('the Android back button', () => {
  test('closes an unchanged form', async () => {
    await startApp();
    await pressButton('Log INR');

    await pressBackButton();

    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('asks before it closes a changed form', async () => {
    await openChangedInrForm();

    await pressBackButton();

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes only the dialog above a form, without confirming it', async () => {
    const { storage } = await startApp();
    await logInr('6.0');

    await pressBackButton();

    expect(getField('INR result')).toHaveDisplayValue('6.0');
    expect(storage.writes).toEqual([]);
  });

  test('closes the History filter and stays on History', async () => {
    await startApp();
    await openTab('History');
    await pressButton(/^Filter by date/);

    await pressBackButton();

    expect(queryHeading('History')).toBeOnTheScreen();
  });
});
