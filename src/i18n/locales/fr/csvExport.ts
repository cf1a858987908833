import type { csvExport as english } from '../en/csvExport';

export const csvExport: typeof english = {
  title: 'Exporter en CSV',
  description:
    'Choisissez quoi partager. Le fichier s’ouvre dans n’importe quel tableur.',
  snapshotCount_one: '{{count, integer}} bilan',
  snapshotCount_other: '{{count, integer}} bilans',
  lineCount_one: '{{count, integer}} solde',
  lineCount_other: '{{count, integer}} soldes',
  transactionCount_one: '{{count, integer}} opération',
  transactionCount_other: '{{count, integer}} opérations',
  noRecords: 'Rien d’enregistré pour l’instant',
  privacyNote:
    'Le fichier n’est pas chiffré : quiconque le détient peut lire vos montants et vos notes.',
  progress: 'Préparation du fichier…',
  failure: 'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre.',
  empty: {
    title: 'Rien à exporter pour l’instant',
    message:
      'Dès que vous aurez un bilan ou une opération, vous pourrez les partager ici.',
  },
};
