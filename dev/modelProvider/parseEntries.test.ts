import { parseEntries } from './parseEntries';

const WEDNESDAY = '2025-03-05';

function parseText(text, categories = []) {
  return parseEntries({
    text,
    categories,
    displayCurrency: 'EUR',
    today: WEDNESDAY,
  });
}

test('reads three entries from one sentence', () => {
  const unstated = { currency: '', date: '' };
  expect(parseText('Coffee 3.50, gym 49 a month, salary 4000')).toEqual([
    {
      ...unstated,
      type: 'expense',
      amount: '3.50',
      category: 'expense-eating-out',
      note: 'Coffee',
      recurrence: 'none',
    },
    {
      ...unstated,
      type: 'expense',
      amount: '49',
      category: 'expense-health',
      note: 'Gym',
      recurrence: 'monthly',
    },
    {
      ...unstated,
      type: 'income',
      amount: '4000',
      category: 'income-salary',
      note: 'Salary',
      recurrence: 'none',
    },
  ]);
});

test.each([
  ['rent 1,200.50', '1200.50'],
  ['coffee 3,50', '3.50'],
  ['bonus 1.1k', '1100'],
  ['2 coffees 7', '7'],
])('reads the amount of "%s" as %s', (text, amount) => {
  expect(parseText(text)).toMatchObject([{ amount }]);
});

test.each([
  ['taxi $12', 'USD'],
  ['taxi 12 quid', 'GBP'],
  ['taxi 2,400 yen', 'JPY'],
  ['taxi KWD 7.125', 'KWD'],
])('reads the currency of "%s" as %s', (text, currency) => {
  expect(parseText(text)).toMatchObject([{ currency, note: 'Taxi' }]);
});

test.each([
  ['lunch 12 yesterday', '2025-03-04'],
  ['Yesterday, lunch 12', '2025-03-04'],
  ['lunch 12 on Friday', '2025-02-28'],
  ['lunch 12 3 days ago', '2025-03-02'],
  ['lunch 12 on 2025-01-31', '2025-01-31'],
])('reads the date of "%s" as %s', (text, date) => {
  expect(parseText(text)).toMatchObject([
    { date, amount: '12', note: 'Lunch' },
  ]);
});

test.each([
  ['yoga 15 every week', 'weekly'],
  ['yoga 15/month', 'monthly'],
  ['yoga 15, yearly', 'yearly'],
])('reads the recurrence of "%s" as %s', (text, recurrence) => {
  expect(parseText(text)).toMatchObject([{ recurrence, note: 'Yoga' }]);
});

test('splits at "and" only after an amount', () => {
  expect(parseText('fish and chips 8 and I spent 3 on the bus')).toMatchObject([
    { note: 'Fish and chips', amount: '8' },
    { note: 'The bus', amount: '3' },
  ]);
});

test('picks a custom category that the text names', () => {
  const categories = [{ id: 'c1', name: 'Tutoring', type: 'income' }];
  expect(parseText('tutoring 40', categories)).toMatchObject([
    { type: 'income', category: 'c1' },
  ]);
});

test.each([
  'moved 500 to savings',
  'paid off my credit card 300',
  'hello there',
])('gives no item for "%s"', text => {
  expect(parseText(text)).toEqual([]);
});
