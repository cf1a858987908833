import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  charts: 'Graphiques',
  insights: 'Synthèses',
  period: {
    previous: 'Période précédente',
    next: 'Période suivante',
    pickDate: 'Aller à une date',
    type: 'Période',
    typeLabel: 'Période : {{type}}',
  },
  spending: {
    title: 'Dépenses par catégorie',
    spent: 'Dépensé',
    less: '{{percent}} de moins',
    more: '{{percent}} de plus',
    same: 'Presque autant',
    comparedWith: 'vs {{period}}',
    showTransactions: 'Affiche ses opérations',
    noneTitle: 'Aucune dépense sur cette période',
    noneMessage: 'Seuls des revenus sont enregistrés.',
  },
  cashFlow: {
    title: 'Revenus et dépenses',
    description: '{{period}} : revenus {{income}}, dépenses {{expenses}}',
  },
  empty: {
    title: 'Rien d’enregistré sur cette période',
    message:
      'Ajoutez une opération ou choisissez une autre période pour voir où va votre argent.',
  },
};
