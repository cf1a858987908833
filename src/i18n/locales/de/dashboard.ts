import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Finden wir deinen Ausgangspunkt',
    title: 'Hier beginnt dein Überblick',
    message:
      'Notiere, was du heute besitzt und schuldest. Zwischen zwei Ständen halten Einnahmen und Ausgaben die Zahl aktuell.',
    addSnapshot: 'Ersten Stand erfassen',
  },
  noSnapshot: {
    heading: 'Ein Stand fehlt noch zum Überblick',
    message:
      'Notiere, was du besitzt und schuldest. Danach halten deine Buchungen die Zahl aktuell.',
  },
  header: {
    hideAmounts: 'Beträge ausblenden',
    showAmounts: 'Beträge einblenden',
  },
  netWorth: {
    snapshot: 'Nettovermögen · erfasst',
    estimate: 'Nettovermögen · geschätzt',
    hint: 'Zeigt die Rechnung dahinter',
    since: 'seit {{date}}',
    firstSnapshot: 'Dein erster Stand',
  },
  sum: {
    title: 'Die Rechnung dahinter',
    snapshot: 'Letzter Stand',
    estimateTotal: 'Heute geschätzt',
    estimateNote:
      'Märkte und Wechselkurse bewegen die Schätzung nicht. Sie fließen mit deinem nächsten Stand ein.',
    snapshotNote:
      'Ein Stand gilt für das Ende seines Tages. Ab morgen bewegen Buchungen die Zahl wieder.',
  },
  updateBalances: 'Positionen aktualisieren',
  overdue: {
    title: 'Zeit für einen neuen Stand',
    message:
      'Dein letzter ist {{dayCount, integer}} Tage alt. Ein neuer bringt die Schätzung wieder auf Kurs.',
  },
  chart: {
    title: 'Verlauf',
    snapshot: 'Stand',
    estimate: 'Geschätzt',
    lookUp: 'Tag nachschlagen',
    range: 'Zeitspanne des Diagramms',
    singlePoint: 'Dein erster Punkt. Hier beginnt die Linie.',
  },
  ranges: {
    month: {
      label: '1M',
      name: 'seit einem Monat',
    },
    half: {
      label: '6M',
      name: 'seit 6 Monaten',
    },
    year: {
      label: '1J',
      name: 'seit einem Jahr',
    },
    all: {
      label: 'Alle',
      name: 'gesamte Zeit',
    },
  },
  allocation: {
    title: 'Besitz und Schulden',
    assets: 'Vermögen am {{date}}',
    liabilities: 'Schulden am {{date}}',
  },
  insights: {
    title: '{{month}} in Kürze',
    message: 'Was sich geändert hat und warum',
  },
  recent: {
    title: 'Zuletzt',
    viewAll: 'Alle anzeigen',
    emptyMessage: 'Buchungen bewegen deine Schätzung',
  },
};
