import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  charts: 'Graphiques',
  insights: 'Résumés',
  period: {
    previous: 'Période précédente',
    next: 'Période suivante',
    pickDate: 'Aller à une date',
    type: 'Période',
    typeLabel: 'Période : {{type}}',
  },
  spending: {
    spent: 'Dépensé',
    showTransactions: 'Affiche ses opérations',
    less: '{{percent}} de moins vs {{period}}',
    more: '{{percent}} de plus vs {{period}}',
    same: 'Stable vs {{period}}',
    none: 'Seuls des revenus figurent sur cette période.',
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
