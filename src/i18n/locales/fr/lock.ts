import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Dotworth est verrouillé',
  message: 'Déverrouillez pour voir vos finances.',
  unlock: {
    unknown: 'Déverrouiller',
    faceId: 'Déverrouiller avec Face ID',
    touchId: 'Déverrouiller avec Touch ID',
    biometrics: 'Déverrouiller par biométrie',
    passcode: 'Déverrouiller avec le code',
  },
  passcodeHint: 'Le code du téléphone fonctionne aussi.',
  failure:
    'Cela n’a pas fonctionné. Réessayez, et utilisez votre code si la reconnaissance échoue.',
  prompt: {
    unlock: 'Déverrouiller Dotworth',
    enable: 'Activer le verrouillage de l’app',
    disable: 'Désactiver le verrouillage de l’app',
    usePasscode: 'Utiliser le code',
  },
  setting: {
    label: 'Verrouillage de l’app',
    notEnrolled:
      'Pour verrouiller l’app, configurez votre visage ou votre empreinte dans les réglages du téléphone.',
    passcodeOnly:
      'Le visage et l’empreinte sont indisponibles : votre code déverrouille Dotworth.',
    noScreenLock:
      'Votre téléphone n’a pas de code : Dotworth s’ouvre sans rien demander.',
    failure: 'Votre téléphone n’a pas pu confirmer votre identité. Réessayez.',
  },
  onboarding: {
    title: 'Rien que pour vos yeux',
    message:
      'Verrouillez Dotworth comme votre téléphone. Vous pourrez changer d’avis dans les réglages.',
    timeout: {
      title: 'Se verrouille tout seul',
      message: 'Au lancement et après une minute d’absence',
    },
    switcher: {
      title: 'Reste à l’abri des regards',
      message: 'Aucun chiffre dans le sélecteur d’apps',
    },
    passcode: {
      title: 'Rien de plus à retenir',
      message: 'Le code du téléphone fonctionne aussi',
    },
    enable: 'Activer le verrouillage',
    skip: 'Pas maintenant',
    continueWithout: 'Continuer sans verrouillage',
  },
};
