import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  groups: {
    display: 'Anzeige',
    privacy: 'Datenschutz',
    data: 'Deine Daten',
  },
  numberFormat: 'Zahlenformat',
  dateFormat: 'Datumsformat',
  dateFormats: {
    DMY: 'Tag, Monat, Jahr',
    MDY: 'Monat, Tag, Jahr',
    YMD: 'Jahr, Monat, Tag',
  },
  currencyChange: {
    title: 'Summen in {{currency}} anzeigen?',
    confirm: 'Zu {{currency}} wechseln',
    progress: 'Einträge werden umgerechnet …',
    noEntries:
      'Es gibt noch nichts umzurechnen. Du kannst jederzeit wieder wechseln.',
    entries_one:
      '{{count, integer}} Eintrag wird zum Kurs seines Tages umgerechnet. Der Originalbetrag bleibt erhalten, du kannst also zurückwechseln.',
    entries_other:
      '{{count, integer}} Einträge werden zum Kurs ihres Tages umgerechnet. Die Originalbeträge bleiben erhalten, du kannst also zurückwechseln.',
    unreachable: 'Kurse lassen sich gerade nicht abrufen.',
    pending_one:
      '{{count, integer}} Eintrag würde vorerst einen früheren Kurs verwenden.',
    pending_other:
      '{{count, integer}} Einträge würden vorerst einen früheren Kurs verwenden.',
    missing_one:
      '{{count, integer}} Eintrag würde in den Summen fehlen, bis er einen Kurs hat.',
    missing_other:
      '{{count, integer}} Einträge würden in den Summen fehlen, bis sie einen Kurs haben.',
    tooLarge_one:
      '{{count, integer}} Eintrag ist zu groß für eine exakte Umrechnung und würde fehlen.',
    tooLarge_other:
      '{{count, integer}} Einträge sind zu groß für eine exakte Umrechnung und würden fehlen.',
  },
  about: {
    title: 'Über Dotworth',
    version: 'Version {{version}}',
    privacy: 'Was dein Handy verlässt',
    records: {
      title: 'Deine Daten bleiben hier',
      message:
        'Es gibt kein Konto. Ist die Sicherung deines Handys aktiv, enthält sie deine Daten. Exporte gehen nur dorthin, wohin du sie schickst.',
    },
    rateRequests: {
      title: 'Wechselkurse',
      message:
        'Bei einer zweiten Währung fragt Dotworth seinen Server nach Kursen. Gesendet werden Währungen, Tage und die App-Version, nie Beträge.',
    },
    ai: {
      title: 'KI nur auf deinen Wunsch',
      message:
        'Mit deiner Zustimmung gehen Text oder Aufnahme und deine Kategorienamen oder die Summen und zehn größten Buchungen eines Zeitraums über unseren Server an einen KI-Anbieter. Unser Server speichert nichts davon.',
    },
    tracking: {
      title: 'Keine Werbung, kein Tracking',
      message:
        'Dotworth enthält weder Werbung noch Analysedienste, und deine Daten werden nie verkauft.',
    },
    credits: 'Quellen',
    rateSources: {
      title: 'Kursdaten',
      message:
        'Euro-Referenzkurse der Europäischen Zentralbank, die sie kostenlos anbietet, und die currency-api von Fawaz Ahmed (CC0). Die Kreuzkurse berechnet Dotworth.',
    },
    design: {
      title: 'Schrift und Symbole',
      message:
        'Commissioner von Kostas Bartsokas (SIL Open Font License) und Lucide-Symbole (ISC-Lizenz).',
    },
    translations: {
      title: 'Übersetzungen',
      message:
        'Die deutschen, spanischen und französischen Texte stammen von einem Sprachmodell.',
    },
  },
};
