import { createTestContext } from '../../dev/testing/createTestContext';
import { grantAiAccess } from '../../dev/testing/grantAiAccess';
import { listAllTransactions } from '../../dev/testing/ledgerBuilders';
import { setCategoryArchived } from './categories';
import { parseEntryText } from './smartEntry';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await grantAiAccess(context);
});

function parseItem(fields = {}) {
  const item = {
    type: 'expense',
    amount: '18.50',
    currency: 'EUR',
    category: 'expense-other',
    date: '2026-12-25',
    note: 'Lunch',
    recurrence: 'none',
    ...fields,
  };
  context.services.api.setResponse('/ai/parse', {
    status: 200,
    body: { items: [item], rejectedItems: [] },
  });
  return parseEntryText(context, { text: 'Lunch 18.50', source: 'voice' });
}

test('the request holds the text, the currency, the categories and today', async () => {
  await parseItem();

  expect(context.services.api.requests[0].body).toEqual({
    text: 'Lunch 18.50',
    displayCurrency: 'EUR',
    today: '2026-12-25',
    categories: expect.arrayContaining([
      { id: 'income-salary', name: 'Salary', type: 'income' },
    ]),
  });
});

test('archived and balance categories are not sent', async () => {
  await setCategoryArchived(context, { id: 'expense-travel', archived: true });
  await parseItem();

  expect(JSON.stringify(context.services.api.requests[0].body)).not.toMatch(
    /expense-travel|asset-|liability-/,
  );
});

test.each([
  ['18.50', 'EUR', 1850],
  ['7.125', 'KWD', 7125],
  ['2400', 'JPY', 2400],
])(
  '%s %s is a draft of %i minor units',
  async (amount, currency, amountMinor) => {
    const { drafts } = await parseItem({ amount, currency });

    expect(drafts).toMatchObject([{ amountMinor, currency, source: 'voice' }]);
  },
);

test.each([
  ['currency', 'ZZZ'],
  ['date', '1850-01-01'],
  ['amount', '1.005'],
])(
  'an item with the %s %s is reported instead of drafted',
  async (invalidField, value) => {
    expect(await parseItem({ [invalidField]: value })).toEqual({
      drafts: [],
      rejectedItems: [{ note: 'Lunch', invalidField }],
    });
  },
);

test('parsing saves nothing', async () => {
  await parseItem();

  expect(await listAllTransactions(context)).toEqual([]);
});
