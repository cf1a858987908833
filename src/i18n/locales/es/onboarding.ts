import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Paso {{stepNumber}} de {{stepCount}}',
  privacyNote: 'Sin cuenta. Se guarda en tu teléfono.',
  welcome: {
    title: 'Conoce tu patrimonio, cada día',
    message: 'Patrimonio y gastos, juntos en un solo lugar.',
    start: 'Empezar',
    snapshots: {
      title: 'Haz un balance',
      message: 'Lo que tienes y lo que debes en un día',
    },
    estimates: {
      title: 'Mira los días intermedios',
      message: 'Ingresos y gastos unen los puntos',
    },
    currencies: {
      title: 'Usa cualquier moneda',
      message: 'Más de 150, al cambio de cada día',
    },
  },
  formats: {
    title: 'Moneda y formatos',
    message: 'Partimos de los ajustes de tu teléfono.',
    example: 'Ejemplo: patrimonio neto el {{date}}',
    numbers: 'Números',
    dates: 'Fechas',
  },
};
