import {buildContract, buildSite} from '../../test/factories';
import {runInTimeZone} from '../../test/timeZone';
import {
  contractFormSchema,
  getContractFormValues,
  getSiteFormValues,
  siteFormSchema,
} from './masterDataForms';
import {validateForm} from './validation';

function getContractValues(endDate: string) {
  return getContractFormValues(
    buildContract({startDate: '2026-11-01', endDate}),
    {startDate: '2027-01-01', currency: 'USD'},
  );
}

test('refuses a site code of 11 characters', () => {
  const values = getSiteFormValues(buildSite({code: 'ABCDEFGHIJK'}));

  expect(validateForm(siteFormSchema, values)).toEqual({
    code: 'Use at most 10 characters. This has 11.',
  });
});

test('refuses a contract that ends before it starts', () => {
  expect(
    validateForm(contractFormSchema, getContractValues('2026-10-31')),
  ).toEqual({endDate: 'The end date cannot be before the start date.'});
});

test('accepts a contract of one day', () => {
  expect(
    validateForm(contractFormSchema, getContractValues('2026-11-01')),
  ).toEqual({});
});

test.each(['Etc/GMT+8', 'Pacific/Tongatapu'])(
  'keeps contract dates in the time zone %s',
  timeZone => {
    const fields = runInTimeZone(timeZone, () =>
      contractFormSchema.parse(getContractValues('2027-10-31')),
    );

    expect(fields).toMatchObject({
      startDate: '2026-11-01',
      endDate: '2027-10-31',
    });
  },
);
