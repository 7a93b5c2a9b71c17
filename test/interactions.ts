import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {flushPromises} from './sync/SyncDevice';

/** Presses the last control that has `role` and `name`. An open sheet comes last, so its control wins. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const controls = await screen.findAllByRole(role, {name});
  await userEvent.press(controls.at(-1)!);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice before the next render, as happens while the JavaScript thread is busy. */
export async function doublePressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
