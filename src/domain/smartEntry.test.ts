import { appendLine, validateEntryText } from './smartEntry';

test.each([
  ['only whitespace', 'empty', ' \n'],
  ['500 letters', null, 'a'.repeat(500)],
  ['501 letters', 'tooLong', 'a'.repeat(501)],
  ['500 emoji', null, '🍕'.repeat(500)],
])('a text of %s has the error %s', (_, expectedError, text) => {
  expect(validateEntryText(text)).toBe(expectedError);
});

test.each([
  ['', 'Taxi 18'],
  ['Coffee 3.50 ', 'Coffee 3.50\nTaxi 18'],
])('appending a line to %j gives %j', (text, expectedText) => {
  expect(appendLine(text, 'Taxi 18')).toBe(expectedText);
});
