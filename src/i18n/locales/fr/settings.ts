import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  groups: {
    display: 'Affichage',
    privacy: 'Confidentialité',
    data: 'Vos données',
  },
  numberFormat: 'Format des nombres',
  dateFormat: 'Format de date',
  dateFormats: {
    DMY: 'Jour, mois, année',
    MDY: 'Mois, jour, année',
    YMD: 'Année, mois, jour',
  },
  currencyChange: {
    title: 'Afficher les totaux en {{currency}} ?',
    confirm: 'Passer en {{currency}}',
    progress: 'Conversion de vos montants…',
    noEntries:
      'Il n’y a encore rien à convertir, et vous pourrez changer à tout moment.',
    entries_one:
      '{{count, integer}} montant est converti au taux de sa date. Le montant d’origine est conservé, vous pourrez donc revenir en arrière.',
    entries_other:
      '{{count, integer}} montants sont convertis au taux de leur date. Les montants d’origine sont conservés, vous pourrez donc revenir en arrière.',
    unreachable: 'Les taux sont inaccessibles pour le moment.',
    pending_one:
      '{{count, integer}} montant utiliserait un taux antérieur en attendant le sien.',
    pending_other:
      '{{count, integer}} montants utiliseraient un taux antérieur en attendant le leur.',
    missing_one:
      '{{count, integer}} montant serait exclu des totaux tant qu’il n’a pas de taux.',
    missing_other:
      '{{count, integer}} montants seraient exclus des totaux tant qu’ils n’ont pas de taux.',
    tooLarge_one:
      '{{count, integer}} montant est trop grand pour être converti et serait exclu.',
    tooLarge_other:
      '{{count, integer}} montants sont trop grands pour être convertis et seraient exclus.',
  },
  about: {
    title: 'À propos de Dotworth',
    version: 'Version {{version}}',
    privacy: 'Ce qui quitte votre téléphone',
    records: {
      title: 'Vos données restent ici',
      message:
        'Il n’y a pas de compte. Si la sauvegarde de votre téléphone est activée, elle inclut vos données. Les exports ne vont que là où vous les envoyez.',
    },
    rateRequests: {
      title: 'Taux de change',
      message:
        'Avec une deuxième devise, Dotworth demande les taux à son serveur. Il envoie les devises, les dates et la version de l’app, jamais les montants.',
    },
    ai: {
      title: 'L’IA, sur demande uniquement',
      message:
        'Avec votre accord, le texte ou l’enregistrement et les noms de vos catégories, ou les totaux et les dix plus grosses opérations d’une période, passent par notre serveur vers un fournisseur d’IA. Notre serveur n’en garde rien.',
    },
    tracking: {
      title: 'Ni publicité ni suivi',
      message:
        'Dotworth n’a ni publicité ni mesure d’audience, et vos données ne sont jamais vendues.',
    },
    credits: 'Crédits',
    rateSources: {
      title: 'Données de change',
      message:
        'Taux de référence de l’euro de la Banque centrale européenne, qui les fournit gratuitement, et currency-api de Fawaz Ahmed (CC0). Dotworth calcule les taux croisés.',
    },
    design: {
      title: 'Police et icônes',
      message:
        'Commissioner, de Kostas Bartsokas (SIL Open Font License), et icônes Lucide (licence ISC).',
    },
    translations: {
      title: 'Traductions',
      message:
        'Les textes allemands, espagnols et français ont été produits par un modèle.',
    },
  },
};
