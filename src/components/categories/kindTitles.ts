export const KIND_TITLE_KEYS = {
  asset: 'common.assets',
  liability: 'common.liabilities',
  income: 'common.income',
  expense: 'common.expenses',
} as const;
