import type { snapshots as english } from '../en/snapshots';

export const snapshots: typeof english = {
  new: 'Nuevo balance',
  edit: 'Editar balance',
  saved: 'Balance guardado',
  showChange: 'Qué cambió',
  enterRate: 'Introducir tipo',
  balanceCount_one: '{{count, integer}} saldo',
  balanceCount_other: '{{count, integer}} saldos',
  list: {
    subtitle: 'Lo que tienes y debes',
    updatedToday: 'Actualizado hoy',
    updated_one: 'Actualizado hace {{count, integer}} día',
    updated_other: 'Actualizado hace {{count, integer}} días',
    emptyTitle: 'Aún no hay balances',
    emptyMessage:
      'Un balance recoge tus saldos de un día. Con uno al mes verás hacia dónde vas.',
    secondSnapshotHint:
      'Tu próximo balance parte de estos saldos, así que solo escribes lo que cambió.',
  },
  detail: {
    title: 'Balance',
    removed: 'Quitado',
    excluded: 'Sin incluir',
  },
  change: {
    title: 'Cambios desde el {{date}}',
    parts: {
      cashFlow: 'Ingresos menos gastos',
      residual: 'Mercados y todo lo demás',
      fxEffect: 'Tipos de cambio',
    },
    explanations: {
      cashFlow: 'Los movimientos que anotaste entre los dos balances.',
      residual:
        'El resto: ganancias y pérdidas, intereses, revalorizaciones y lo que no anotaste.',
      fxEffect:
        'Cuánto cambió el valor de tus saldos anteriores en otras monedas por el tipo de cambio.',
    },
    explain: 'Explicar',
    hideExplanation: 'Ver menos',
    firstTitle: 'Tu punto de partida',
    firstMessage:
      'No hay un balance anterior con el que comparar. Los siguientes muestran qué cambió y por qué.',
    missingRates_one:
      'Falta un tipo de cambio, así que aún no se puede calcular.',
    missingRates_other:
      'Faltan tipos de cambio, así que aún no se puede calcular.',
    enterRate: 'Introducir tipo de {{currency}}',
  },
  editor: {
    save: 'Guardar balance',
    next: 'Siguiente',
    add: {
      asset: 'Añadir',
      liability: 'Añadir',
    },
    addLabel: {
      asset: 'Añadir activo',
      liability: 'Añadir deuda',
    },
    addCategory: 'Añadir {{name}}',
    starterHint: {
      asset: 'Toca lo que tienes y escribe su saldo.',
      liability: 'Toca lo que debes, incluidos los descubiertos.',
    },
    notePlaceholder: 'Algo que quieras recordar',
    noLines: 'Añade al menos un activo o una deuda.',
    excluded_one: 'Los totales no incluyen {{count, integer}} saldo.',
    excluded_other: 'Los totales no incluyen {{count, integer}} saldos.',
    missingRate: 'Sin tipo para {{currencies}}.',
    loadingRate: 'Consultando {{currencies}}.',
  },
  line: {
    title: {
      asset: 'Activo',
      liability: 'Deuda',
    },
    edit: 'Editar {{name}}',
    amount: 'Importe de {{name}}',
    amountPlaceholder: 'Importe',
    showAmount: 'Mostrar y editar el importe de {{name}}',
    currency: 'Moneda de {{name}}: {{currency}}',
    label: 'Etiqueta',
    labelPlaceholder: 'Etiqueta (opcional)',
    addLabel: 'Poner etiqueta',
    new: 'Nuevo',
    unchanged: 'Igual que el {{date}}',
    previousAmount: 'antes {{amount}}',
    laterAmount: '{{amount}} el {{date}}',
    negative: {
      asset:
        'Una cuenta en descubierto es dinero que debes. Anótala como deuda, sin el signo menos.',
      liability:
        'Escribe lo que debes sin el signo menos. Una tarjeta con saldo a favor es un activo.',
    },
    move: {
      asset: 'Mover a deudas',
      liability: 'Mover a activos',
    },
    moveHint: {
      asset: 'Para una cuenta en descubierto',
      liability: 'Para una tarjeta con saldo a favor',
    },
    remove: 'Quitar de este balance',
    removed: 'Se quitó {{name}}',
  },
  conflict: {
    banner: 'El {{date}} ya tiene un balance. Ábrelo o elige otra fecha.',
    open: 'Abrir',
    title: 'El {{date}} ya tiene un balance',
    message:
      'Solo hay un balance por día. Al reemplazarlo se sobrescriben sus saldos y su nota.',
    openSnapshot: 'Abrir ese balance',
    replace: 'Reemplazarlo',
  },
  delete: {
    action: 'Eliminar balance',
    title: '¿Eliminar este balance?',
    message:
      'Los saldos del {{date}} se eliminarán para siempre. Tus movimientos y los demás balances se conservan.',
    done: 'Balance eliminado',
  },
};
