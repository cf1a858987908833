import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  privacyNote: 'Kein Konto. Auf deinem Handy gespeichert.',
  welcome: {
    title: 'Dein Vermögen, jeden Tag im Blick',
    message: 'Vermögen und Ausgaben an einem Ort.',
    start: 'Los geht’s',
    snapshots: {
      title: 'Stand festhalten',
      message: 'Was du an einem Tag besitzt und schuldest',
    },
    estimates: {
      title: 'Die Tage dazwischen sehen',
      message: 'Einnahmen und Ausgaben verbinden die Punkte',
    },
    currencies: {
      title: 'Jede Währung nutzen',
      message: 'Über 150, zum Tageskurs umgerechnet',
    },
  },
  formats: {
    title: 'Währung und Formate',
    message: 'Von deinem Handy übernommen.',
    example: 'Beispiel: Nettovermögen am {{date}}',
    numbers: 'Zahlen',
    dates: 'Datum',
  },
};
