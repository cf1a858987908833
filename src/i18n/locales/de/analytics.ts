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
    spent: 'Ausgegeben',
    showTransactions: 'Zeigt die Buchungen',
    less: '{{percent}} weniger als {{period}}',
    more: '{{percent}} mehr als {{period}}',
    same: 'Etwa so viel wie {{period}}',
    none: 'In diesem Zeitraum gab es nur Einnahmen.',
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
