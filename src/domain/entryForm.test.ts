import {
  countDueOccurrences,
  createEntryValues,
  toEntryValues,
  validateEntry,
} from './entryForm';

const VALID_VALUES = {
  ...createEntryValues('EUR', '2027-03-10'),
  amountText: '4.35',
  categoryId: 'expense-groceries',
};

function validateChanges(changes, savedOccurrence?) {
  return validateEntry(
    { ...VALID_VALUES, ...changes },
    '1,234.56',
    savedOccurrence,
  );
}

describe('validateEntry', () => {
  test('gives the input of a valid form', () => {
    expect(validateChanges({ note: ' Bread ' }).input).toEqual({
      type: 'expense',
      amountMinor: 435,
      currency: 'EUR',
      categoryId: 'expense-groceries',
      date: '2027-03-10',
      note: 'Bread',
      recurrence: 'none',
      recurrenceEnd: null,
    });
  });

  test('reports every invalid field at once', () => {
    expect(validateChanges({ amountText: '', categoryId: null })).toEqual({
      input: null,
      errors: { amount: 'empty', category: 'missing' },
    });
  });

  test.each([
    ['0', 'EUR', 'zero'],
    ['−5', 'EUR', 'negative'],
    ['285.000', 'EUR', 'tooManyDecimals'],
    ['4.35', 'JPY', 'tooManyDecimals'],
    ['99,999,999,999.99', 'EUR', 'tooManyDigits'],
  ])('refuses %s %s as %s', (amountText, currency, error) => {
    expect(validateChanges({ amountText, currency }).errors).toEqual({
      amount: error,
    });
  });

  test('refuses an end date before the date', () => {
    expect(
      validateChanges({ recurrence: 'monthly', recurrenceEnd: '2027-03-09' })
        .errors,
    ).toEqual({ recurrenceEnd: 'beforeDate' });
  });

  test('drops the end date of an entry that does not repeat', () => {
    expect(
      validateChanges({ recurrenceEnd: '2027-03-09' }).input.recurrenceEnd,
    ).toBeNull();
  });

  test('lets a saved occurrence move past the end of its series', () => {
    const saved = {
      date: '2027-03-01',
      recurrence: 'monthly',
      recurrenceEnd: '2027-03-05',
    };
    expect(
      validateChanges({ ...saved, date: '2027-03-10' }, saved).input.date,
    ).toBe('2027-03-10');
  });
});

test('toEntryValues writes the amount in the number format', () => {
  const { input } = validateChanges({
    amountText: '2,150.125',
    currency: 'KWD',
  });
  expect(toEntryValues(input, '1.234,56').amountText).toBe('2.150,125');
});

test.each([
  ['2027-01-31', 'none', null, 0],
  ['2027-01-31', 'monthly', null, 3],
  ['2027-01-31', 'monthly', '2027-03-30', 1],
  ['2027-04-30', 'weekly', null, 0],
  ['2027-05-01', 'weekly', null, 0],
])(
  'from %s, %s, until %s, %i more occurrences are due on 2027-04-30',
  (date, recurrence, recurrenceEnd, expectedCount) => {
    expect(
      countDueOccurrences({ date, recurrence, recurrenceEnd }, '2027-04-30'),
    ).toBe(expectedCount);
  },
);
