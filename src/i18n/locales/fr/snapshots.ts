import type { snapshots as english } from '../en/snapshots';

export const snapshots: typeof english = {
  new: 'Nouveau bilan',
  edit: 'Modifier le bilan',
  saved: 'Bilan enregistré',
  showChange: 'Évolution',
  enterRate: 'Saisir le taux',
  balanceCount_one: '{{count, integer}} solde',
  balanceCount_other: '{{count, integer}} soldes',
  list: {
    subtitle: 'Vos avoirs et vos dettes',
    updatedToday: 'Mis à jour aujourd’hui',
    updated_one: 'Mis à jour il y a {{count, integer}} jour',
    updated_other: 'Mis à jour il y a {{count, integer}} jours',
    emptyTitle: 'Aucun bilan pour l’instant',
    emptyMessage:
      'Un bilan enregistre vos soldes à une date. Un par mois suffit pour voir la tendance.',
    secondSnapshotHint:
      'Votre prochain bilan partira de ces soldes : vous ne saisirez que ce qui a changé.',
  },
  detail: {
    title: 'Bilan',
    removed: 'Retiré',
    excluded: 'Non compté',
  },
  change: {
    title: 'Évolution depuis le {{date}}',
    parts: {
      cashFlow: 'Revenus moins dépenses',
      residual: 'Marchés et tout le reste',
      fxEffect: 'Taux de change',
    },
    explanations: {
      cashFlow: 'Les opérations saisies entre les deux bilans.',
      residual:
        'Le reste : gains et pertes, intérêts, réévaluations et ce que vous n’avez pas saisi.',
      fxEffect:
        'L’effet des taux sur la valeur de vos précédents soldes en devises.',
    },
    explain: 'Expliquer',
    hideExplanation: 'Réduire',
    firstTitle: 'Votre point de départ',
    firstMessage:
      'Aucun bilan antérieur à comparer. Les suivants montrent ce qui a changé, et pourquoi.',
    missingRates_one: 'Il manque un taux de change pour faire ce calcul.',
    missingRates_other: 'Il manque des taux de change pour faire ce calcul.',
    enterRate: 'Saisir le taux {{currency}}',
  },
  editor: {
    save: 'Enregistrer le bilan',
    next: 'Suivant',
    add: {
      asset: 'Ajouter',
      liability: 'Ajouter',
    },
    addLabel: {
      asset: 'Ajouter un actif',
      liability: 'Ajouter une dette',
    },
    addCategory: 'Ajouter {{name}}',
    starterHint: {
      asset: 'Touchez ce que vous possédez, puis saisissez son solde.',
      liability: 'Touchez ce que vous devez, découverts compris.',
    },
    notePlaceholder: 'Ce que vous voulez retenir',
    noLines: 'Ajoutez au moins un actif ou une dette.',
    excluded_one: 'Les totaux omettent {{count, integer}} solde.',
    excluded_other: 'Les totaux omettent {{count, integer}} soldes.',
    missingRate: 'Aucun taux pour {{currencies}}.',
    loadingRate: 'Recherche du taux {{currencies}}.',
  },
  line: {
    title: {
      asset: 'Actif',
      liability: 'Dette',
    },
    edit: 'Modifier {{name}}',
    amount: 'Montant pour {{name}}',
    amountPlaceholder: 'Montant',
    showAmount: 'Afficher et modifier le montant pour {{name}}',
    currency: 'Devise pour {{name}} : {{currency}}',
    label: 'Libellé',
    labelPlaceholder: 'Libellé (facultatif)',
    addLabel: 'Nommer',
    new: 'Nouveau',
    unchanged: 'Comme le {{date}}',
    previousAmount: 'avant {{amount}}',
    laterAmount: '{{amount}} le {{date}}',
    negative: {
      asset:
        'Un compte à découvert est une dette. Saisissez-le parmi les dettes, sans le signe moins.',
      liability:
        'Saisissez votre dette sans le signe moins. Une carte au solde créditeur est un actif.',
    },
    move: {
      asset: 'Déplacer vers les dettes',
      liability: 'Déplacer vers les actifs',
    },
    moveHint: {
      asset: 'Pour un compte à découvert',
      liability: 'Pour une carte au solde créditeur',
    },
    remove: 'Retirer de ce bilan',
    removed: 'Solde retiré : {{name}}',
  },
  conflict: {
    banner:
      'Le {{date}} a déjà un bilan. Ouvrez-le ou choisissez une autre date.',
    open: 'Ouvrir',
    title: 'Le {{date}} a déjà un bilan',
    message:
      'Il n’y a qu’un bilan par jour. Le remplacer écrase ses soldes et sa note.',
    openSnapshot: 'Ouvrir ce bilan',
    replace: 'Le remplacer',
  },
  delete: {
    action: 'Supprimer le bilan',
    title: 'Supprimer ce bilan ?',
    message:
      'Les soldes du {{date}} seront supprimés définitivement. Vos opérations et vos autres bilans sont conservés.',
    done: 'Bilan supprimé',
  },
};
