import {calculateAmount} from './costs';
import {createCostFormSchema, resolutionField} from './ticketForms';
import {describeFieldErrors, validateForm} from './validation';

const cost = {
  description: 'Cable',
  quantity: '1,5',
  unitPrice: '18,40',
  currency: 'USD',
};

test('a cost typed with decimal commas has the right amount', () => {
  expect(calculateAmount(createCostFormSchema(null).parse(cost))).toBe('27.60');
});

test("a cost must have the currency of the ticket's other costs", () => {
  expect(validateForm(createCostFormSchema('EUR'), cost)).toEqual({
    currency: 'All costs on this ticket must be in EUR.',
  });
});

test('a resolution needs 5 characters', () => {
  expect(resolutionField.safeParse(' Done ').error?.issues).toMatchObject([
    {message: 'Describe the fix in at least 5 characters.'},
  ]);
});

test("the server's field errors become messages for the user", () => {
  expect(
    describeFieldErrors({title: 'max=120', siteId: 'unknown_reference'}),
  ).toEqual({
    title: 'Use at most 120 characters.',
    siteId: 'This is no longer available. Choose another.',
  });
});
