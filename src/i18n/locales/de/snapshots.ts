import type { snapshots as english } from '../en/snapshots';

export const snapshots: typeof english = {
  new: 'Neuer Stand',
  edit: 'Stand bearbeiten',
  saved: 'Stand gespeichert',
  showChange: 'Veränderung',
  enterRate: 'Kurs eingeben',
  balanceCount_one: '{{count, integer}} Position',
  balanceCount_other: '{{count, integer}} Positionen',
  list: {
    subtitle: 'Besitz und Schulden',
    updatedToday: 'Heute aktualisiert',
    updated_one: 'Zuletzt vor {{count, integer}} Tag',
    updated_other: 'Zuletzt vor {{count, integer}} Tagen',
    emptyTitle: 'Noch kein Stand',
    emptyMessage:
      'Ein Stand hält deine Positionen an einem Tag fest. Einer im Monat zeigt dir, wohin es geht.',
    secondSnapshotHint:
      'Dein nächster Stand beginnt mit diesen Positionen. Du tippst nur, was sich geändert hat.',
  },
  detail: {
    title: 'Stand',
    removed: 'Entfernt',
    excluded: 'Nicht enthalten',
  },
  change: {
    title: 'Veränderung seit {{date}}',
    parts: {
      cashFlow: 'Einnahmen minus Ausgaben',
      residual: 'Märkte und alles andere',
      fxEffect: 'Wechselkurse',
    },
    explanations: {
      cashFlow: 'Deine Buchungen zwischen den beiden Ständen.',
      residual:
        'Der Rest: Gewinne und Verluste, Zinsen, Neubewertungen und alles, was du nicht gebucht hast.',
      fxEffect:
        'Wie sich der Wert deiner bisherigen Fremdwährungen mit den Kursen verändert hat.',
    },
    explain: 'Erklären',
    hideExplanation: 'Weniger',
    firstTitle: 'Dein Ausgangspunkt',
    firstMessage:
      'Es gibt keinen früheren Stand zum Vergleich. Jeder spätere zeigt, was sich geändert hat und warum.',
    missingRates_one:
      'Ein Wechselkurs fehlt, daher lässt sich das noch nicht berechnen.',
    missingRates_other:
      'Wechselkurse fehlen, daher lässt sich das noch nicht berechnen.',
    enterRate: '{{currency}}-Kurs eingeben',
  },
  editor: {
    save: 'Stand speichern',
    next: 'Weiter',
    add: {
      asset: 'Neu',
      liability: 'Neu',
    },
    addLabel: {
      asset: 'Neuer Vermögenswert',
      liability: 'Neue Schuld',
    },
    addCategory: '{{name}} hinzufügen',
    starterHint: {
      asset: 'Tippe an, was du besitzt, und gib den Betrag ein.',
      liability: 'Tippe an, was du schuldest, auch den Dispo.',
    },
    notePlaceholder: 'Was du dir merken möchtest',
    noLines: 'Füge mindestens eine Position hinzu.',
    excluded_one: 'In den Summen fehlt {{count, integer}} Position.',
    excluded_other: 'In den Summen fehlen {{count, integer}} Positionen.',
    missingRate: 'Kein Kurs für {{currencies}}.',
    loadingRate: 'Kurs für {{currencies}} wird geladen.',
  },
  line: {
    title: {
      asset: 'Vermögenswert',
      liability: 'Schuld',
    },
    edit: '{{name}} bearbeiten',
    amount: 'Betrag für {{name}}',
    amountPlaceholder: 'Betrag',
    showAmount: 'Betrag für {{name}} anzeigen und bearbeiten',
    currency: 'Währung für {{name}}: {{currency}}',
    label: 'Bezeichnung',
    labelPlaceholder: 'Bezeichnung (optional)',
    addLabel: 'Benennen',
    new: 'Neu',
    unchanged: 'Wie am {{date}}',
    previousAmount: 'vorher {{amount}}',
    laterAmount: '{{amount}} am {{date}}',
    negative: {
      asset:
        'Ein überzogenes Konto ist Geld, das du schuldest. Trag es ohne Minus bei den Schulden ein.',
      liability:
        'Gib Schulden ohne Minus ein. Eine Karte mit Guthaben ist ein Vermögenswert.',
    },
    move: {
      asset: 'Zu Schulden verschieben',
      liability: 'Zu Vermögen verschieben',
    },
    moveHint: {
      asset: 'Für ein überzogenes Konto',
      liability: 'Für eine Karte mit Guthaben',
    },
    remove: 'Aus diesem Stand entfernen',
    removed: '{{name}} entfernt',
  },
  conflict: {
    banner:
      'Für den {{date}} gibt es schon einen Stand. Öffne ihn oder wähle ein anderes Datum.',
    open: 'Öffnen',
    title: 'Für den {{date}} gibt es schon einen Stand',
    message:
      'Pro Tag gibt es einen Stand. Beim Ersetzen werden seine Positionen und seine Notiz überschrieben.',
    openSnapshot: 'Stand öffnen',
    replace: 'Ersetzen',
  },
  delete: {
    action: 'Stand löschen',
    title: 'Diesen Stand löschen?',
    message:
      'Die Positionen vom {{date}} werden endgültig gelöscht. Deine Buchungen und anderen Stände bleiben.',
    done: 'Stand gelöscht',
  },
};
