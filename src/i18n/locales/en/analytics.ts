export const analytics = {
  charts: 'Charts',
  insights: 'Insights',
  period: {
    previous: 'Previous period',
    next: 'Next period',
    pickDate: 'Go to a date',
    type: 'Period',
    typeLabel: 'Period: {{type}}',
  },
  spending: {
    title: 'Spending by category',
    spent: 'Spent',
    less: '{{percent}} less',
    more: '{{percent}} more',
    same: 'About the same',
    comparedWith: 'vs {{period}}',
    showTransactions: 'Shows its transactions',
    noneTitle: 'No spending in this period',
    noneMessage: 'Only income was recorded.',
  },
  cashFlow: {
    title: 'Income and expenses',
    description: '{{period}}: income {{income}}, expenses {{expenses}}',
  },
  empty: {
    title: 'Nothing recorded in this period',
    message:
      'Add a transaction, or choose another period, to see where your money goes.',
  },
};
