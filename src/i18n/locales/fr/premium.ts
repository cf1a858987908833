import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Dotworth Premium',
  plan: 'Formule',
  renewalDate: 'Renouvellement',
  plans: {
    monthly: 'Mensuel',
    yearly: 'Annuel',
  },
  paywall: {
    headline: 'Dites-le.\nC’est noté.',
    text: {
      title: 'Écrivez à votre façon',
      message: 'Plusieurs opérations en une phrase',
    },
    voice: {
      title: 'Ou parlez, tout simplement',
      message: 'Maintenez, parlez, vérifiez, enregistrez',
    },
    summaries: {
      title: 'Des résumés dans votre langue',
      message: 'D’une journée à une année entière',
    },
    discount: '−{{percent}}',
    billing: {
      monthly: 'Facturé chaque mois',
      yearly: '{{price}} par mois',
    },
    subscribe: {
      monthly: 'S’abonner pour {{price}} par mois',
      yearly: 'S’abonner pour {{price}} par an',
    },
    loading: 'Chargement des prix…',
    restore: 'Restaurer l’achat',
    terms:
      'Renouvelé jusqu’à résiliation. Sans publicité, et vos données ne sont jamais vendues.',
    notices: {
      cancelled: 'Achat annulé. Rien ne vous a été facturé.',
      pending:
        'Votre achat attend une approbation. Premium s’activera dès que la boutique l’aura confirmé.',
      unavailable:
        'La boutique est indisponible pour le moment. Vérifiez votre connexion et réessayez.',
      nothingToRestore: 'Ce compte n’a aucun abonnement actif à restaurer.',
    },
  },
  success: {
    title: 'Bienvenue dans Premium',
    message: 'La saisie intelligente, la voix et les résumés sont prêts.',
  },
  card: {
    title: 'Premium · {{plan}}',
    renewal: 'Renouvellement le {{date}}',
    features: 'Saisie intelligente, voix et résumés',
    retryHint: 'Connectez-vous, puis touchez pour vérifier',
  },
  manage: {
    action: 'Gérer l’abonnement',
    message:
      'Modifiez ou résiliez votre formule dans la boutique. Vos données et résumés restent sur ce téléphone.',
    failure:
      'La boutique ne s’est pas ouverte. Ouvrez son application, puis Abonnements.',
  },
  unverified: {
    title: 'Impossible de vérifier l’abonnement',
    message:
      'Dotworth n’a pas pu joindre la boutique depuis plus de {{dayCount}} jours. Connectez-vous et réessayez pour continuer avec Premium.',
    failure: 'La boutique reste injoignable. Vérifiez votre connexion.',
  },
  consent: {
    title: 'Autoriser l’IA ?',
    message:
      'À votre demande, ces données vont à notre fournisseur d’IA. Le serveur de Dotworth les transmet sans rien garder.',
    text: {
      title: 'Saisie intelligente',
      message:
        'Votre texte, vos catégories de revenus et de dépenses, votre devise et la date du jour.',
    },
    voice: {
      title: 'Voix',
      message: 'Votre enregistrement, pour le transcrire.',
    },
    summaries: {
      title: 'Résumés',
      message:
        'Votre langue, les totaux par catégorie de la période et de la précédente, et ses {{transactionCount}} plus grosses opérations : montant, date, catégorie et les {{characterCount}} premiers caractères de la note.',
    },
    footnote:
      'Les bilans et le patrimoine net ne sont jamais envoyés. Vous pouvez le désactiver dans les Réglages.',
    accept: 'Autoriser',
    decline: 'Pas maintenant',
    setting: 'Autoriser le traitement par IA',
    revoked: 'Le traitement par IA est désactivé. Vos résumés sont conservés.',
  },
  unlock: 'Débloquer avec Premium',
};
