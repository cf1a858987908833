export const insights = {
  generate: 'Generate',
  regenerate: 'Generate again',
  writing: 'Writing…',
  ready: 'Your summary is ready.',
  noSummary: 'No summary yet',
  prompt:
    'Get a short read on where your money went, what stood out and how it compares with the period before.',
  byline: 'Written by AI · {{date}}',
  savingsRate: 'Kept',
  unchanged: 'Nothing has changed, so this summary is up to date.',
  outdated: {
    figures: 'This period has changed since the summary was written.',
    language:
      'Written in another language. Generate it again to read it in English.',
  },
  hidden: {
    message: 'The summary is hidden with your amounts.',
    action: 'Show',
  },
  earlier: 'Earlier',
  showMore: 'Show more',
  empty: {
    title: 'Nothing recorded in this period',
    message:
      'A summary needs at least one transaction. Add one, or pick another period.',
  },
  excluded: {
    title: 'No totals to summarize yet',
    message:
      'None of this period’s transactions could be converted to your currency.',
  },
  offer: {
    title: 'Your money, in plain words',
    message:
      'AI sums up any period from a day to a year: your top categories, anything unusual, how it compares and how much you kept.',
  },
};
