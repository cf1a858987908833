import type { smartEntry as english } from '../en/smartEntry';

export const smartEntry: typeof english = {
  modes: {
    label: 'Eingabeart',
    manual: 'Manuell',
    smart: 'Smart',
  },
  text: {
    label: 'Beschreibe deine Buchungen',
    placeholder:
      'Tippe Ausgaben und Einnahmen ein oder halte das Mikrofon und sprich.',
    empty: 'Tippe oder sprich zuerst mindestens eine Buchung.',
    tooLong:
      'Kürze den Text auf {{characterCount}} Zeichen. Nichts wurde abgeschnitten.',
  },
  parse: 'Erkennen',
  examples: {
    title: 'Zum Ausprobieren',
    several: 'Kaffee 3,50, Einkauf 42, Gehalt 4000',
    currency: 'Gestern Taxi 18 CHF',
    recurring: 'Fitness 49 im Monat',
  },
  progress: {
    transcribing: 'Wird aufgeschrieben …',
    parsing: 'Buchungen suchen …',
  },
  noEntries:
    'Keine Buchungen im Text gefunden. Nenne jeweils den Zweck und den Betrag.',
  rejected: {
    named:
      '„{{note}}“ fehlt: {{field}} war nicht verwendbar. Formuliere es um oder nutze „Manuell“.',
    unnamed:
      'Eine Buchung fehlt: {{field}} war nicht verwendbar. Formuliere sie um oder nutze „Manuell“.',
    fields: {
      type: 'Die Art',
      amount: 'Der Betrag',
      currency: 'Die Währung',
      date: 'Das Datum',
      recurrence: 'Die Wiederholung',
    },
  },
  drafts: {
    title_one: '{{count, integer}} Entwurf',
    title_other: '{{count, integer}} Entwürfe',
    hint: 'Tippen zum Ändern',
    remove: '{{name}} entfernen',
    removed: 'Entwurf entfernt',
    edit: 'Entwurf bearbeiten',
    update: 'Entwurf übernehmen',
  },
  replace: {
    title: 'Entwürfe ersetzen?',
    message: 'Erneutes Erkennen verwirft deine Änderungen daran.',
    confirm: 'Ersetzen',
  },
  save: {
    action: 'Alle speichern',
    note: 'Noch ist nichts gespeichert.',
    textChanged: 'Text geändert. „Erkennen“ aktualisiert die Entwürfe.',
    done_one: '{{count, integer}} Buchung gespeichert',
    done_other: '{{count, integer}} Buchungen gespeichert',
  },
  voice: {
    record: 'Per Sprache aufnehmen',
    stop: 'Aufnahme beenden',
    listening: 'Ich höre zu …',
    holdHint: 'Loslassen beendet · Wegziehen bricht ab',
    cancelHint: 'Zum Abbrechen loslassen',
    tapHint: 'Tippe zum Beenden erneut aufs Mikrofon',
    openSettings: 'Einstellungen',
    errors: {
      denied: 'Dotworth darf das Mikrofon nicht nutzen. Tippen geht weiterhin.',
      tooShort:
        'Halte das Mikrofon gedrückt, solange du sprichst, und lass dann los.',
      tooShortTap:
        'Das war zu kurz. Tippe aufs Mikrofon, sprich und tippe dann erneut.',
      silent:
        'Es war nichts zu hören. Sprich näher am Handy und versuche es erneut.',
      interrupted:
        'Die Aufnahme wurde unterbrochen, gesendet wurde nichts. Versuche es erneut.',
    },
  },
};
