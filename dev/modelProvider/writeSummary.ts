import { isLanguage } from '../../src/domain/language';
import type { components } from '../../src/services/api/generated';
import { SUMMARY_TEMPLATES, type SummaryTemplateKey } from './summaryTemplates';

type Schemas = components['schemas'];
type Sentence = [SummaryTemplateKey, Record<string, string>];

const TOP_CATEGORY_COUNT = 3;
const MINUS_SIGN_PATTERN = /[-−]/;

function describeBalance(
  aggregates: Schemas['SummaryAggregates'],
  language: string,
): Sentence[] {
  const { income, expenses, net, expenseCategories } = aggregates;
  const sentences: Sentence[] = [
    [
      MINUS_SIGN_PATTERN.test(net.total) ? 'deficit' : 'surplus',
      {
        income: income.total,
        expenses: expenses.total,
        net: net.total.replace(/[-−+]/, ''),
      },
    ],
  ];
  const topCategories = expenseCategories
    .slice(0, TOP_CATEGORY_COUNT)
    .map(({ name, total }) => `${name} (${total})`);
  if (topCategories.length > 0) {
    const categories = new Intl.ListFormat(language).format(topCategories);
    sentences.push(['topCategories', { categories }]);
  }
  return sentences;
}

/** All amounts have one currency and format, so their digits alone order them. */
function getIncreaseMinor({ comparison }: Schemas['CategoryTotal']): number {
  return comparison?.direction === 'increase'
    ? Number(comparison.difference.replace(/\D/g, ''))
    : 0;
}

function describeChanges(aggregates: Schemas['SummaryAggregates']): Sentence[] {
  const { comparison } = aggregates.expenses;
  const sentences: Sentence[] = [
    comparison
      ? [comparison.direction, { difference: comparison.difference }]
      : ['noComparison', {}],
  ];
  const category = aggregates.expenseCategories
    .toSorted(
      (first, second) => getIncreaseMinor(second) - getIncreaseMinor(first),
    )
    .at(0);
  if (category?.comparison?.direction === 'increase') {
    const { name, total } = category;
    const { previousTotal } = category.comparison;
    sentences.push(['categoryIncrease', { name, total, previousTotal }]);
  }
  const expense = aggregates.topTransactions.find(
    ({ type }) => type === 'expense',
  );
  if (expense) {
    const description = expense.note || expense.category;
    sentences.push(['largestExpense', { amount: expense.amount, description }]);
  }
  return sentences;
}

/** Fills sentence templates with the request's figures, in two paragraphs. */
export function writeSummary(request: Schemas['SummaryRequest']): string {
  const language = isLanguage(request.language) ? request.language : 'en';

  function formatSentence([key, values]: Sentence): string {
    return SUMMARY_TEMPLATES[language][key].replace(
      /{{(\w+)}}/g,
      (_, name: string) => values[name],
    );
  }

  return [
    describeBalance(request.aggregates, language),
    describeChanges(request.aggregates),
  ]
    .map(sentences => sentences.map(formatSentence).join(' '))
    .join('\n\n');
}
