export const dashboard = {
  empty: {
    heading: 'Let’s find your starting point',
    title: 'Your net worth starts here',
    message:
      'Note what you own and what you owe today. Between snapshots, your income and spending keep the number up to date.',
    addSnapshot: 'Add your first snapshot',
  },
};
