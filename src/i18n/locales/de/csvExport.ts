import type { csvExport as english } from '../en/csvExport';

export const csvExport: typeof english = {
  title: 'Als CSV exportieren',
  description:
    'Wähle, was du teilen möchtest. Die Datei öffnet sich in jeder Tabellenkalkulation.',
  snapshotCount_one: '{{count, integer}} Stand',
  snapshotCount_other: '{{count, integer}} Stände',
  lineCount_one: '{{count, integer}} Position',
  lineCount_other: '{{count, integer}} Positionen',
  transactionCount_one: '{{count, integer}} Buchung',
  transactionCount_other: '{{count, integer}} Buchungen',
  noRecords: 'Noch nichts erfasst',
  privacyNote:
    'Die Datei ist nicht verschlüsselt. Wer sie hat, kann deine Beträge und Notizen lesen.',
  progress: 'Datei wird erstellt …',
  failure:
    'Die Datei konnte nicht geteilt werden. Prüfe deinen freien Speicher.',
  empty: {
    title: 'Noch nichts zu exportieren',
    message:
      'Sobald du einen Stand oder eine Buchung hast, kannst du sie hier teilen.',
  },
};
