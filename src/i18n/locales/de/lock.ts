import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Dotworth ist gesperrt',
  message: 'Entsperre, um dein Geld zu sehen.',
  unlock: {
    unknown: 'Entsperren',
    faceId: 'Mit Face ID entsperren',
    touchId: 'Mit Touch ID entsperren',
    biometrics: 'Mit Biometrie entsperren',
    passcode: 'Mit Code entsperren',
  },
  passcodeHint: 'Der Code deines Handys geht auch.',
  failure:
    'Das hat nicht geklappt. Versuch es noch einmal und nutze deinen Code, falls du nicht erkannt wirst.',
  prompt: {
    unlock: 'Dotworth entsperren',
    enable: 'App-Sperre einschalten',
    disable: 'App-Sperre ausschalten',
    usePasscode: 'Code verwenden',
  },
  setting: {
    label: 'App-Sperre',
    notEnrolled:
      'Richte für die Sperre in den Einstellungen deines Handys Gesicht oder Fingerabdruck ein.',
    passcodeOnly:
      'Gesicht und Fingerabdruck sind nicht verfügbar, daher entsperrt dein Code die App.',
    noScreenLock:
      'Dein Handy hat keine Displaysperre, daher öffnet sich Dotworth ohne Nachfrage.',
    failure: 'Dein Handy konnte dich nicht bestätigen. Versuch es noch einmal.',
  },
  onboarding: {
    title: 'Nur für deine Augen',
    message:
      'Sperre Dotworth so wie dein Handy. Du kannst das in den Einstellungen ändern.',
    timeout: {
      title: 'Sperrt sich von selbst',
      message: 'Nach einer Minute Abwesenheit',
    },
    switcher: {
      title: 'Bleibt verborgen',
      message: 'Auch in der App-Übersicht',
    },
    passcode: {
      title: 'Nichts Neues zu merken',
      message: 'Der Code deines Handys geht auch',
    },
    enable: 'App-Sperre einschalten',
    skip: 'Jetzt nicht',
    continueWithout: 'Ohne Sperre fortfahren',
  },
};
