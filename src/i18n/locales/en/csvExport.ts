export const csvExport = {
  title: 'Export as CSV',
  description: 'Choose what to share. The file opens in any spreadsheet.',
  snapshotCount_one: '{{count, integer}} snapshot',
  snapshotCount_other: '{{count, integer}} snapshots',
  lineCount_one: '{{count, integer}} balance',
  lineCount_other: '{{count, integer}} balances',
  transactionCount_one: '{{count, integer}} transaction',
  transactionCount_other: '{{count, integer}} transactions',
  noRecords: 'Nothing recorded yet',
  privacyNote:
    'The file is not encrypted, so anyone who has it can read your amounts and notes.',
  progress: 'Preparing the file…',
  failure: 'The file could not be shared. Check your free storage.',
  empty: {
    title: 'Nothing to export yet',
    message:
      'Once you have a snapshot or a transaction, you can share it from here.',
  },
};
