import { createTestContext } from '../../dev/testing/createTestContext';
import { grantAiAccess } from '../../dev/testing/grantAiAccess';
import {
  addExpense,
  addIncome,
  addSnapshot,
} from '../../dev/testing/ledgerBuilders';
import { getPeriod } from '../domain/period';
import { saveSettings } from './settings';
import { generateSummary, getPeriodInsights } from './summaries';

function buildQuery(periodType, anchorDate) {
  return {
    period: getPeriod(periodType, anchorDate),
    language: 'en',
    numberFormat: '1,234.56',
  };
}

/** In progress: today is 25 December. */
const DECEMBER = buildQuery('month', '2026-12-01');

let context;
let api;

beforeEach(async () => {
  context = await createTestContext();
  api = context.services.api;
  api.setResponse('/ai/summary', {
    status: 200,
    body: { text: 'A quiet month.' },
  });
  await grantAiAccess(context);
});

async function getSentAggregates() {
  await generateSummary(context, DECEMBER);
  return api.requests[0].body.aggregates;
}

describe('the request', () => {
  test('holds only totals, comparisons and the largest transactions', async () => {
    await addSnapshot(context, '2026-12-01');
    await addExpense(context, {
      amountMinor: 80_000,
      date: '2026-11-03',
      note: 'Old rent',
    });
    await addExpense(context, {
      amountMinor: 100_000,
      date: '2026-12-03',
      note: 'Rent',
    });

    await generateSummary(context, DECEMBER);

    const expenses = {
      total: '€1,000.00',
      comparison: {
        previousTotal: '€800.00',
        direction: 'increase',
        difference: '€200.00',
        percentChange: '25%',
      },
    };
    expect(api.requests[0].body).toEqual({
      periodType: 'month',
      start: '2026-12-01',
      end: '2026-12-31',
      language: 'en',
      aggregates: {
        isInProgress: true,
        previousPeriod: { start: '2026-11-01', end: '2026-11-25' },
        income: {
          total: '€0.00',
          comparison: {
            previousTotal: '€0.00',
            direction: 'unchanged',
            difference: '€0.00',
          },
        },
        expenses,
        net: {
          total: '−€1,000.00',
          comparison: {
            previousTotal: '−€800.00',
            direction: 'decrease',
            difference: '€200.00',
            percentChange: '25%',
          },
        },
        incomeCategories: [],
        expenseCategories: [{ name: 'Other', share: '100%', ...expenses }],
        topTransactions: [
          {
            type: 'expense',
            amount: '€1,000.00',
            category: 'Other',
            date: '2026-12-03',
            note: 'Rent',
          },
        ],
      },
    });
  });

  test('gives the share of income that was kept', async () => {
    await addIncome(context, { amountMinor: 400_000 });
    await addExpense(context, { amountMinor: 100_000 });

    expect((await getSentAggregates()).savingsRate).toBe('75%');
  });

  test('lists the 10 largest of 12 transactions', async () => {
    for (let euros = 1; euros <= 12; euros += 1) {
      await addExpense(context, { amountMinor: euros * 100, note: `${euros}` });
    }

    const { topTransactions } = await getSentAggregates();

    expect(topTransactions.map(({ note }) => note).join(' ')).toBe(
      '12 11 10 9 8 7 6 5 4 3',
    );
  });

  test('truncates a note to 40 code points', async () => {
    await addExpense(context, { note: `a${'🍕'.repeat(50)}` });

    const { topTransactions } = await getSentAggregates();

    expect(topTransactions[0].note).toBe(`a${'🍕'.repeat(39)}`);
  });

  test('compares a period in progress with as many days of the previous one', async () => {
    await addExpense(context, { amountMinor: 500, date: '2026-11-25' });
    await addExpense(context, { amountMinor: 9000, date: '2026-11-26' });
    await addExpense(context, { date: '2026-12-25' });

    expect((await getSentAggregates()).expenses.comparison.previousTotal).toBe(
      '€5.00',
    );
  });

  test.each([
    ['is upcoming', { date: '2026-12-26' }],
    ['has no rate', { currency: 'KRW' }],
  ])('leaves out a transaction that %s', async (_, fields) => {
    await addExpense(context, { amountMinor: 2000 });
    await addExpense(context, { categoryId: 'expense-travel', ...fields });

    expect(await getSentAggregates()).toMatchObject({
      expenseCategories: [{ total: '€20.00' }],
      topTransactions: [{ amount: '€20.00' }],
    });
  });

  test('is not made for a period without transactions', async () => {
    expect(await generateSummary(context, DECEMBER)).toBeNull();
    expect(api.requests).toEqual([]);
  });

  test.each(['network', 'timeout', 'server'])(
    'saves nothing after a %s failure',
    async code => {
      await addExpense(context);
      api.setFailure(code);

      await expect(generateSummary(context, DECEMBER)).rejects.toMatchObject({
        code,
      });
      expect((await getPeriodInsights(context, DECEMBER)).summary).toBeNull();
    },
  );
});

describe('a stored summary', () => {
  let summary;

  beforeEach(async () => {
    await addExpense(context, { date: '2026-11-10' });
    await addExpense(context, { date: '2026-12-10' });
    summary = await generateSummary(context, DECEMBER);
  });

  test('is returned for an unchanged input, without a second request', async () => {
    expect(await generateSummary(context, DECEMBER)).toEqual(summary);
    expect(api.requests).toHaveLength(1);
  });

  test.each([{ areAmountsHidden: true }, { aiConsentAt: null }])(
    'stays current with the settings %j',
    async changes => {
      await saveSettings(context, changes);

      expect(await getPeriodInsights(context, DECEMBER)).toMatchObject({
        summary,
        isOutdated: false,
      });
    },
  );

  test('stays current in another number format', async () => {
    expect(
      await getPeriodInsights(context, {
        ...DECEMBER,
        numberFormat: '1.234,56',
      }),
    ).toMatchObject({ summary, isOutdated: false });
  });

  test('stays current on the next day when no figure has changed', async () => {
    context.services.clock.setNow('2026-12-26T12:00:00Z');
    expect(await getPeriodInsights(context, DECEMBER)).toMatchObject({
      summary,
      isOutdated: false,
    });
  });

  test('is outdated once its period changes', async () => {
    await addExpense(context, { date: '2026-12-11' });

    expect(await getPeriodInsights(context, DECEMBER)).toMatchObject({
      summary,
      isOutdated: true,
    });
  });

  test('is not reused for another language', async () => {
    await generateSummary(context, { ...DECEMBER, language: 'de' });

    expect(api.requests.map(({ body }) => body.language)).toEqual(['en', 'de']);
  });
});

test('other periods are listed once each, the latest first', async () => {
  for (const date of ['2026-10-05', '2026-11-05', '2026-10-06']) {
    await addExpense(context, { date });
    await generateSummary(context, buildQuery('month', date));
  }

  const { otherSummaries } = await getPeriodInsights(context, DECEMBER);

  expect(otherSummaries.map(({ periodStart }) => periodStart)).toEqual([
    '2026-11-01',
    '2026-10-01',
  ]);
});
