import { areRowPropsEqual } from './areRowPropsEqual';

const props = { record: { id: 'a', amountMinor: 435 }, onOpen() {} };

test('a copy of the record is equal', () => {
  const record = { id: 'a', amountMinor: 435 };
  expect(areRowPropsEqual(props, { ...props, record })).toBe(true);
});

test('a record with a changed field differs', () => {
  const record = { id: 'a', amountMinor: 436 };
  expect(areRowPropsEqual(props, { ...props, record })).toBe(false);
});

test('another callback differs', () => {
  expect(areRowPropsEqual(props, { ...props, onOpen() {} })).toBe(false);
});
