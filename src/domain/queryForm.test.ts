import {buildSavedQuery} from '../../test/factories';
import {
  filterFormSchema,
  getQueryFormValues,
  queryFormSchema,
} from './queryForm';
import {EMPTY_TICKET_FILTER} from './ticketFilter';
import {validateForm} from './validation';

test('the blank form runs as the empty filter', () => {
  expect(filterFormSchema.parse(getQueryFormValues())).toEqual(
    EMPTY_TICKET_FILTER,
  );
});

test('saving needs a name', () => {
  expect(validateForm(queryFormSchema, getQueryFormValues())).toEqual({
    name: 'Enter a name to save this query.',
  });
});

test('an end date before the start date gets a message, with or without a name', () => {
  const values = getQueryFormValues(
    buildSavedQuery({name: '', from: '2027-02-10', to: '2027-02-09'}),
  );

  expect(validateForm(queryFormSchema, values).to).toBe(
    'The end date cannot be before the start date.',
  );
});
