/** The translation key that names all transactions of a type. */
export const TYPE_LABEL_KEYS = {
  expense: 'common.expenses',
  income: 'common.income',
} as const;
