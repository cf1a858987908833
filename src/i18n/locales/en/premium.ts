export const premium = {
  name: 'Dotworth Premium',
  plan: 'Plan',
  renewalDate: 'Renews on',
  plans: {
    monthly: 'Monthly',
    yearly: 'Yearly',
  },
  paywall: {
    headline: 'Say it once.\nIt’s logged.',
    text: {
      title: 'Type it your way',
      message: 'Several entries in one sentence',
    },
    voice: {
      title: 'Or just speak',
      message: 'Hold the button, talk, check, save',
    },
    summaries: {
      title: 'Summaries in your language',
      message: 'From a single day to a whole year',
    },
    discount: 'Save {{percent}}',
    billing: {
      monthly: 'Billed every month',
      yearly: '{{price}} a month',
    },
    subscribe: {
      monthly: 'Subscribe for {{price}} a month',
      yearly: 'Subscribe for {{price}} a year',
    },
    loading: 'Loading prices…',
    restore: 'Restore purchase',
    terms: 'Renews until you cancel. No ads, and your data is never sold.',
    notices: {
      cancelled: 'Purchase cancelled. You weren’t charged.',
      pending:
        'Your purchase is waiting for approval. Premium unlocks once the store confirms it.',
      unavailable:
        'The store isn’t available right now. Check your connection and try again.',
      nothingToRestore:
        'This store account has no active subscription to restore.',
    },
  },
  success: {
    title: 'You’re on Premium',
    message: 'Smart entry, voice and summaries are ready.',
  },
  card: {
    title: 'Premium · {{plan}}',
    renewal: 'Renews on {{date}}',
    features: 'Smart entry, voice and summaries',
    retryHint: 'Go online, then tap to check again',
  },
  manage: {
    action: 'Manage subscription',
    message:
      'Change or cancel your plan in the store. Your records and summaries stay on this phone either way.',
    failure: 'The store didn’t open. Open its app and go to Subscriptions.',
  },
  unverified: {
    title: 'Can’t verify subscription',
    message:
      'Dotworth hasn’t reached the store for over {{dayCount}} days. Go online and try again to keep using Premium.',
    failure: 'The store still can’t be reached. Check your connection.',
  },
  consent: {
    title: 'Allow AI processing?',
    message:
      'When you use one of these features, the data listed goes to our AI provider. Dotworth’s server passes it on and keeps none of it.',
    text: {
      title: 'Smart entry',
      message:
        'Your text, your income and expense categories, your currency and today’s date.',
    },
    voice: {
      title: 'Voice',
      message: 'Your recording, to be turned into text.',
    },
    summaries: {
      title: 'Summaries',
      message:
        'Your language, category totals for the period and the one before, and its {{transactionCount}} largest transactions: amount, date, category and the note’s first {{characterCount}} characters.',
    },
    footnote:
      'Snapshots and net worth are never sent. You can turn this off in Settings.',
    accept: 'Allow',
    decline: 'Not now',
    setting: 'Allow AI processing',
    revoked: 'AI processing is off. Your summaries are kept.',
  },
  unlock: 'Unlock with Premium',
};
