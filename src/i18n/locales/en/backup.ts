export const backup = {
  title: 'Back up and restore',
  lastBackup: 'Last backup: {{date}}',
  noBackup: 'No backup yet',
  message:
    'Your records live on this phone. Keep a copy elsewhere, ready for your next one.',
  empty: {
    title: 'Moving from another phone?',
    message:
      'There is nothing to back up here yet. Restore a backup to carry on where you left off.',
  },
  backUp: 'Back up now',
  restore: 'Restore from a file',
  shared: 'Backup created',
  contents: {
    title: 'What a backup holds',
    settings:
      'Your currency, formats and language come along too. Your subscription, app lock and AI permission do not.',
    privacy: 'The file is not encrypted. Keep it where only you can open it.',
  },
  tables: {
    snapshots: 'Snapshots',
    transactions: 'Transactions',
    series: 'Recurring',
    categories: 'Your categories',
    rates: 'Exchange rates',
    summaries: 'Summaries',
  },
  progress: {
    backingUp: 'Preparing your backup…',
    checking: 'Checking the file…',
    restoring: 'Restoring your records…',
  },
  failures: {
    backingUp: 'No backup was made',
    checking: 'The file didn’t open',
    restoring: 'Nothing was restored',
  },
  preview: {
    title: 'Restore this backup?',
    date: 'Backup of {{date}}',
    current: 'Now',
    backup: 'Backup',
    comparison:
      '{{name}}: {{currentCount, integer}} now, {{backupCount, integer}} in the backup',
    warning:
      'The backup replaces all your records on this phone. This can’t be undone.',
    newerEntries_one:
      'You would lose {{count, integer}} entry that you added after it was made.',
    newerEntries_other:
      'You would lose {{count, integer}} entries that you added after it was made.',
    replace: 'Replace my records',
    restore: 'Restore',
  },
  restored: {
    title: 'Your records are back',
    message: 'The whole backup is now on this phone.',
    occurrences_one:
      '{{count, integer}} recurring entry fell due since then and was added.',
    occurrences_other:
      '{{count, integer}} recurring entries fell due since then and were added.',
    settingsFailure:
      'Only its formats and language could not be saved. You can set them in Settings.',
  },
  problems: {
    unchanged: 'Your records are unchanged.',
    chooseAnother: 'Choose another file',
    notBackup: {
      title: 'This isn’t a backup',
      message:
        'Look for a file whose name starts with “dotworth-backup”. To bring in a spreadsheet, use the import in Settings.',
    },
    notUtf8: {
      title: 'This file can’t be read',
      message:
        'It isn’t UTF-8 text, so it is either not a backup or was saved again by another app. Use the original file.',
    },
    newerVersion: {
      title: 'Update Dotworth first',
      message:
        'This backup was made by a newer version of Dotworth. Update the app, then restore it.',
    },
    incomplete: {
      title: 'This backup is incomplete',
      message:
        'Part of the file is missing. Download or copy it again, or choose an earlier backup.',
    },
    damaged: {
      title: 'This backup is damaged',
      invalidLine:
        'Line {{lineNumber, integer}} of the file isn’t what Dotworth wrote there.',
      duplicateRecord:
        'Line {{lineNumber, integer}} of the file repeats an earlier record.',
      missingReference:
        'Line {{lineNumber, integer}} belongs to a category, snapshot or series that isn’t in the file.',
      wrongCategoryKind:
        'Line {{lineNumber, integer}} of the file has a category of the wrong kind.',
      wrongConversion:
        'The amounts on line {{lineNumber, integer}} of the file don’t match each other.',
    },
  },
};
