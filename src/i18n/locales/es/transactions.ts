import type { transactions as english } from '../en/transactions';

export const transactions: typeof english = {
  search: 'Buscar en las notas',
  notInTotals: 'Fuera de los totales',
  totalTooLarge: 'Total demasiado grande',
  upcoming: {
    title: 'Próximos',
    caption: 'Aún fuera de los totales',
    showAll: 'Ver los {{entryCount, integer}}',
    showFewer: 'Ver menos',
  },
  filters: {
    typePlaceholder: 'Tipo',
    datePlaceholder: 'Fecha',
    allTypes: 'Todo tipo',
    categories: 'Categorías',
    categoryCount_one: '{{count, integer}} categoría',
    categoryCount_other: '{{count, integer}} categorías',
    showAllCategories: 'Ver todas las categorías',
    showCategories_one: 'Ver {{count, integer}} categoría',
    showCategories_other: 'Ver {{count, integer}} categorías',
    deselect: 'Quitar',
    clear: 'Quitar filtros',
  },
  dates: {
    any: 'Cualquier fecha',
    thisWeek: 'Esta semana',
    thisMonth: 'Este mes',
    lastMonth: 'El mes pasado',
    thisYear: 'Este año',
    lastYear: 'El año pasado',
    custom: 'Otro periodo',
    from: 'Desde',
    to: 'Hasta',
    apply: 'Ver este periodo',
  },
  matchCount_one: '{{count, integer}} movimiento',
  matchCount_other: '{{count, integer}} movimientos',
  matchTotal: 'Total de los movimientos encontrados',
  empty: {
    title: 'Aún no hay movimientos',
    message:
      'Anota lo que gastas e ingresas y tu patrimonio neto seguirá al día entre balances.',
  },
  noMatch: {
    title: 'Sin resultados',
    message: 'Prueba con otra palabra, un periodo más amplio o menos filtros.',
  },
};
