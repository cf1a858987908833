export const rates = {
  title: 'Exchange rate',
  noRate: 'No rate yet',
  datedRate: '{{rate}} (from {{date}})',
  status: {
    final: 'The published reference rate for this day.',
    provisional:
      'The latest published rate. It updates if a newer one arrives for this day.',
    pending: 'An earlier rate, used until this day’s arrives.',
    missing:
      'Amounts in this currency are left out of totals until there is a rate.',
    manual: 'The rate that you entered.',
  },
  ownRate: 'Your own rate',
  ownRateHint:
    'It replaces the published rate for every {{currency}} amount on this day.',
  invalid: 'Enter a number above zero, without thousands separators.',
  save: 'Use this rate',
  remove: 'Remove my rate',
  excluded_one:
    '{{count, integer}} entry in {{currencies}} is left out of totals until its exchange rate arrives.',
  excluded_other:
    '{{count, integer}} entries in {{currencies}} are left out of totals until their exchange rates arrive.',
  tooLarge_one:
    '{{count, integer}} entry is too large to convert exactly and is left out of totals.',
  tooLarge_other:
    '{{count, integer}} entries are too large to convert exactly and are left out of totals.',
  stillMissing: {
    title: 'Still no rate for {{currency}}',
    unreachable:
      'Rates can’t be fetched right now. Dotworth tries again when you’re back online, or you can enter the rate yourself.',
    unpublished:
      'No rate is published for that day. Enter one yourself, and the amount counts again.',
    enter: 'Enter a rate',
    later: 'Later',
  },
};
