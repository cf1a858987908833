import type { csvImport as english } from '../en/csvImport';

export const csvImport: typeof english = {
  introduction: {
    title: 'Aus CSV importieren',
    heading: 'Bring deinen Verlauf mit',
    message:
      'Die Datei wird auf diesem Handy gelesen. Gespeichert wird erst, wenn du bestätigst.',
    formats: 'Diese Dateien funktionieren',
    refusal: 'Import nicht möglich',
  },
  formats: {
    spreadsheet: {
      name: 'Tabelle',
      description:
        'Eine Zeile pro Datum, eine Spalte pro Konto. Kategorie und Währung jeder Spalte wählst du im nächsten Schritt.',
    },
    snapshots: {
      name: 'Stände',
      description:
        'Eine Zeile pro Position, wie im Export von Dotworth. Die Spalten „label“ und „note“ sind optional.',
    },
    transactions: {
      name: 'Buchungen',
      description:
        'Eine Zeile pro Buchung, wie im Export von Dotworth. Die Spalte „note“ ist optional. Importierte Zeilen wiederholen sich nicht.',
    },
  },
  chooseFile: 'Datei auswählen',
  chooseAnotherFile: 'Andere Datei auswählen',
  progress: {
    reading: 'Datei wird gelesen …',
    saving: 'Wird gespeichert …',
  },
  line: 'Zeile {{lineNumber}}',
  lineLabel: 'Zeile',
  kinds: {
    asset: 'Vermögen',
    liability: 'Schulden',
    income: 'Einnahme',
    expense: 'Ausgabe',
  },
  fileProblems: {
    duplicateColumn:
      'Zwei Spalten haben denselben Namen: {{names}}. Benenne eine um oder entferne sie.',
    empty: 'Die Datei ist leer.',
    missingColumns:
      'Eine Liste von Buchungen oder Positionen braucht noch diese Spalten: {{names}}.',
    noHeader:
      'Es wurde keine Tabelle gefunden. Sie braucht eine Zeile mit Spaltennamen und darunter eine Datumsspalte, wie in den Beispielen. Speichere sie als „CSV UTF-8“.',
    noRows: 'Die Datei hat Spaltennamen, aber keine Beträge darunter.',
    notUtf8:
      'Die Datei ist kein UTF-8-Text. Öffne sie in deiner Tabellenkalkulation und speichere sie als „CSV UTF-8“.',
    secondHeader:
      'In Zeile {{lineNumber}} beginnt eine zweite Tabelle mit anderen Spalten. Speichere jede Tabelle als eigene Datei.',
    tooLarge:
      'Die Datei ist größer als {{megabytes}} MB. Teile sie nach Jahren auf und importiere die Teile einzeln.',
    unmatchedQuote:
      'In Zeile {{lineNumber}} steht ein Anführungszeichen, das seine Zelle nicht abschließt. Die folgenden Zeilen lassen sich so nicht trennen. Entferne es und versuche es erneut.',
    workbook:
      'Das ist eine Arbeitsmappe, keine CSV-Datei. Öffne sie in deiner Tabellenkalkulation und speichere das Blatt als „CSV UTF-8“.',
  },
  rowProblems: {
    categoryTooLong:
      'Die Kategorie „{{value}}“ ist länger als {{nameLength}} Zeichen.',
    currencyMismatch:
      '„{{value}}“ sollte in {{currency}} sein, zeigt aber eine andere Währung.',
    duplicateDate: 'Eine frühere Zeile hat schon das Datum „{{value}}“.',
    emptyAmount: 'Der Betrag fehlt.',
    emptyCategory: 'Die Kategorie fehlt.',
    emptyCurrency: 'Die Währung fehlt.',
    emptyDate: 'Das Datum fehlt.',
    extraCells:
      'Mehr Zellen als Spaltennamen. Setze Text oder Zahlen, die das Trennzeichen enthalten, in Anführungszeichen.',
    futureDate:
      '„{{value}}“ liegt in der Zukunft. Das geht bei einem Stand nicht.',
    invalidAmount: '„{{value}}“ ist kein Betrag. Schreibe eine einfache Zahl.',
    invalidCurrency: '„{{value}}“ ist kein unterstützter Währungscode wie EUR.',
    invalidDate: '„{{value}}“ ist kein gültiges Datum.',
    invalidKind:
      'Die Art muss „asset“ oder „liability“ sein, nicht „{{value}}“.',
    invalidType:
      'Die Art muss „income“ oder „expense“ sein, nicht „{{value}}“.',
    tooManyDecimals: '„{{value}}“ hat mehr Nachkommastellen als {{currency}}.',
    tooManyDigits: '„{{value}}“ hat mehr als {{digitCount}} Stellen.',
    zeroAmount: 'Eine Buchung darf nicht null sein.',
  },
  columns: {
    title: 'Spalten zuordnen',
    message:
      'Das sind Vorschläge. Tippe auf eine Spalte, um Kategorie oder Währung zu ändern oder sie auszulassen.',
    allSkipped:
      'Alle Spalten werden ausgelassen. Tippe auf eine und wähle Vermögen oder Schulden, um fortzufahren.',
    skipped: 'Ausgelassen',
    calculated: 'Wohl berechnet',
    unnamed: 'Spalte {{number}}',
    roleLabel: 'Inhalt der Spalte',
    roles: {
      asset: 'Vermögen',
      liability: 'Schulden',
      skip: 'Auslassen',
    },
    skipNote:
      'Diese Spalte wird ausgelassen. Lass Summen aus, damit keine Position doppelt zählt.',
  },
  questions: {
    title: 'Zu dieser Datei',
    message:
      'Manche Zellen lassen sich unterschiedlich lesen. Jede Antwort gilt für die ganze Datei.',
    remaining_one: 'Noch {{count, integer}} Frage offen',
    remaining_other: 'Noch {{count, integer}} Fragen offen',
  },
  prompts: {
    dateOrder: 'Welches Datum ist „{{value}}“?',
    monthDay: 'Für welchen Tag steht „{{value}}“?',
    decimalSeparator: 'Wie viel ist „{{value}}“?',
    blankBalance: 'Was bedeutet eine leere Zelle unter „{{value}}“?',
  },
  answers: {
    DMY: 'Tag zuerst',
    MDY: 'Monat zuerst',
    YMD: 'Jahr zuerst',
    first: 'Erster Tag des Monats',
    last: 'Letzter Tag des Monats',
    point: 'Zahlen wie 1,234.56',
    comma: 'Zahlen wie 1.234,56',
    integer: '{{value}} als ganze Zahl',
    fraction: '{{value}} mit drei Nachkommastellen',
    unchanged: 'Leer heißt unverändert',
    unchangedNote: 'Der vorherige Betrag gilt weiter',
    zero: 'Leer heißt null',
    zeroNote: 'Das Konto war leer oder aufgelöst',
  },
  debitSign: {
    snapshots: {
      prompt: 'Ist „{{value}}“ Geld, das du schuldest?',
      negative: 'Schulden sind negativ',
      negativeNote: 'Ja, und positive sind Guthaben',
      positive: 'Schulden sind positiv',
      positiveNote: 'Nein, negative sind Guthaben',
      either: 'Schulden mit beiden Vorzeichen',
      eitherNote: 'Ja, und die positiven auch',
    },
    transactions: {
      prompt: 'Ist „{{value}}“ Geld, das du ausgegeben hast?',
      negative: 'Ausgaben sind negativ',
      negativeNote: 'Ja, und positive sind Erstattungen',
      positive: 'Ausgaben sind positiv',
      positiveNote: 'Nein, negative sind Erstattungen',
      either: 'Ausgaben mit beiden Vorzeichen',
      eitherNote: 'Ja, und die positiven auch',
    },
  },
  preview: {
    title: 'Vorschau',
    nothingNew: 'Nichts hinzuzufügen',
    nothingNewNote: 'Deine Daten bleiben, wie sie sind.',
    duplicates: {
      snapshots_one:
        '{{count, integer}} Stand ist schon vorhanden und wird ausgelassen.',
      snapshots_other:
        '{{count, integer}} Stände sind schon vorhanden und werden ausgelassen.',
      transactions_one:
        '{{count, integer}} Buchung ist schon vorhanden und wird ausgelassen.',
      transactions_other:
        '{{count, integer}} Buchungen sind schon vorhanden und werden ausgelassen.',
    },
    conflicts_one:
      '{{count, integer}} Tag hat schon einen Stand mit anderen Positionen. Deiner bleibt, der aus der Datei wird ausgelassen.',
    conflicts_other:
      '{{count, integer}} Tage haben schon einen Stand mit anderen Positionen. Deine bleiben, die aus der Datei werden ausgelassen.',
    incomplete_one:
      '{{count, integer}} Stand hat eine fehlerhafte Zeile und wird ganz ausgelassen, weil sein Nettovermögen falsch wäre.',
    incomplete_other:
      '{{count, integer}} Stände haben eine fehlerhafte Zeile und werden ganz ausgelassen, weil ihr Nettovermögen falsch wäre.',
    problems_one: '{{count, integer}} fehlerhafte Zeile',
    problems_other: '{{count, integer}} fehlerhafte Zeilen',
    problemsNote:
      'Du kannst die Datei korrigieren und erneut importieren. Nichts wird doppelt hinzugefügt.',
    reversed_one: '{{count, integer}} Betrag mit umgekehrtem Vorzeichen',
    reversed_other: '{{count, integer}} Beträge mit umgekehrtem Vorzeichen',
    reversedNote: {
      snapshots:
        'Ein überzogenes Konto zählt zu den Schulden, ein Guthaben auf einer Schuld zum Vermögen.',
      transactions:
        'Eine Erstattung zählt als Einnahme, eine zurückgezahlte Einnahme als Ausgabe.',
    },
    writtenAs: 'Zeile {{lineNumber}}: {{value}}',
    newCategories_one: '{{count, integer}} neue Kategorie',
    newCategories_other: '{{count, integer}} neue Kategorien',
    entries: {
      snapshots_one: '{{count, integer}} neue Position',
      snapshots_other: '{{count, integer}} neue Positionen',
      transactions_one: '{{count, integer}} neue Buchung',
      transactions_other: '{{count, integer}} neue Buchungen',
    },
    showAll: 'Alle zeigen',
    answers: 'So wird die Datei gelesen',
    change: 'Ändern',
    ignoredColumns: 'Nicht importierte Spalten: {{names}}',
    confirm: {
      snapshots_one: '{{count, integer}} Stand importieren',
      snapshots_other: '{{count, integer}} Stände importieren',
      transactions_one: '{{count, integer}} Buchung importieren',
      transactions_other: '{{count, integer}} Buchungen importieren',
    },
  },
  result: {
    title: 'Import abgeschlossen',
    heading: {
      snapshots_one: '{{count, integer}} Stand importiert',
      snapshots_other: '{{count, integer}} Stände importiert',
      transactions_one: '{{count, integer}} Buchung importiert',
      transactions_other: '{{count, integer}} Buchungen importiert',
    },
    problems_one:
      '{{count, integer}} fehlerhafte Zeile wurde ausgelassen. Korrigiere sie und importiere die Datei erneut.',
    problems_other:
      '{{count, integer}} fehlerhafte Zeilen wurden ausgelassen. Korrigiere sie und importiere die Datei erneut.',
    view: {
      snapshots: 'Stände ansehen',
      transactions: 'Buchungen ansehen',
    },
    importAnother: 'Weitere Datei importieren',
  },
};
