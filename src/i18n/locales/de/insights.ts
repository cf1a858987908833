import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  generate: 'Erstellen',
  regenerate: 'Neu erstellen',
  writing: 'Wird geschrieben …',
  ready: 'Dein Bericht ist fertig.',
  noSummary: 'Noch kein Bericht',
  prompt:
    'Lies in wenigen Sätzen, wohin dein Geld ging, was auffiel und was anders war als davor.',
  byline: 'Von KI verfasst · {{date}}',
  savingsRate: 'Gespart',
  unchanged: 'Nichts hat sich geändert, der Bericht ist aktuell.',
  outdated: {
    figures: 'Dieser Zeitraum hat sich seit dem Bericht geändert.',
    language:
      'In einer anderen Sprache verfasst. Erstelle ihn neu, um ihn auf Deutsch zu lesen.',
  },
  hidden: {
    message: 'Wie deine Beträge ist auch der Bericht verborgen.',
    action: 'Zeigen',
  },
  earlier: 'Frühere Berichte',
  showMore: 'Mehr anzeigen',
  empty: {
    title: 'In diesem Zeitraum ist nichts erfasst',
    message:
      'Ein Bericht braucht mindestens eine Buchung. Füge eine hinzu oder wähle einen anderen Zeitraum.',
  },
  excluded: {
    title: 'Noch keine Summen',
    message:
      'Keine Buchung dieses Zeitraums ließ sich in deine Währung umrechnen.',
  },
  offer: {
    title: 'Dein Geld in klaren Worten',
    message:
      'KI fasst jeden Zeitraum vom Tag bis zum Jahr zusammen: deine größten Kategorien, Auffälliges, den Vergleich und was übrig blieb.',
  },
};
