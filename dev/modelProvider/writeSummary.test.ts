import { writeSummary } from './writeSummary';

function summarizeMonth(aggregates, language = 'en') {
  return writeSummary({
    periodType: 'month',
    start: '2026-12-01',
    end: '2026-12-31',
    language,
    aggregates: {
      isInProgress: false,
      income: { total: '€4,000.00' },
      expenses: { total: '€1,512.00' },
      net: { total: '€2,488.00' },
      incomeCategories: [],
      expenseCategories: [],
      topTransactions: [],
      ...aggregates,
    },
  });
}

function createIncrease(previousTotal, difference) {
  return { direction: 'increase', previousTotal, difference };
}

test('words the figures in two paragraphs', () => {
  const text = summarizeMonth({
    expenses: {
      total: '€1,512.00',
      comparison: createIncrease('€1,310.00', '€202.00'),
    },
    expenseCategories: [
      {
        name: 'Housing',
        total: '€1,140.00',
        comparison: createIncrease('€1,100.00', '€40.00'),
      },
      {
        name: 'Eating out',
        total: '€372.00',
        comparison: createIncrease('€210.00', '€162.00'),
      },
    ],
    topTransactions: [
      { type: 'income', amount: '€4,000.00', category: 'Salary', note: '' },
      {
        type: 'expense',
        amount: '€1,140.00',
        category: 'Housing',
        note: 'Rent',
      },
    ],
  });

  expect(text.split('\n\n')).toEqual([
    'You earned €4,000.00 and spent €1,512.00, which leaves €2,488.00. Most went to Housing (€1,140.00) and Eating out (€372.00).',
    'Spending was €202.00 higher than in the previous period. Eating out stands out: €372.00, up from €210.00. Your largest expense was €1,140.00 (Rent).',
  ]);
});

test('describes a negative net as overspending', () => {
  expect(summarizeMonth({ net: { total: '−€120.00' } })).toContain(
    'you spent €120.00 more than came in',
  );
});

test('says when the previous period has no figures', () => {
  expect(summarizeMonth({})).toContain('nothing to compare with');
});

test('writes in the requested language', () => {
  expect(summarizeMonth({}, 'de')).toContain('Du hast €4,000.00 eingenommen');
});
