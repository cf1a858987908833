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
    spent: 'Spent',
    showTransactions: 'Shows its transactions',
    less: '{{percent}} less than {{period}}',
    more: '{{percent}} more than {{period}}',
    same: 'About the same as {{period}}',
    none: 'Only income was recorded in this period.',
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
