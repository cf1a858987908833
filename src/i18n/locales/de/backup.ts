import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Datensicherung',
  lastBackup: 'Letzte Sicherung: {{date}}',
  noBackup: 'Noch keine Sicherung',
  message:
    'Deine Daten liegen auf diesem Handy. Mit einer Kopie nimmst du sie aufs nächste mit.',
  empty: {
    title: 'Neues Handy?',
    message:
      'Hier gibt es noch nichts zu sichern. Mit einer Sicherung machst du weiter, wo du aufgehört hast.',
  },
  backUp: 'Jetzt sichern',
  restore: 'Wiederherstellen',
  shared: 'Sicherung erstellt',
  contents: {
    title: 'Das enthält eine Sicherung',
    settings:
      'Währung, Formate und Sprache sind auch dabei. Abo, App-Sperre und KI-Erlaubnis nicht.',
    privacy:
      'Die Datei ist nicht verschlüsselt. Lege sie dort ab, wo nur du sie öffnen kannst.',
  },
  tables: {
    snapshots: 'Stände',
    transactions: 'Buchungen',
    series: 'Serien',
    categories: 'Eigene Kategorien',
    rates: 'Kurse',
    summaries: 'Berichte',
  },
  progress: {
    backingUp: 'Sicherung wird erstellt …',
    checking: 'Datei wird geprüft …',
    restoring: 'Daten werden wiederhergestellt …',
  },
  failures: {
    backingUp: 'Keine Sicherung erstellt',
    checking: 'Datei ließ sich nicht öffnen',
    restoring: 'Nichts wiederhergestellt',
  },
  preview: {
    title: 'Sicherung einspielen?',
    date: 'Sicherung vom {{date}}',
    current: 'Jetzt',
    backup: 'Datei',
    comparison:
      '{{name}}: jetzt {{currentCount, integer}}, in der Sicherung {{backupCount, integer}}',
    warning:
      'Die Sicherung ersetzt alle deine Einträge auf diesem Handy. Das lässt sich nicht rückgängig machen.',
    newerEntries_one:
      '{{count, integer}} später hinzugefügter Eintrag geht verloren.',
    newerEntries_other:
      '{{count, integer}} später hinzugefügte Einträge gehen verloren.',
    replace: 'Meine Daten ersetzen',
    restore: 'Einspielen',
  },
  restored: {
    title: 'Alles ist wieder da',
    message: 'Alles aus der Sicherung ist jetzt auf diesem Handy.',
    occurrences_one:
      '{{count, integer}} seitdem fällige Serienbuchung wurde ergänzt.',
    occurrences_other:
      '{{count, integer}} seitdem fällige Serienbuchungen wurden ergänzt.',
    settingsFailure:
      'Nur Formate und Sprache ließen sich nicht speichern. Du findest sie in den Einstellungen.',
  },
  problems: {
    unchanged: 'Deine Daten sind unverändert.',
    chooseAnother: 'Andere Datei wählen',
    notBackup: {
      title: 'Das ist keine Sicherung',
      message:
        'Suche eine Datei, deren Name mit „dotworth-backup“ beginnt. Für Tabellen gibt es den Import in den Einstellungen.',
    },
    notUtf8: {
      title: 'Datei nicht lesbar',
      message:
        'Sie ist kein UTF-8-Text, also keine Sicherung oder von einer anderen App neu gespeichert. Nimm die Originaldatei.',
    },
    newerVersion: {
      title: 'Aktualisiere zuerst Dotworth',
      message:
        'Diese Sicherung stammt aus einer neueren Version. Aktualisiere die App und versuche es dann erneut.',
    },
    incomplete: {
      title: 'Sicherung unvollständig',
      message:
        'Ein Teil der Datei fehlt. Lade oder kopiere sie erneut, oder wähle eine frühere Sicherung.',
    },
    damaged: {
      title: 'Sicherung beschädigt',
      invalidLine:
        'Zeile {{lineNumber, integer}} der Datei enthält nicht, was Dotworth dort geschrieben hat.',
      duplicateRecord:
        'Zeile {{lineNumber, integer}} der Datei wiederholt einen früheren Eintrag.',
      missingReference:
        'Zu Zeile {{lineNumber, integer}} fehlt in der Datei die Kategorie, der Stand oder die Serie.',
      wrongCategoryKind:
        'Zeile {{lineNumber, integer}} der Datei hat eine Kategorie der falschen Art.',
      wrongConversion:
        'Die Beträge in Zeile {{lineNumber, integer}} der Datei passen nicht zusammen.',
    },
  },
};
