import rules from '../../server/testdata/rules/cost_amount.json';
import {calculateAmount, calculateTotal} from './costs';

test.each(rules.cases)('$name', ({expectedAmount, ...cost}) => {
  expect(calculateAmount(cost)).toBe(expectedAmount);
});

test('sums amounts without a floating-point error', () => {
  expect(calculateTotal([{amount: '0.10'}, {amount: '0.20'}])).toBe('0.30');
});

test('the total of no cost lines is zero', () => {
  expect(calculateTotal([])).toBe('0.00');
});
