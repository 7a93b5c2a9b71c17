import {screen} from '@testing-library/react-native';

import {chooseOption, renderAssetList} from '../../test/assetSteps';
import {
  doublePressButton,
  fillField,
  pressButton,
} from '../../test/interactions';
import {renderTicketDetail} from '../../test/renderTicketDetail';
import {hasOpenSheet} from '../components/sheets/openSheetCount';

/** Stops the clock at `timeMs`, so that consecutive presses form a double tap however long they take. */
function freezeClock(timeMs = Date.now()): void {
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

afterEach(() => jest.mocked(Date.now).mockRestore());

test('a double tap that opens a sheet does not dismiss it', async () => {
  await renderTicketDetail();
  freezeClock();

  await pressButton('Add cost');
  await pressButton('Dismiss');

  expect(hasOpenSheet()).toBe(true);
});

test('a later tap on the backdrop dismisses the sheet', async () => {
  await renderTicketDetail();
  await pressButton('Add cost');

  freezeClock(Date.now() + 1000);
  await pressButton('Dismiss');

  expect(hasOpenSheet()).toBe(false);
});

test('a double tap on Start does not open the Close sheet', async () => {
  await renderTicketDetail();
  freezeClock();

  await pressButton('Start');
  await pressButton('Close ticket');

  expect(hasOpenSheet()).toBe(false);
});

test('a double tap on Send does not open the camera', async () => {
  const {services} = await renderTicketDetail();
  await fillField('Add comment', 'Roller ordered');
  freezeClock();

  await pressButton('Send comment');
  await pressButton('Take photo');

  expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
});

test('a double tap on Reopen does not open the camera', async () => {
  const {services} = await renderTicketDetail({
    status: 'closed',
    closedAt: new Date().toISOString(),
    resolution: 'Replaced roller',
  });
  freezeClock();

  await pressButton('Reopen');
  await pressButton('Take photo');

  expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
});

test('a double tap on "Save and add another" does not submit the next form', async () => {
  await renderAssetList();
  await pressButton('Create first asset');
  await fillField('Name', 'Loan laptop');
  await fillField('Inventory number', 'LT-0420');
  await chooseOption('Site', 'HQ');
  freezeClock();

  await pressButton('Save and add another');
  await screen.findByText('LT-0420 saved');
  await pressButton('Save and add another');

  expect(screen.queryByText('Enter the inventory number.')).toBeNull();
});

test('two presses of Close before the next render leave only the editor', async () => {
  await renderTicketDetail();
  await pressButton('Edit');
  freezeClock();

  await doublePressButton('Close');

  expect(screen.getByLabelText('Add comment')).toBeOnTheScreen();
});
