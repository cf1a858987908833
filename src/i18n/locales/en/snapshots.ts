export const snapshots = {
  new: 'New snapshot',
  edit: 'Edit snapshot',
  saved: 'Snapshot saved',
  showChange: 'What changed',
  enterRate: 'Enter rate',
  balanceCount_one: '{{count, integer}} balance',
  balanceCount_other: '{{count, integer}} balances',
  list: {
    subtitle: 'What you own and owe',
    updatedToday: 'Last updated today',
    updated_one: 'Last updated {{count, integer}} day ago',
    updated_other: 'Last updated {{count, integer}} days ago',
    emptyTitle: 'No snapshots yet',
    emptyMessage:
      'A snapshot records your balances on one day. One a month is enough to see the trend.',
    secondSnapshotHint:
      'Your next snapshot starts from these balances, so you only type what changed.',
  },
  detail: {
    title: 'Snapshot',
    removed: 'Removed',
    excluded: 'Left out',
  },
  change: {
    title: 'What changed since {{date}}',
    parts: {
      cashFlow: 'Income minus spending',
      residual: 'Markets and everything else',
      fxEffect: 'Exchange rates',
    },
    explanations: {
      cashFlow: 'The transactions you recorded between the two snapshots.',
      residual:
        'The rest: gains and losses, interest, revaluations and anything you didn’t record.',
      fxEffect:
        'How the value of your earlier foreign balances moved with their exchange rates.',
    },
    explain: 'Explain',
    hideExplanation: 'Show less',
    firstTitle: 'Your starting point',
    firstMessage:
      'There’s no earlier snapshot to compare with. Each later one shows what changed, and why.',
    missingRates_one:
      'An exchange rate is missing, so this can’t be worked out yet.',
    missingRates_other:
      'Exchange rates are missing, so this can’t be worked out yet.',
    enterRate: 'Enter {{currency}} rate',
  },
  editor: {
    save: 'Save snapshot',
    next: 'Next',
    add: {
      asset: 'Add asset',
      liability: 'Add liability',
    },
    addLabel: {
      asset: 'Add asset',
      liability: 'Add liability',
    },
    addCategory: 'Add {{name}}',
    starterHint: {
      asset: 'Tap what you own, then type its balance.',
      liability: 'Tap what you owe, overdrafts included.',
    },
    notePlaceholder: 'Anything worth remembering',
    noLines: 'Add at least one asset or liability.',
    excluded_one: 'Totals leave out {{count, integer}} balance.',
    excluded_other: 'Totals leave out {{count, integer}} balances.',
    missingRate: 'No rate for {{currencies}}.',
    loadingRate: 'Looking up {{currencies}}.',
  },
  line: {
    title: {
      asset: 'Asset',
      liability: 'Liability',
    },
    edit: 'Edit {{name}}',
    amount: 'Amount for {{name}}',
    amountPlaceholder: 'Amount',
    showAmount: 'Show and edit the amount for {{name}}',
    currency: 'Currency for {{name}}: {{currency}}',
    label: 'Label',
    labelPlaceholder: 'Label (optional)',
    addLabel: 'Add a label',
    new: 'New',
    unchanged: 'Same as {{date}}',
    previousAmount: 'was {{amount}}',
    laterAmount: '{{amount}} on {{date}}',
    negative: {
      asset:
        'An overdrawn account is money you owe. Record it as a liability, without the minus sign.',
      liability:
        'Enter what you owe without a minus sign. A card that is in credit is an asset.',
    },
    move: {
      asset: 'Move to liabilities',
      liability: 'Move to assets',
    },
    moveHint: {
      asset: 'For an overdrawn account',
      liability: 'For a card that is in credit',
    },
    remove: 'Remove from this snapshot',
    removed: '{{name}} removed',
  },
  conflict: {
    banner: '{{date}} already has a snapshot. Open it, or choose another date.',
    open: 'Open',
    title: '{{date}} already has a snapshot',
    message:
      'A day has one snapshot. Replacing it overwrites its balances and note with the ones here.',
    openSnapshot: 'Open that snapshot',
    replace: 'Replace it',
  },
  delete: {
    action: 'Delete snapshot',
    title: 'Delete this snapshot?',
    message:
      'The balances of {{date}} will be deleted for good. Your transactions and other snapshots stay.',
    done: 'Snapshot deleted',
  },
};
