import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  charts: 'Gráficos',
  insights: 'Resúmenes',
  period: {
    previous: 'Periodo anterior',
    next: 'Periodo siguiente',
    pickDate: 'Ir a una fecha',
    type: 'Periodo',
    typeLabel: 'Periodo: {{type}}',
  },
  spending: {
    title: 'Gastos por categoría',
    spent: 'Gastado',
    less: '{{percent}} menos',
    more: '{{percent}} más',
    same: 'Casi igual',
    comparedWith: 'frente a {{period}}',
    showTransactions: 'Muestra sus movimientos',
    noneTitle: 'Sin gastos en este periodo',
    noneMessage: 'Solo hay ingresos registrados.',
  },
  cashFlow: {
    title: 'Ingresos y gastos',
    description: '{{period}}: ingresos {{income}}, gastos {{expenses}}',
  },
  empty: {
    title: 'Nada registrado en este periodo',
    message:
      'Añade un movimiento o elige otro periodo para ver adónde va tu dinero.',
  },
};
