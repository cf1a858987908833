import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  groups: {
    display: 'Visualización',
    privacy: 'Privacidad',
    data: 'Tus datos',
  },
  numberFormat: 'Formato de números',
  dateFormat: 'Formato de fecha',
  dateFormats: {
    DMY: 'Día, mes, año',
    MDY: 'Mes, día, año',
    YMD: 'Año, mes, día',
  },
  currencyChange: {
    title: '¿Mostrar los totales en {{currency}}?',
    confirm: 'Cambiar a {{currency}}',
    progress: 'Convirtiendo tus registros…',
    noEntries:
      'Aún no hay nada que convertir y puedes volver a cambiar cuando quieras.',
    entries_one:
      '{{count, integer}} registro se convierte al cambio de su día. Su importe original se conserva, así que puedes volver atrás.',
    entries_other:
      '{{count, integer}} registros se convierten al cambio de su día. Los importes originales se conservan, así que puedes volver atrás.',
    unreachable: 'Ahora no se pueden obtener los tipos.',
    pending_one:
      '{{count, integer}} registro usaría un tipo anterior hasta que llegue el suyo.',
    pending_other:
      '{{count, integer}} registros usarían un tipo anterior hasta que llegue el suyo.',
    missing_one:
      '{{count, integer}} registro quedaría fuera de los totales hasta tener un tipo.',
    missing_other:
      '{{count, integer}} registros quedarían fuera de los totales hasta tener un tipo.',
    tooLarge_one:
      '{{count, integer}} registro es demasiado grande para convertirlo y quedaría fuera.',
    tooLarge_other:
      '{{count, integer}} registros son demasiado grandes para convertirlos y quedarían fuera.',
  },
  about: {
    title: 'Acerca de Dotworth',
    version: 'Versión {{version}}',
    privacy: 'Qué sale de tu teléfono',
    records: {
      title: 'Tus datos se quedan aquí',
      message:
        'No hay cuenta. Si la copia de seguridad de tu teléfono está activada, incluye tus datos. Las exportaciones solo van adonde tú las envíes.',
    },
    rateRequests: {
      title: 'Tipos de cambio',
      message:
        'Con una segunda moneda, Dotworth pide los tipos a su servidor. Envía monedas, fechas y la versión de la app, nunca importes.',
    },
    ai: {
      title: 'IA, solo si la pides',
      message:
        'Con tu consentimiento, el texto o la grabación y los nombres de tus categorías, o los totales y los diez mayores movimientos de un periodo, pasan por nuestro servidor a un proveedor de IA. Nuestro servidor no guarda nada.',
    },
    tracking: {
      title: 'Sin anuncios ni rastreo',
      message:
        'Dotworth no tiene publicidad ni analíticas, y tus datos nunca se venden.',
    },
    credits: 'Créditos',
    rateSources: {
      title: 'Datos de cambio',
      message:
        'Tipos de referencia del euro del Banco Central Europeo, que los ofrece gratis, y currency-api de Fawaz Ahmed (CC0). Dotworth calcula los tipos cruzados.',
    },
    design: {
      title: 'Tipografía e iconos',
      message:
        'Commissioner, de Kostas Bartsokas (SIL Open Font License), e iconos de Lucide (licencia ISC).',
    },
    translations: {
      title: 'Traducciones',
      message:
        'Los textos en alemán, español y francés los ha generado un modelo.',
    },
  },
};
