/** What a user does and sees. Every action resolves once the app is idle again. */
import { fireEvent, screen } from '@testing-library/react-native';
import { dispatchEvents } from './app';

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });
export const queryHeading = name => screen.queryByRole('heading', { name });
export const getRadio = name => screen.getByRole('radio', { name });
export const getField = label => screen.getByLabelText(label);

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await dispatchEvents(() => fireEvent.press(control));
}

export const pressButton = name => pressControl('button', name);
export const selectRadio = name => pressControl('radio', name);
export const openTab = name => pressControl('tab', name);

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Both taps arrive before the app renders again. */
export async function doubleTapButton(name) {
  const button = getButton(name);
  await dispatchEvents(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function changeText(input, text) {
  await dispatchEvents(() => fireEvent.changeText(input, text));
}

export const enterText = (label, text) => changeText(getField(label), text);

/** Confirms `date` in the picker that is open. */
export const confirmDate = date =>
  changeText(screen.getByTestId('date-picker'), date);

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}: `));
  await confirmDate(date);
}

export async function pickTime(time) {
  await pressButton(/^Time: /);
  await changeText(screen.getByTestId('time-picker'), time);
}

export async function logInr(inrText) {
  await pressButton('Log INR');
  await enterText('INR result', inrText);
  await pressButton('Save result');
}

/** The spoken labels of the controls with `role` whose label matches `pattern`, in order. */
export function listLabels(role, pattern) {
  return screen
    .queryAllByRole(role)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .filter(label => pattern.test(label));
}

export const listResultRows = () => listLabels('button', /^INR \d/);

export const listDoseRows = () =>
  listLabels('button', /\d{4}, (Taken|Missed|Skipped)/);

export async function deleteAllData(typedWord = 'DELETE') {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', typedWord);
  await pressButton('Delete everything');
}

export async function completeOnboarding() {
  await pressControl('checkbox', 'I have read and accept this');
  await pressButton('Continue');
  await selectRadio('Warfarin');
  await enterText('Tablet strength', '5');
  await pressButton('Start my diary');
}

/** The errors beside the fields, from top to bottom. */
export const listErrors = () =>
  screen.queryAllByRole('alert').map(({ props }) => props.children);
