import { validateCategoryName } from './category';

test.each([
  ['Bonds', null],
  ['  ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  [' ÉPARGNE ', 'duplicate'],
  ['e\u0301pargne', 'duplicate'],
])('the name %j beside Épargne gives %s', (name, expected) => {
  expect(validateCategoryName(name, ['Épargne'])).toBe(expected);
});
