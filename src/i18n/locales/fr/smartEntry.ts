import type { smartEntry as english } from '../en/smartEntry';

export const smartEntry: typeof english = {
  modes: {
    label: 'Mode de saisie',
    manual: 'Manuelle',
    smart: 'Intelligente',
  },
  text: {
    label: 'Décrivez vos opérations',
    placeholder:
      'Écrivez vos dépenses ou revenus, ou maintenez le micro et parlez.',
    empty: 'Écrivez ou dictez d’abord au moins une opération.',
    tooLong:
      'Raccourcissez à {{characterCount}} caractères. Rien n’a été coupé.',
  },
  parse: 'Analyser',
  examples: {
    title: 'Essayez par exemple',
    several: 'Café 3,50, courses 42, salaire 4000',
    currency: 'Taxi 18 CHF hier',
    recurring: 'Sport 49 par mois',
  },
  progress: {
    transcribing: 'Transcription…',
    parsing: 'Analyse en cours…',
  },
  noEntries:
    'Aucune opération dans ce texte. Indiquez l’objet et le montant de chacune.',
  rejected: {
    named:
      '« {{note}} » est ignoré : {{field}} est inutilisable. Reformulez ou passez en saisie manuelle.',
    unnamed:
      'Une opération est ignorée : {{field}} est inutilisable. Reformulez ou passez en saisie manuelle.',
    fields: {
      type: 'le type',
      amount: 'le montant',
      currency: 'la devise',
      date: 'la date',
      recurrence: 'la récurrence',
    },
  },
  drafts: {
    title_one: '{{count, integer}} brouillon',
    title_other: '{{count, integer}} brouillons',
    hint: 'Touchez pour modifier',
    remove: 'Retirer {{name}}',
    removed: 'Brouillon retiré',
    edit: 'Modifier le brouillon',
    update: 'Mettre à jour',
  },
  replace: {
    title: 'Remplacer vos brouillons ?',
    message: 'Une nouvelle analyse annule vos modifications.',
    confirm: 'Remplacer',
  },
  save: {
    action: 'Tout enregistrer',
    note: 'Rien n’est enregistré sans votre accord.',
    textChanged:
      'Le texte a changé. Analysez-le pour actualiser les brouillons.',
    done_one: '{{count, integer}} opération enregistrée',
    done_other: '{{count, integer}} opérations enregistrées',
  },
  voice: {
    record: 'Dicter',
    stop: 'Arrêter l’enregistrement',
    listening: 'À l’écoute…',
    holdHint: 'Relâchez pour finir · glissez pour annuler',
    cancelHint: 'Relâchez pour annuler',
    tapHint: 'Touchez à nouveau le micro pour finir',
    openSettings: 'Réglages',
    errors: {
      denied: 'Dotworth n’a pas accès au micro. Vous pouvez toujours écrire.',
      tooShort: 'Maintenez le micro pendant que vous parlez, puis relâchez.',
      tooShortTap:
        'C’était trop court. Touchez le micro, parlez, puis touchez-le à nouveau.',
      silent: 'Aucun son capté. Parlez plus près du téléphone et réessayez.',
      interrupted:
        'L’enregistrement a été interrompu et rien n’a été envoyé. Réessayez.',
    },
  },
};
