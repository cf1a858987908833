export const settings = {
  title: 'Settings',
  groups: {
    display: 'Display',
    privacy: 'Privacy',
    data: 'Your data',
  },
  numberFormat: 'Number format',
  dateFormat: 'Date format',
  dateFormats: {
    DMY: 'Day, month, year',
    MDY: 'Month, day, year',
    YMD: 'Year, month, day',
  },
  currencyChange: {
    title: 'Show totals in {{currency}}?',
    confirm: 'Switch to {{currency}}',
    progress: 'Converting your entries…',
    noEntries:
      'You have nothing to convert yet, and can switch again at any time.',
    entries_one:
      '{{count, integer}} entry will be converted at its own day’s rate. Its original amount stays as it is, so you can switch back.',
    entries_other:
      '{{count, integer}} entries will be converted, each at its own day’s rate. Original amounts stay as they are, so you can switch back.',
    unreachable: 'Rates can’t be fetched right now.',
    pending_one:
      '{{count, integer}} entry would use an earlier rate until its own arrives.',
    pending_other:
      '{{count, integer}} entries would use an earlier rate until their own arrives.',
    missing_one:
      '{{count, integer}} entry would be left out of totals until it has a rate.',
    missing_other:
      '{{count, integer}} entries would be left out of totals until they have a rate.',
    tooLarge_one:
      '{{count, integer}} entry is too large to convert exactly and would be left out.',
    tooLarge_other:
      '{{count, integer}} entries are too large to convert exactly and would be left out.',
  },
  about: {
    title: 'About Dotworth',
    version: 'Version {{version}}',
    privacy: 'What leaves your phone',
    records: {
      title: 'Your records stay here',
      message:
        'There is no account. If your phone’s own backup is on, it includes your records. Exports go only where you send them.',
    },
    rateRequests: {
      title: 'Exchange rates',
      message:
        'With a second currency, Dotworth asks its server for rates. It sends currencies, dates and the app version, never amounts.',
    },
    ai: {
      title: 'AI, only when you ask',
      message:
        'With your consent, the text or recording and your category names, or a period’s totals and ten largest entries, go through our server to an AI provider. Our server keeps none of it.',
    },
    tracking: {
      title: 'No ads, no tracking',
      message:
        'Dotworth has no advertising or analytics, and your data is never sold.',
    },
    credits: 'Credits',
    rateSources: {
      title: 'Rate data',
      message:
        'Euro reference rates from the European Central Bank, which offers them free of charge, and Fawaz Ahmed’s currency-api (CC0). Dotworth computes the cross rates.',
    },
    design: {
      title: 'Type and icons',
      message:
        'Commissioner by Kostas Bartsokas (SIL Open Font License), and Lucide icons (ISC License).',
    },
    translations: {
      title: 'Translations',
      message: 'The German, Spanish and French texts are model-made.',
    },
  },
};
