import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  editTitle: 'Modifier l’opération',
  type: 'Type',
  types: {
    expense: 'Dépense',
    income: 'Revenu',
  },
  amount: 'Montant',
  currencyLabel: 'Devise : {{currency}}',
  save: {
    expense: 'Enregistrer la dépense',
    income: 'Enregistrer le revenu',
    changes: 'Enregistrer les modifications',
  },
  saved: {
    expense: 'Dépense enregistrée',
    income: 'Revenu enregistré',
    changes: 'Modifications enregistrées',
  },
  conversion: {
    loading: 'Recherche du taux de change…',
    missing: 'Hors des totaux en attendant le taux',
    tooLarge: 'Trop élevé pour être converti, donc hors des totaux',
    hint: 'Affiche le taux de change ou permet d’en saisir un',
  },
  category: {
    more: 'Plus',
    moreLabel: 'Plus de catégories',
    archived: 'Archivée',
    missing: 'Choisissez une catégorie.',
  },
  notePlaceholder: 'Facultatif',
  repeat: 'Répéter',
  recurrences: {
    none: 'Jamais',
    weekly: 'Hebdomadaire',
    monthly: 'Mensuel',
    yearly: 'Annuel',
  },
  nextDates: 'Prochaines : {{firstDate}} et {{secondDate}}',
  end: {
    label: 'Fin',
    never: 'Sans date de fin',
    onDate: 'À une date',
    pickerTitle: 'Date de fin',
    beforeDate: 'Choisissez le {{date}} ou une date de fin ultérieure.',
  },
  notices: {
    upcoming:
      'Cette opération est à venir. Dès le {{date}}, elle comptera dans vos totaux.',
    dueOccurrences_one:
      'L’enregistrement ajoute aussi {{count, integer}} répétition déjà échue.',
    dueOccurrences_other:
      'L’enregistrement ajoute aussi {{count, integer}} répétitions déjà échues.',
    transfer:
      'Virer entre vos comptes ou solder une carte n’est ni revenu ni dépense.',
    snapshot:
      'Le bilan de ce jour inclut déjà cette opération : votre patrimoine net ne change pas.',
    snapshotShort: 'Déjà incluse dans le bilan de ce jour',
  },
  series: {
    ended: 'Terminée',
    editTitle: 'Modifier une opération récurrente',
    editMessages: {
      details:
        'Les opérations antérieures restent inchangées dans tous les cas.',
      movedPastEnd:
        'La nouvelle date suit la fin de la série : seule cette opération change.',
      recurrenceChanged:
        'Les opérations suivantes de la série sont remplacées selon le nouveau rythme. Les précédentes restent.',
      recurrenceRemoved:
        'La série s’arrête à cette opération et les suivantes sont supprimées. Pour les garder, utilisez plutôt « Arrêter la série ».',
      shortened:
        'Les opérations de la série postérieures à la nouvelle date de fin sont supprimées.',
      extended:
        'La série continue et les opérations déjà échues sont ajoutées.',
    },
    scopes: {
      single: 'Celle-ci seulement',
      future: 'Celle-ci et les suivantes',
    },
    stop: 'Arrêter la série',
    stopTitle: 'Arrêter la série ?',
    stopMessage:
      'Aucune autre opération ne sera ajoutée. Celles déjà enregistrées restent.',
    stopped: 'Série arrêtée',
  },
  deletion: {
    label: 'Supprimer l’opération',
    title: 'Supprimer une opération récurrente',
    message:
      'Si vous ne supprimez que celle-ci, la série continue. Supprimer toute la série efface aussi ses opérations passées.',
    wholeSeries: 'Toute la série',
    deleted_one: 'Opération supprimée',
    deleted_other: '{{count, integer}} opérations supprimées',
  },
};
