import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  lastBackup: 'Última copia: {{date}}',
  noBackup: 'Aún no hay copia',
  message:
    'Tus datos están en este teléfono. Guarda una copia en otro lugar, lista para el próximo.',
  empty: {
    title: '¿Vienes de otro teléfono?',
    message:
      'Aquí aún no hay nada que copiar. Restaura una copia para seguir donde lo dejaste.',
  },
  backUp: 'Crear una copia',
  restore: 'Restaurar una copia',
  shared: 'Copia creada',
  contents: {
    title: 'Qué incluye una copia',
    settings:
      'También incluye tu moneda, los formatos y el idioma, pero no la suscripción, el bloqueo ni el permiso de IA.',
    privacy:
      'El archivo no está cifrado. Guárdalo donde solo tú puedas abrirlo.',
  },
  tables: {
    snapshots: 'Balances',
    transactions: 'Movimientos',
    series: 'Series',
    categories: 'Tus categorías',
    rates: 'Tipos de cambio',
    summaries: 'Resúmenes',
  },
  progress: {
    backingUp: 'Preparando tu copia…',
    checking: 'Comprobando el archivo…',
    restoring: 'Restaurando tus datos…',
  },
  failures: {
    backingUp: 'No se creó la copia',
    checking: 'No se pudo abrir el archivo',
    restoring: 'No se restauró nada',
  },
  preview: {
    title: '¿Restaurar esta copia?',
    date: 'Copia del {{date}}',
    current: 'Ahora',
    backup: 'Copia',
    comparison:
      '{{name}}: {{currentCount, integer}} ahora, {{backupCount, integer}} en la copia',
    warning:
      'La copia sustituye todos tus registros en este teléfono. No se puede deshacer.',
    newerEntries_one:
      'Perderías {{count, integer}} registro que añadiste después.',
    newerEntries_other:
      'Perderías {{count, integer}} registros que añadiste después.',
    replace: 'Sustituir mis datos',
    restore: 'Restaurar',
  },
  restored: {
    title: 'Tus datos han vuelto',
    message: 'Todo lo que había en la copia está ahora en este teléfono.',
    occurrences_one:
      'Se añadió {{count, integer}} movimiento periódico vencido desde entonces.',
    occurrences_other:
      'Se añadieron {{count, integer}} movimientos periódicos vencidos desde entonces.',
    settingsFailure:
      'Solo faltan los formatos y el idioma, que no se pudieron guardar. Puedes elegirlos en Ajustes.',
  },
  problems: {
    unchanged: 'Tus datos no han cambiado.',
    chooseAnother: 'Elegir otro archivo',
    notBackup: {
      title: 'Esto no es una copia',
      message:
        'Busca un archivo cuyo nombre empiece por «dotworth-backup». Para una hoja de cálculo, usa la importación de Ajustes.',
    },
    notUtf8: {
      title: 'No se puede leer el archivo',
      message:
        'No es texto UTF-8: o no es una copia, u otra app la volvió a guardar. Usa el archivo original.',
    },
    newerVersion: {
      title: 'Actualiza Dotworth primero',
      message:
        'Esta copia se creó con una versión más reciente. Actualiza la app y luego restáurala.',
    },
    incomplete: {
      title: 'Esta copia está incompleta',
      message:
        'Falta parte del archivo. Vuelve a descargarlo o copiarlo, o elige una copia anterior.',
    },
    damaged: {
      title: 'Esta copia está dañada',
      invalidLine:
        'La línea {{lineNumber, integer}} del archivo no es la que escribió Dotworth.',
      duplicateRecord:
        'La línea {{lineNumber, integer}} del archivo repite un registro anterior.',
      missingReference:
        'La línea {{lineNumber, integer}} pertenece a una categoría, un balance o una serie que no está en el archivo.',
      wrongCategoryKind:
        'La línea {{lineNumber, integer}} del archivo tiene una categoría de otro tipo.',
      wrongConversion:
        'Los importes de la línea {{lineNumber, integer}} del archivo no coinciden entre sí.',
    },
  },
};
