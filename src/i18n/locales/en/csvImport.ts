export const csvImport = {
  introduction: {
    title: 'Import from CSV',
    heading: 'Bring your history',
    message:
      'The file is read on this phone, and nothing is saved until you confirm.',
    formats: 'Files that work',
    refusal: 'This file can’t be imported',
  },
  formats: {
    spreadsheet: {
      name: 'Your sheet',
      description:
        'One row per date and one column per account. You choose each column’s category and currency next.',
    },
    snapshots: {
      name: 'Snapshots',
      description:
        'One row per balance, as Dotworth exports them. The columns “label” and “note” are optional.',
    },
    transactions: {
      name: 'Transactions',
      description:
        'One row per transaction, as Dotworth exports them. The column “note” is optional. Imported rows don’t repeat.',
    },
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  progress: {
    reading: 'Reading the file…',
    saving: 'Saving…',
  },
  line: 'Line {{lineNumber}}',
  lineLabel: 'Line',
  kinds: {
    asset: 'Asset',
    liability: 'Liability',
    income: 'Income',
    expense: 'Expense',
  },
  fileProblems: {
    duplicateColumn:
      'Two columns have the same name: {{names}}. Rename or remove one of them.',
    empty: 'The file is empty.',
    missingColumns:
      'A list of transactions or balances also needs these columns: {{names}}.',
    noHeader:
      'No table was found. It needs a row of column names, and below it a column of dates, as in the examples. Save it as “CSV UTF-8”.',
    noRows: 'The file has column names but no amounts below them.',
    notUtf8:
      'The file isn’t UTF-8 text. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    secondHeader:
      'Line {{lineNumber}} starts a second table with other columns. Save each table as its own file.',
    tooLarge:
      'The file is over {{megabytes}} MB. Split it by year and import the parts one by one.',
    unmatchedQuote:
      'Line {{lineNumber}} has a quotation mark that doesn’t close its cell, so the rows after it can’t be told apart. Remove it and try again.',
    workbook:
      'This is a workbook, not a CSV file. Open it in your spreadsheet app and save the sheet as “CSV UTF-8”.',
  },
  rowProblems: {
    categoryTooLong:
      'The category “{{value}}” is longer than {{nameLength}} characters.',
    currencyMismatch:
      '“{{value}}” should be in {{currency}}, but shows another currency.',
    duplicateDate: 'An earlier row already has the date “{{value}}”.',
    emptyAmount: 'The amount is missing.',
    emptyCategory: 'The category is missing.',
    emptyCurrency: 'The currency is missing.',
    emptyDate: 'The date is missing.',
    extraCells:
      'More cells than column names. Put quotation marks around text or numbers that contain the separator.',
    futureDate: '“{{value}}” is in the future, which a snapshot can’t be.',
    invalidAmount: '“{{value}}” isn’t an amount. Write a plain number.',
    invalidCurrency:
      '“{{value}}” isn’t a supported currency code, such as EUR.',
    invalidDate: '“{{value}}” isn’t a calendar date.',
    invalidKind: 'The kind must be “asset” or “liability”, not “{{value}}”.',
    invalidType: 'The type must be “income” or “expense”, not “{{value}}”.',
    tooManyDecimals: '“{{value}}” has more decimals than {{currency}} has.',
    tooManyDigits: '“{{value}}” has more than {{digitCount}} digits.',
    zeroAmount: 'A transaction can’t be zero.',
  },
  columns: {
    title: 'Match the columns',
    message: 'Check these suggestions. Tap a column to change or skip it.',
    allSkipped:
      'Every column is skipped. Tap one and make it an asset or a liability to continue.',
    skipped: 'Skipped',
    calculated: 'Looks calculated',
    unnamed: 'Column {{number}}',
    roleLabel: 'What the column holds',
    roles: {
      asset: 'Asset',
      liability: 'Liability',
      skip: 'Skip',
    },
    skipNote:
      'This column is left out. Skip totals, so that no balance counts twice.',
  },
  questions: {
    title: 'About this file',
    message:
      'Some cells can be read in more than one way. Each answer applies to the whole file.',
    remaining_one: '{{count, integer}} question to answer',
    remaining_other: '{{count, integer}} questions to answer',
  },
  prompts: {
    dateOrder: 'Which date is “{{value}}”?',
    monthDay: 'Which day does “{{value}}” stand for?',
    decimalSeparator: 'How much is “{{value}}”?',
    blankBalance: 'What does a blank under “{{value}}” mean?',
  },
  answers: {
    DMY: 'Day first',
    MDY: 'Month first',
    YMD: 'Year first',
    first: 'First day of the month',
    last: 'Last day of the month',
    point: 'Numbers like 1,234.56',
    comma: 'Numbers like 1.234,56',
    integer: '{{value}}, a whole number',
    fraction: '{{value}}, with three decimals',
    unchanged: 'Blank means unchanged',
    unchangedNote: 'The previous balance carries over',
    zero: 'Blank means zero',
    zeroNote: 'The account was empty or closed',
  },
  debitSign: {
    snapshots: {
      prompt: 'Is “{{value}}” money that you owe?',
      negative: 'Debts are negative',
      negativeNote: 'Yes, and a positive one is in credit',
      positive: 'Debts are positive',
      positiveNote: 'No, a negative one is in credit',
      either: 'Debts have either sign',
      eitherNote: 'Yes, and so are the positive ones',
    },
    transactions: {
      prompt: 'Is “{{value}}” money that you spent?',
      negative: 'Expenses are negative',
      negativeNote: 'Yes, and a positive one is a refund',
      positive: 'Expenses are positive',
      positiveNote: 'No, a negative one is a refund',
      either: 'Expenses have either sign',
      eitherNote: 'Yes, and so are the positive ones',
    },
  },
  preview: {
    title: 'Preview',
    nothingNew: 'Nothing to add',
    nothingNewNote: 'Your records stay as they are.',
    duplicates: {
      snapshots_one:
        '{{count, integer}} snapshot is already there and is skipped.',
      snapshots_other:
        '{{count, integer}} snapshots are already there and are skipped.',
      transactions_one:
        '{{count, integer}} transaction is already there and is skipped.',
      transactions_other:
        '{{count, integer}} transactions are already there and are skipped.',
    },
    conflicts_one:
      '{{count, integer}} date already has a snapshot with other balances. Yours is kept, and the file’s is skipped.',
    conflicts_other:
      '{{count, integer}} dates already have a snapshot with other balances. Yours are kept, and the file’s are skipped.',
    incomplete_one:
      '{{count, integer}} snapshot has a bad row and is left out whole, since its net worth would be wrong.',
    incomplete_other:
      '{{count, integer}} snapshots have a bad row and are left out whole, since their net worth would be wrong.',
    problems_one: '{{count, integer}} row can’t be imported',
    problems_other: '{{count, integer}} rows can’t be imported',
    problemsNote: 'Fix the file and import it again. Nothing is added twice.',
    reversed_one: '{{count, integer}} amount has the opposite sign',
    reversed_other: '{{count, integer}} amounts have the opposite sign',
    reversedNote: {
      snapshots:
        'An overdrawn account is added as a liability, and a debt in credit as an asset.',
      transactions:
        'A refund is added as income, and income paid back as an expense.',
    },
    writtenAs: 'Line {{lineNumber}}: {{value}}',
    newCategories_one: '{{count, integer}} new category',
    newCategories_other: '{{count, integer}} new categories',
    entries: {
      snapshots_one: '{{count, integer}} balance to add',
      snapshots_other: '{{count, integer}} balances to add',
      transactions_one: '{{count, integer}} transaction to add',
      transactions_other: '{{count, integer}} transactions to add',
    },
    showAll: 'Show all',
    answers: 'How the file is read',
    change: 'Change',
    ignoredColumns: 'Columns not imported: {{names}}',
    confirm: {
      snapshots_one: 'Import {{count, integer}} snapshot',
      snapshots_other: 'Import {{count, integer}} snapshots',
      transactions_one: 'Import {{count, integer}} transaction',
      transactions_other: 'Import {{count, integer}} transactions',
    },
  },
  result: {
    title: 'Import complete',
    heading: {
      snapshots_one: '{{count, integer}} snapshot imported',
      snapshots_other: '{{count, integer}} snapshots imported',
      transactions_one: '{{count, integer}} transaction imported',
      transactions_other: '{{count, integer}} transactions imported',
    },
    problems_one:
      '{{count, integer}} bad row was left out. Fix it and import the file again to add the rest.',
    problems_other:
      '{{count, integer}} bad rows were left out. Fix them and import the file again to add the rest.',
    view: {
      snapshots: 'View snapshots',
      transactions: 'View transactions',
    },
    importAnother: 'Import another file',
  },
};
