import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Finden wir deinen Ausgangspunkt',
    title: 'Hier beginnt dein Überblick',
    message:
      'Notiere, was du heute besitzt und schuldest. Zwischen zwei Ständen halten Einnahmen und Ausgaben die Zahl aktuell.',
    addSnapshot: 'Ersten Stand erfassen',
  },
};
