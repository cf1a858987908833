import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Busquemos tu punto de partida',
    title: 'Tu patrimonio empieza aquí',
    message:
      'Anota lo que tienes y lo que debes hoy. Entre balances, tus ingresos y gastos mantienen la cifra al día.',
    addSnapshot: 'Añadir tu primer balance',
  },
  noSnapshot: {
    heading: 'A un balance de ver tu patrimonio',
    message:
      'Anota lo que tienes y lo que debes. Después, tus movimientos mantienen la cifra al día.',
  },
  header: {
    hideAmounts: 'Ocultar importes',
    showAmounts: 'Mostrar importes',
  },
  netWorth: {
    snapshot: 'Patrimonio neto · real',
    estimate: 'Patrimonio neto · estimado',
    hint: 'Muestra cómo se calcula',
    since: 'desde el {{date}}',
    firstSnapshot: 'Tu primer balance',
  },
  sum: {
    title: 'Cómo se calcula',
    snapshot: 'Último balance',
    estimateTotal: 'Estimado hoy',
    estimateNote:
      'Los mercados y los tipos de cambio no mueven la estimación. Entran con tu próximo balance.',
    snapshotNote:
      'Un balance refleja el final de su día. Los movimientos vuelven a contar a partir de mañana.',
  },
  updateBalances: 'Actualizar saldos',
  overdue: {
    title: 'Toca un nuevo balance',
    message:
      'El último tiene {{dayCount, integer}} días. Uno nuevo pone la estimación al día.',
  },
  chart: {
    title: 'Evolución',
    snapshot: 'Balance',
    estimate: 'Estimado',
    lookUp: 'Consultar un día',
    range: 'Intervalo del gráfico',
    singlePoint: 'Tu primer punto. La línea empieza aquí.',
  },
  ranges: {
    month: {
      label: '1M',
      name: 'último mes',
    },
    half: {
      label: '6M',
      name: 'últimos 6 meses',
    },
    year: {
      label: '1A',
      name: 'último año',
    },
    all: {
      label: 'Todo',
      name: 'todo el historial',
    },
  },
  allocation: {
    title: 'Lo que tienes y debes',
    assets: 'Activos el {{date}}',
    liabilities: 'Deudas el {{date}}',
  },
  insights: {
    title: '{{month}} en pocas palabras',
    message: 'Mira qué cambió y por qué',
  },
  recent: {
    title: 'Recientes',
    viewAll: 'Ver todo',
    emptyMessage: 'Ingresos y gastos mueven tu estimación',
  },
};
