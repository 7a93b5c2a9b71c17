import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Button, Modal} from 'react-native';

import {pressButton} from '../../../test/interactions';
import {ConfirmPrompt} from './ConfirmPrompt';
import {hasOpenSheet} from './openSheetCount';
import {useSheet} from './useSheet';

function PromptHost({onConfirm}: {onConfirm: () => void}) {
  const sheet = useSheet();
  return (
    <>
      <Button title="Open" onPress={sheet.open} />
      <ConfirmPrompt
        {...sheet.props}
        icon="delete"
        title="Delete it?"
        message="This is final."
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />
    </>
  );
}

function isPromptMounted(): boolean {
  return screen.queryByText('Delete it?') !== null;
}

async function openPrompt(): Promise<jest.Mock> {
  const onConfirm = jest.fn(isPromptMounted);
  render(<PromptHost onConfirm={onConfirm} />);
  await pressButton('Open');
  return onConfirm;
}

test('calls the action once, after the modal is unmounted', async () => {
  const onConfirm = await openPrompt();

  fireEvent.press(screen.getByLabelText('Delete'));
  fireEvent.press(screen.getByLabelText('Delete'));

  await waitFor(() => expect(onConfirm).toHaveReturnedWith(false));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('closes without the action on Android back', async () => {
  const onConfirm = await openPrompt();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(isPromptMounted()).toBe(false));
  expect(onConfirm).not.toHaveBeenCalled();
});

test('counts as open until it is dismissed', async () => {
  await openPrompt();
  expect(hasOpenSheet()).toBe(true);

  await pressButton('Cancel');

  expect(hasOpenSheet()).toBe(false);
});

test('shows again if it is reopened while closing', async () => {
  const onConfirm = await openPrompt();

  fireEvent.press(screen.getByLabelText('Delete'));
  fireEvent.press(screen.getByText('Open'));

  await waitFor(() => expect(onConfirm).toHaveBeenCalled());
  expect(isPromptMounted()).toBe(true);
});
