export const dashboard = {
  empty: {
    heading: 'Let’s find your starting point',
    title: 'Your net worth starts here',
    message:
      'Note what you own and what you owe today. Between snapshots, your income and spending keep the number up to date.',
    addSnapshot: 'Add your first snapshot',
  },
  noSnapshot: {
    heading: 'One snapshot away from your net worth',
    message:
      'Note what you own and owe. Your transactions keep the number up to date from there.',
  },
  header: {
    hideAmounts: 'Hide amounts',
    showAmounts: 'Show amounts',
  },
  netWorth: {
    snapshot: 'Net worth · actual',
    estimate: 'Net worth · estimated',
    hint: 'Shows how it adds up',
    since: 'since {{date}}',
    firstSnapshot: 'Your first snapshot',
  },
  sum: {
    title: 'How it adds up',
    snapshot: 'Last snapshot',
    estimateTotal: 'Estimated today',
    estimateNote:
      'Markets and exchange rates don’t move the estimate. Your next snapshot brings them in.',
    snapshotNote:
      'A snapshot is your balance at the end of its day. Transactions move the number again from tomorrow.',
  },
  updateBalances: 'Update balances',
  overdue: {
    title: 'Time for a new snapshot',
    message:
      'Your last one is {{dayCount, integer}} days old. A fresh one puts the estimate back on track.',
  },
  chart: {
    title: 'Trajectory',
    snapshot: 'Snapshot',
    estimate: 'Estimated',
    lookUp: 'Look up a day',
    range: 'Chart range',
    singlePoint: 'Your first dot. The line grows from here.',
  },
  ranges: {
    month: {
      label: '1M',
      name: 'past month',
    },
    half: {
      label: '6M',
      name: 'past 6 months',
    },
    year: {
      label: '1Y',
      name: 'past year',
    },
    all: {
      label: 'All',
      name: 'all time',
    },
  },
  allocation: {
    title: 'What you own and owe',
    assets: 'Assets on {{date}}',
    liabilities: 'Liabilities on {{date}}',
  },
  insights: {
    title: '{{month}} in a few words',
    message: 'See what changed and why',
  },
  recent: {
    title: 'Recent',
    viewAll: 'View all',
    emptyMessage: 'Income and spending move your estimate',
  },
};
