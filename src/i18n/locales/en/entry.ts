export const entry = {
  editTitle: 'Edit entry',
  type: 'Type',
  types: {
    expense: 'Expense',
    income: 'Income',
  },
  amount: 'Amount',
  currencyLabel: 'Currency: {{currency}}',
  save: {
    expense: 'Save expense',
    income: 'Save income',
    changes: 'Save changes',
  },
  saved: {
    expense: 'Expense saved',
    income: 'Income saved',
    changes: 'Changes saved',
  },
  conversion: {
    loading: 'Getting the exchange rate…',
    missing: 'Left out of totals until its rate arrives',
    tooLarge: 'Too large to convert, so left out of totals',
    hint: 'Shows the exchange rate, or lets you enter one',
  },
  category: {
    more: 'More',
    moreLabel: 'More categories',
    archived: 'Archived',
    missing: 'Choose a category.',
  },
  notePlaceholder: 'Optional',
  repeat: 'Repeat',
  recurrences: {
    none: 'Never',
    weekly: 'Weekly',
    monthly: 'Monthly',
    yearly: 'Yearly',
  },
  nextDates: 'Next on {{firstDate}}, then {{secondDate}}',
  end: {
    label: 'Ends',
    never: 'No end date',
    onDate: 'On a date',
    pickerTitle: 'End date',
    beforeDate: 'Choose an end date on or after {{date}}.',
  },
  notices: {
    upcoming: 'This entry is upcoming. It counts in your totals from {{date}}.',
    dueOccurrences_one:
      'Saving also adds {{count, integer}} repeat that is already due.',
    dueOccurrences_other:
      'Saving also adds {{count, integer}} repeats that are already due.',
    transfer:
      'Moving money between your balances or paying off a card isn’t income or expense.',
    snapshot:
      'This day’s snapshot already includes this entry, so your net worth won’t move.',
    snapshotShort: 'Already included in this day’s snapshot',
  },
  series: {
    ended: 'Ended',
    editTitle: 'Change a repeating entry',
    editMessages: {
      details: 'Earlier entries stay as they are either way.',
      movedPastEnd:
        'The new date is after the series ends, so only this entry changes.',
      recurrenceChanged:
        'Later entries in this series are replaced to follow the new schedule. Earlier ones stay.',
      recurrenceRemoved:
        'The series ends with this entry, and any later entries are deleted. To keep them, use Stop repeating instead.',
      shortened:
        'Any entries in this series after the new end date are deleted.',
      extended:
        'The series continues, and any entries that are already due are added.',
    },
    scopes: {
      single: 'Only this one',
      future: 'This and future',
    },
    stop: 'Stop repeating',
    stopTitle: 'Stop repeating?',
    stopMessage: 'No more entries will be added. Those already recorded stay.',
    stopped: 'Series stopped',
  },
  deletion: {
    label: 'Delete entry',
    title: 'Delete a repeating entry',
    message:
      'Delete only this one and the series carries on. Deleting the whole series removes its past entries too.',
    wholeSeries: 'The whole series',
    deleted_one: 'Entry deleted',
    deleted_other: '{{count, integer}} entries deleted',
  },
};
