import { getFirstName, getInitials } from '../../src/utils/names';

test.each([
  ['Dr. Meera Iyer', 'Meera'],
  ['Smt.Asha Rao', 'Asha'],
  ['K. S. Ramesh', 'Ramesh'],
  ['+91 98765 43210', ''],
])('the first name of %j is %j', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  ['Dr. meera k iyer', 'MI'],
  ['राहुल शर्मा', 'रश'],
  ['😀 Asha', 'A'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
