import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Trouvons votre point de départ',
    title: 'Votre patrimoine commence ici',
    message:
      'Notez vos avoirs et vos dettes d’aujourd’hui. Entre deux bilans, vos revenus et dépenses tiennent le total à jour.',
    addSnapshot: 'Ajouter un premier bilan',
  },
  noSnapshot: {
    heading: 'Plus qu’un bilan pour tout voir',
    message:
      'Notez vos avoirs et vos dettes. Vos opérations tiennent ensuite le total à jour.',
  },
  header: {
    hideAmounts: 'Masquer les montants',
    showAmounts: 'Afficher les montants',
  },
  netWorth: {
    snapshot: 'Patrimoine net · réel',
    estimate: 'Patrimoine net · estimé',
    hint: 'Affiche le détail du calcul',
    since: 'depuis le {{date}}',
    firstSnapshot: 'Votre premier bilan',
  },
  sum: {
    title: 'Le détail du calcul',
    snapshot: 'Dernier bilan',
    estimateTotal: 'Estimé aujourd’hui',
    estimateNote:
      'Les marchés et les taux de change ne modifient pas l’estimation. Votre prochain bilan les intégrera.',
    snapshotNote:
      'Un bilan reflète la fin de sa journée. Les opérations comptent de nouveau dès demain.',
  },
  updateBalances: 'Mettre à jour les soldes',
  overdue: {
    title: 'L’heure d’un nouveau bilan',
    message:
      'Le dernier date de {{dayCount, integer}} jours. Un nouveau recale l’estimation.',
  },
  chart: {
    title: 'Évolution',
    snapshot: 'Bilan',
    estimate: 'Estimé',
    lookUp: 'Consulter un jour',
    range: 'Plage du graphique',
    singlePoint: 'Votre premier point. La courbe part d’ici.',
  },
  ranges: {
    month: {
      label: '1M',
      name: 'sur 1 mois',
    },
    half: {
      label: '6M',
      name: 'sur 6 mois',
    },
    year: {
      label: '1A',
      name: 'sur 1 an',
    },
    all: {
      label: 'Tout',
      name: 'depuis le début',
    },
  },
  allocation: {
    title: 'Avoirs et dettes',
    assets: 'Actifs au {{date}}',
    liabilities: 'Dettes au {{date}}',
  },
  insights: {
    title: '{{month}} en quelques mots',
    message: 'Ce qui a changé, et pourquoi',
  },
  recent: {
    title: 'Récemment',
    viewAll: 'Tout voir',
    emptyMessage: 'Vos opérations font évoluer l’estimation',
  },
};
