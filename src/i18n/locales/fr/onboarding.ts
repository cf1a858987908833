import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  privacyNote: 'Sans compte. Stocké sur votre téléphone.',
  welcome: {
    title: 'Votre patrimoine, jour après jour',
    message: 'Patrimoine et dépenses, réunis au même endroit.',
    start: 'Commencer',
    snapshots: {
      title: 'Faites un bilan',
      message: 'Vos avoirs et vos dettes à une date',
    },
    estimates: {
      title: 'Suivez l’entre-deux',
      message: 'Revenus et dépenses relient les points',
    },
    currencies: {
      title: 'Dans toutes les devises',
      message: 'Plus de 150, converties au taux du jour',
    },
  },
  formats: {
    title: 'Devise et formats',
    message: 'D’après les réglages de votre téléphone.',
    example: 'Exemple : patrimoine net au {{date}}',
    numbers: 'Nombres',
    dates: 'Dates',
  },
};
