import type { rates as english } from '../en/rates';

export const rates: typeof english = {
  title: 'Taux de change',
  noRate: 'Pas encore de taux',
  datedRate: '{{rate}} (du {{date}})',
  status: {
    final: 'Le taux de référence publié pour ce jour.',
    provisional:
      'Le dernier taux publié. Il sera mis à jour si un plus récent paraît pour ce jour.',
    pending: 'Un taux antérieur, en attendant celui de ce jour.',
    missing:
      'Les montants dans cette devise sont exclus des totaux tant qu’il n’y a pas de taux.',
    manual: 'Le taux que vous avez saisi.',
  },
  ownRate: 'Votre propre taux',
  ownRateHint:
    'Il remplace le taux publié pour tous les montants en {{currency}} de ce jour.',
  invalid: 'Saisissez un nombre supérieur à zéro, sans séparateur de milliers.',
  save: 'Utiliser ce taux',
  remove: 'Supprimer mon taux',
  excluded_one:
    '{{count, integer}} montant en {{currencies}} est exclu des totaux en attendant son taux de change.',
  excluded_other:
    '{{count, integer}} montants en {{currencies}} sont exclus des totaux en attendant leurs taux de change.',
  tooLarge_one:
    '{{count, integer}} montant est trop grand pour être converti exactement et est exclu des totaux.',
  tooLarge_other:
    '{{count, integer}} montants sont trop grands pour être convertis exactement et sont exclus des totaux.',
  stillMissing: {
    title: 'Toujours pas de taux pour {{currency}}',
    unreachable:
      'Les taux sont inaccessibles pour le moment. Dotworth réessaiera à votre retour en ligne, ou vous pouvez saisir le taux vous-même.',
    unpublished:
      'Aucun taux n’est publié pour ce jour. Saisissez-en un et le montant sera de nouveau compté.',
    enter: 'Saisir un taux',
    later: 'Plus tard',
  },
};
