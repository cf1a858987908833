import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  editTitle: 'Editar movimiento',
  type: 'Tipo',
  types: {
    expense: 'Gasto',
    income: 'Ingreso',
  },
  amount: 'Importe',
  currencyLabel: 'Moneda: {{currency}}',
  save: {
    expense: 'Guardar gasto',
    income: 'Guardar ingreso',
    changes: 'Guardar cambios',
  },
  saved: {
    expense: 'Gasto guardado',
    income: 'Ingreso guardado',
    changes: 'Cambios guardados',
  },
  conversion: {
    loading: 'Obteniendo el tipo de cambio…',
    missing: 'Fuera de los totales hasta tener el cambio',
    tooLarge: 'Demasiado grande para convertirlo: queda fuera de los totales',
    hint: 'Muestra el tipo de cambio o permite introducir uno',
  },
  category: {
    more: 'Más',
    moreLabel: 'Más categorías',
    archived: 'Archivada',
    missing: 'Elige una categoría.',
  },
  notePlaceholder: 'Opcional',
  repeat: 'Repetir',
  recurrences: {
    none: 'Nunca',
    weekly: 'Semanal',
    monthly: 'Mensual',
    yearly: 'Anual',
  },
  nextDates: 'Próximas: {{firstDate}} y {{secondDate}}',
  end: {
    label: 'Termina',
    never: 'Sin fecha final',
    onDate: 'En una fecha',
    pickerTitle: 'Fecha final',
    beforeDate: 'Elige una fecha final a partir del {{date}}.',
  },
  notices: {
    upcoming:
      'Este movimiento es futuro. Contará en tus totales desde el {{date}}.',
    dueOccurrences_one:
      'Al guardar también se añade {{count, integer}} repetición ya vencida.',
    dueOccurrences_other:
      'Al guardar también se añaden {{count, integer}} repeticiones ya vencidas.',
    transfer:
      'Mover dinero entre tus saldos o pagar una tarjeta no es ni ingreso ni gasto.',
    snapshot:
      'El balance de ese día ya incluye este movimiento, así que tu patrimonio neto no cambia.',
    snapshotShort: 'Ya incluido en el balance de ese día',
  },
  series: {
    ended: 'Finalizada',
    editTitle: 'Cambiar un movimiento periódico',
    editMessages: {
      details: 'Los movimientos anteriores no cambian en ningún caso.',
      movedPastEnd:
        'La nueva fecha es posterior al fin de la serie, así que solo cambia este movimiento.',
      recurrenceChanged:
        'Los movimientos posteriores de la serie se sustituyen según la nueva frecuencia. Los anteriores se conservan.',
      recurrenceRemoved:
        'La serie termina con este movimiento y se eliminan los posteriores. Para conservarlos, usa «Dejar de repetir».',
      shortened:
        'Se eliminan los movimientos de la serie posteriores a la nueva fecha final.',
      extended: 'La serie continúa y se añaden los movimientos ya vencidos.',
    },
    scopes: {
      single: 'Solo este',
      future: 'Este y los siguientes',
    },
    stop: 'Dejar de repetir',
    stopTitle: '¿Dejar de repetir?',
    stopMessage:
      'No se añadirán más movimientos. Los ya registrados se conservan.',
    stopped: 'Serie detenida',
  },
  deletion: {
    label: 'Eliminar movimiento',
    title: 'Eliminar un movimiento periódico',
    message:
      'Si eliminas solo este, la serie continúa. Eliminar toda la serie borra también sus movimientos pasados.',
    wholeSeries: 'Toda la serie',
    deleted_one: 'Movimiento eliminado',
    deleted_other: '{{count, integer}} movimientos eliminados',
  },
};
