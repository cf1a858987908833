import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  generate: 'Generar',
  regenerate: 'Generar de nuevo',
  writing: 'Escribiendo…',
  ready: 'Tu resumen está listo.',
  noSummary: 'Aún sin resumen',
  prompt:
    'Lee en pocas líneas adónde fue tu dinero, qué destacó y cómo se compara con el periodo anterior.',
  byline: 'Escrito por IA · {{date}}',
  savingsRate: 'Ahorrado',
  unchanged: 'No ha cambiado nada: el resumen está al día.',
  outdated: {
    figures: 'Este periodo ha cambiado desde que se escribió el resumen.',
    language:
      'Escrito en otro idioma. Genéralo de nuevo para leerlo en español.',
  },
  hidden: {
    message: 'El resumen está oculto, igual que tus importes.',
    action: 'Mostrar',
  },
  earlier: 'Anteriores',
  showMore: 'Mostrar más',
  empty: {
    title: 'Nada registrado en este periodo',
    message:
      'Un resumen necesita al menos un movimiento. Añade uno o elige otro periodo.',
  },
  excluded: {
    title: 'Aún no hay totales que resumir',
    message: 'Ningún movimiento de este periodo se pudo convertir a tu moneda.',
  },
  offer: {
    title: 'Tu dinero, en claro',
    message:
      'La IA resume cualquier periodo, de un día a un año: tus principales categorías, lo inusual, la comparación y cuánto ahorraste.',
  },
};
