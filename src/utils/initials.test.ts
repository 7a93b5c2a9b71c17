import {getInitials} from './initials';

test.each([
  ['Network Admin', 'NA'],
  [' night  shift lead ', 'NL'],
  ['IT Operations', 'IT'],
  ['Ops', 'OP'],
  ['🔌 Team', '🔌T'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
