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
    spent: 'Gastado',
    showTransactions: 'Muestra sus movimientos',
    less: '{{percent}} menos frente a {{period}}',
    more: '{{percent}} más frente a {{period}}',
    same: 'Casi igual frente a {{period}}',
    none: 'En este periodo solo hay ingresos.',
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
