import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  charts: 'Diagramme',
  insights: 'Einblicke',
  period: {
    previous: 'Vorheriger Zeitraum',
    next: 'Nächster Zeitraum',
    pickDate: 'Zu einem Datum springen',
    type: 'Zeitraum',
    typeLabel: 'Zeitraum: {{type}}',
  },
  spending: {
    title: 'Ausgaben nach Kategorie',
    spent: 'Ausgegeben',
    less: '{{percent}} weniger',
    more: '{{percent}} mehr',
    same: 'Etwa gleich viel',
    comparedWith: 'ggü. {{period}}',
    showTransactions: 'Zeigt die Buchungen',
    noneTitle: 'Keine Ausgaben in diesem Zeitraum',
    noneMessage: 'Es wurden nur Einnahmen erfasst.',
  },
  cashFlow: {
    title: 'Einnahmen und Ausgaben',
    description: '{{period}}: Einnahmen {{income}}, Ausgaben {{expenses}}',
  },
  empty: {
    title: 'In diesem Zeitraum nichts erfasst',
    message:
      'Erfasse eine Buchung oder wähle einen anderen Zeitraum, um zu sehen, wohin dein Geld geht.',
  },
};
