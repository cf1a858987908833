export const system = {
  records: {
    title: 'Your records are safe',
    message: 'Everything you saved is still on this phone.',
  },
  installedVersion: 'Installed version',
  incompatible: {
    newerSchema: {
      title: 'Your data needs a newer Dotworth',
      message:
        'It was saved by a later version than this one. Update to pick up where you left off.',
    },
    unsupportedClient: {
      title: 'Time to update',
      message:
        'This version of Dotworth is no longer supported. Update to add or change records again.',
    },
    update: 'Update Dotworth',
    storeFailure:
      'The store didn’t open. Search for Dotworth in your phone’s app store.',
    recheck: 'Check again',
    stillUnsupported: 'This version still needs the update.',
  },
  database: {
    title: 'Your records didn’t open',
    message:
      'Dotworth couldn’t read what it stored on this phone. Nothing was deleted or replaced.',
    storage: {
      title: 'Free up some storage',
      message: 'A full phone can keep records from opening.',
    },
    restart: {
      title: 'Restart your phone',
      message: 'Then open Dotworth again.',
    },
    reinstall: {
      title: 'Reinstall only with a backup',
      message: 'Deleting the app deletes your records too.',
    },
    retryFailure: 'Your records still don’t open.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Dotworth couldn’t show that screen. You’ll need to re-enter anything you hadn’t saved.',
    restart: 'Back to Home',
  },
};
