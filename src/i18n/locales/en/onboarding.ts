export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  privacyNote: 'No account. Stored on your phone.',
  welcome: {
    title: 'Know what you’re worth, every day',
    message: 'Net worth and spending, in one place.',
    start: 'Get started',
    snapshots: {
      title: 'Take a snapshot',
      message: 'What you own and owe today',
    },
    estimates: {
      title: 'See the days between',
      message: 'Transactions join the dots',
    },
    currencies: {
      title: 'Use any currency',
      message: 'Over 150, at each day’s rate',
    },
  },
  formats: {
    title: 'Currency and formats',
    message: 'We started from your phone’s settings.',
    example: 'Example: net worth on {{date}}',
    numbers: 'Numbers',
    dates: 'Dates',
  },
};
