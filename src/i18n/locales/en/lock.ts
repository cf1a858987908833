export const lock = {
  title: 'Dotworth is locked',
  message: 'Unlock to see your money.',
  unlock: {
    unknown: 'Unlock',
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    biometrics: 'Unlock with biometrics',
    passcode: 'Unlock with passcode',
  },
  passcodeHint: 'Your phone’s passcode works too.',
  failure:
    'That didn’t work. Try again, and use your passcode if you aren’t recognized.',
  prompt: {
    unlock: 'Unlock Dotworth',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
    usePasscode: 'Use passcode',
  },
  setting: {
    label: 'App lock',
    notEnrolled:
      'To use the lock, set up face or fingerprint unlock in your phone’s settings.',
    passcodeOnly:
      'Face and fingerprint aren’t available, so your passcode unlocks Dotworth.',
    noScreenLock:
      'Your phone has no screen lock, so Dotworth opens without asking.',
    failure: 'Your phone couldn’t confirm it’s you. Try again.',
  },
  onboarding: {
    title: 'For your eyes only',
    message:
      'Lock Dotworth the way you lock your phone. You can change this in Settings.',
    timeout: {
      title: 'Locks by itself',
      message: 'On launch, and after a minute away',
    },
    switcher: {
      title: 'Stays out of sight',
      message: 'No numbers in the app switcher',
    },
    passcode: {
      title: 'Nothing new to remember',
      message: 'Your phone’s passcode works too',
    },
    enable: 'Turn on app lock',
    skip: 'Not now',
    continueWithout: 'Continue without the lock',
  },
};
