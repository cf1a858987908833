import type { transactions as english } from '../en/transactions';

export const transactions: typeof english = {
  search: 'Notizen durchsuchen',
  notInTotals: 'Nicht in Summen',
  totalTooLarge: 'Summe zu groß',
  upcoming: {
    title: 'Anstehend',
    caption: 'Noch nicht in Summen',
    showAll: 'Alle {{entryCount, integer}} zeigen',
    showFewer: 'Weniger zeigen',
  },
  filters: {
    typePlaceholder: 'Art',
    datePlaceholder: 'Datum',
    allTypes: 'Alle Arten',
    categories: 'Kategorien',
    categoryCount_one: '{{count, integer}} Kategorie',
    categoryCount_other: '{{count, integer}} Kategorien',
    showAllCategories: 'Alle Kategorien zeigen',
    showCategories_one: '{{count, integer}} Kategorie zeigen',
    showCategories_other: '{{count, integer}} Kategorien zeigen',
    deselect: 'Leeren',
    clear: 'Filter entfernen',
  },
  dates: {
    any: 'Jederzeit',
    thisWeek: 'Diese Woche',
    thisMonth: 'Dieser Monat',
    lastMonth: 'Letzter Monat',
    thisYear: 'Dieses Jahr',
    lastYear: 'Letztes Jahr',
    custom: 'Eigener Zeitraum',
    from: 'Von',
    to: 'Bis',
    apply: 'Zeitraum zeigen',
  },
  matchCount_one: '{{count, integer}} Buchung',
  matchCount_other: '{{count, integer}} Buchungen',
  matchTotal: 'Summe der passenden Buchungen',
  empty: {
    title: 'Noch keine Buchungen',
    message:
      'Trag ein, was du ausgibst und einnimmst. So bleibt dein Nettovermögen zwischen zwei Ständen aktuell.',
  },
  noMatch: {
    title: 'Keine Treffer',
    message:
      'Versuch es mit einem anderen Wort, einem längeren Zeitraum oder weniger Filtern.',
  },
};
