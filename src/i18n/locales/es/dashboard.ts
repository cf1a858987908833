import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Busquemos tu punto de partida',
    title: 'Tu patrimonio empieza aquí',
    message:
      'Anota lo que tienes y lo que debes hoy. Entre balances, tus ingresos y gastos mantienen la cifra al día.',
    addSnapshot: 'Añadir tu primer balance',
  },
};
