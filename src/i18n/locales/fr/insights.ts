import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  generate: 'Générer',
  regenerate: 'Générer à nouveau',
  writing: 'Rédaction…',
  ready: 'Votre résumé est prêt.',
  noSummary: 'Pas encore de résumé',
  prompt:
    'Lisez en quelques lignes où est allé votre argent, ce qui ressort et l’écart avec la période précédente.',
  byline: 'Rédigé par IA · {{date}}',
  savingsRate: 'Épargné',
  unchanged: 'Rien n’a changé, ce résumé est à jour.',
  outdated: {
    figures: 'Cette période a changé depuis la rédaction du résumé.',
    language:
      'Rédigé dans une autre langue. Générez-le à nouveau pour le lire en français.',
  },
  hidden: {
    message: 'Le résumé est masqué, comme vos montants.',
    action: 'Afficher',
  },
  earlier: 'Précédents',
  showMore: 'Afficher plus',
  empty: {
    title: 'Rien d’enregistré sur cette période',
    message:
      'Un résumé demande au moins une opération. Ajoutez-en une ou changez de période.',
  },
  excluded: {
    title: 'Pas encore de totaux à résumer',
    message:
      'Aucune opération de cette période n’a pu être convertie dans votre devise.',
  },
  offer: {
    title: 'Votre argent, en clair',
    message:
      'L’IA résume toute période, d’un jour à un an : vos principales catégories, l’inhabituel, la comparaison et ce que vous avez épargné.',
  },
};
