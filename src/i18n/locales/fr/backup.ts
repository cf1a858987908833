import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sauvegarde',
  lastBackup: 'Dernière sauvegarde : {{date}}',
  noBackup: 'Pas encore de sauvegarde',
  message:
    'Vos données sont sur ce téléphone. Gardez-en une copie ailleurs, prête pour le prochain.',
  empty: {
    title: 'Vous changez de téléphone ?',
    message:
      'Il n’y a encore rien à sauvegarder ici. Restaurez une sauvegarde pour reprendre où vous en étiez.',
  },
  backUp: 'Sauvegarder',
  restore: 'Restaurer un fichier',
  shared: 'Sauvegarde créée',
  contents: {
    title: 'Contenu d’une sauvegarde',
    settings:
      'Votre devise, vos formats et votre langue sont inclus, mais pas l’abonnement, le verrouillage ni l’autorisation d’IA.',
    privacy:
      'Le fichier n’est pas chiffré. Conservez-le là où personne d’autre ne peut l’ouvrir.',
  },
  tables: {
    snapshots: 'Bilans',
    transactions: 'Opérations',
    series: 'Séries',
    categories: 'Vos catégories',
    rates: 'Taux de change',
    summaries: 'Résumés',
  },
  progress: {
    backingUp: 'Préparation de la sauvegarde…',
    checking: 'Vérification du fichier…',
    restoring: 'Restauration de vos données…',
  },
  failures: {
    backingUp: 'Aucune sauvegarde créée',
    checking: 'Le fichier ne s’est pas ouvert',
    restoring: 'Rien n’a été restauré',
  },
  preview: {
    title: 'Restaurer cette sauvegarde ?',
    date: 'Sauvegarde du {{date}}',
    current: 'Actuel',
    backup: 'Fichier',
    comparison:
      '{{name}} : {{currentCount, integer}} actuellement, {{backupCount, integer}} dans la sauvegarde',
    warning:
      'La sauvegarde remplace toutes vos saisies sur ce téléphone. Cette action est définitive.',
    newerEntries_one: 'Vous perdriez {{count, integer}} saisie ajoutée depuis.',
    newerEntries_other:
      'Vous perdriez {{count, integer}} saisies ajoutées depuis.',
    replace: 'Remplacer mes données',
    restore: 'Restaurer',
  },
  restored: {
    title: 'Vos données sont de retour',
    message:
      'Tout le contenu de la sauvegarde est maintenant sur ce téléphone.',
    occurrences_one:
      '{{count, integer}} opération récurrente échue depuis a été ajoutée.',
    occurrences_other:
      '{{count, integer}} opérations récurrentes échues depuis ont été ajoutées.',
    settingsFailure:
      'Seuls les formats et la langue n’ont pas pu être enregistrés. Choisissez-les dans les Réglages.',
  },
  problems: {
    unchanged: 'Vos données n’ont pas été modifiées.',
    chooseAnother: 'Choisir un autre fichier',
    notBackup: {
      title: 'Ce n’est pas une sauvegarde',
      message:
        'Cherchez un fichier dont le nom commence par « dotworth-backup ». Pour un tableur, utilisez l’import des Réglages.',
    },
    notUtf8: {
      title: 'Ce fichier est illisible',
      message:
        'Ce n’est pas du texte UTF-8 : ce n’est pas une sauvegarde, ou une autre app l’a réenregistrée. Utilisez le fichier d’origine.',
    },
    newerVersion: {
      title: 'Mettez d’abord Dotworth à jour',
      message:
        'Cette sauvegarde vient d’une version plus récente. Mettez l’app à jour, puis restaurez-la.',
    },
    incomplete: {
      title: 'Cette sauvegarde est incomplète',
      message:
        'Une partie du fichier manque. Téléchargez-le ou copiez-le à nouveau, ou choisissez une sauvegarde antérieure.',
    },
    damaged: {
      title: 'Cette sauvegarde est endommagée',
      invalidLine:
        'La ligne {{lineNumber, integer}} du fichier n’est pas celle que Dotworth a écrite.',
      duplicateRecord:
        'La ligne {{lineNumber, integer}} du fichier répète un élément précédent.',
      missingReference:
        'La ligne {{lineNumber, integer}} dépend d’une catégorie, d’un bilan ou d’une série qui manque dans le fichier.',
      wrongCategoryKind:
        'La ligne {{lineNumber, integer}} du fichier a une catégorie du mauvais type.',
      wrongConversion:
        'Les montants de la ligne {{lineNumber, integer}} du fichier ne concordent pas.',
    },
  },
};
