import type { transactions as english } from '../en/transactions';

export const transactions: typeof english = {
  search: 'Rechercher dans les notes',
  notInTotals: 'Hors totaux',
  totalTooLarge: 'Total trop élevé',
  upcoming: {
    title: 'À venir',
    caption: 'Pas encore dans les totaux',
    showAll: 'Voir les {{entryCount, integer}}',
    showFewer: 'Voir moins',
  },
  filters: {
    typePlaceholder: 'Type',
    datePlaceholder: 'Date',
    allTypes: 'Tous types',
    categories: 'Catégories',
    categoryCount_one: '{{count, integer}} catégorie',
    categoryCount_other: '{{count, integer}} catégories',
    showAllCategories: 'Voir toutes les catégories',
    showCategories_one: 'Voir {{count, integer}} catégorie',
    showCategories_other: 'Voir {{count, integer}} catégories',
    deselect: 'Effacer',
    clear: 'Effacer les filtres',
  },
  dates: {
    any: 'Toute date',
    thisWeek: 'Cette semaine',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Le mois dernier',
    thisYear: 'Cette année',
    lastYear: 'L’an dernier',
    custom: 'Autre période',
    from: 'Du',
    to: 'Au',
    apply: 'Voir cette période',
  },
  matchCount_one: '{{count, integer}} opération',
  matchCount_other: '{{count, integer}} opérations',
  matchTotal: 'Total des opérations trouvées',
  empty: {
    title: 'Pas encore d’opération',
    message:
      'Notez vos dépenses et vos revenus : votre patrimoine net reste à jour entre deux bilans.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message:
      'Essayez un autre mot, une période plus large ou moins de filtres.',
  },
};
