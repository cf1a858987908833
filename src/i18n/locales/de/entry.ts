import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  editTitle: 'Buchung bearbeiten',
  type: 'Art',
  types: {
    expense: 'Ausgabe',
    income: 'Einnahme',
  },
  amount: 'Betrag',
  currencyLabel: 'Währung: {{currency}}',
  save: {
    expense: 'Ausgabe speichern',
    income: 'Einnahme speichern',
    changes: 'Änderungen speichern',
  },
  saved: {
    expense: 'Ausgabe gespeichert',
    income: 'Einnahme gespeichert',
    changes: 'Änderungen gespeichert',
  },
  conversion: {
    loading: 'Wechselkurs wird geladen …',
    missing: 'Zählt erst mit, wenn der Kurs da ist',
    tooLarge: 'Zu groß zum Umrechnen, zählt daher nicht mit',
    hint: 'Zeigt den Wechselkurs oder lässt dich einen eingeben',
  },
  category: {
    more: 'Mehr',
    moreLabel: 'Mehr Kategorien',
    archived: 'Archiviert',
    missing: 'Wähle eine Kategorie.',
  },
  notePlaceholder: 'Optional',
  repeat: 'Wiederholen',
  recurrences: {
    none: 'Nie',
    weekly: 'Wöchentlich',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
  nextDates: 'Wieder am {{firstDate}} und {{secondDate}}',
  end: {
    label: 'Endet',
    never: 'Kein Enddatum',
    onDate: 'An einem Datum',
    pickerTitle: 'Enddatum',
    beforeDate: 'Wähle ein Enddatum, das nicht vor dem {{date}} liegt.',
  },
  notices: {
    upcoming:
      'Diese Buchung steht noch an. Sie zählt ab dem {{date}} in deinen Summen.',
    dueOccurrences_one:
      'Beim Speichern kommt {{count, integer}} schon fällige Wiederholung dazu.',
    dueOccurrences_other:
      'Beim Speichern kommen {{count, integer}} schon fällige Wiederholungen dazu.',
    transfer:
      'Umbuchungen und der Kartenausgleich sind weder Einnahme noch Ausgabe.',
    snapshot:
      'Der Stand dieses Tages enthält die Buchung schon. Dein Nettovermögen bleibt gleich.',
    snapshotShort: 'Schon im Stand dieses Tages enthalten',
  },
  series: {
    ended: 'Beendet',
    editTitle: 'Wiederkehrende Buchung ändern',
    editMessages: {
      details: 'Frühere Buchungen bleiben in jedem Fall, wie sie sind.',
      movedPastEnd:
        'Das neue Datum liegt nach dem Ende der Serie, daher ändert sich nur diese Buchung.',
      recurrenceChanged:
        'Spätere Buchungen dieser Serie werden passend zum neuen Rhythmus ersetzt. Frühere bleiben.',
      recurrenceRemoved:
        'Die Serie endet mit dieser Buchung, spätere werden gelöscht. Um sie zu behalten, wähle stattdessen „Serie beenden“.',
      shortened:
        'Buchungen dieser Serie nach dem neuen Enddatum werden gelöscht.',
      extended:
        'Die Serie läuft weiter, und schon fällige Buchungen kommen dazu.',
    },
    scopes: {
      single: 'Nur diese',
      future: 'Diese und künftige',
    },
    stop: 'Serie beenden',
    stopTitle: 'Serie beenden?',
    stopMessage: 'Es kommen keine Buchungen mehr dazu. Die bisherigen bleiben.',
    stopped: 'Serie beendet',
  },
  deletion: {
    label: 'Buchung löschen',
    title: 'Wiederkehrende Buchung löschen',
    message:
      'Löschst du nur diese, läuft die Serie weiter. Mit der ganzen Serie werden auch ihre bisherigen Buchungen gelöscht.',
    wholeSeries: 'Die ganze Serie',
    deleted_one: 'Buchung gelöscht',
    deleted_other: '{{count, integer}} Buchungen gelöscht',
  },
};
