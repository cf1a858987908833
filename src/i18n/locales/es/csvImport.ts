import type { csvImport as english } from '../en/csvImport';

export const csvImport: typeof english = {
  introduction: {
    title: 'Importar desde CSV',
    heading: 'Trae tu historial',
    message:
      'El archivo se lee en este teléfono y no se guarda nada hasta que confirmes.',
    formats: 'Archivos admitidos',
    refusal: 'No se puede importar',
  },
  formats: {
    spreadsheet: {
      name: 'Tu hoja',
      description:
        'Una fila por fecha y una columna por cuenta. Después eliges la categoría y la moneda de cada columna.',
    },
    snapshots: {
      name: 'Balances',
      description:
        'Una fila por saldo, como los exporta Dotworth. Las columnas «label» y «note» son opcionales.',
    },
    transactions: {
      name: 'Movimientos',
      description:
        'Una fila por movimiento, como los exporta Dotworth. La columna «note» es opcional. Las filas importadas no se repiten.',
    },
  },
  chooseFile: 'Elegir un archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  progress: {
    reading: 'Leyendo el archivo…',
    saving: 'Guardando…',
  },
  line: 'Línea {{lineNumber}}',
  lineLabel: 'Línea',
  kinds: {
    asset: 'Activo',
    liability: 'Pasivo',
    income: 'Ingreso',
    expense: 'Gasto',
  },
  fileProblems: {
    duplicateColumn:
      'Dos columnas tienen el mismo nombre: {{names}}. Cambia el nombre de una o elimínala.',
    empty: 'El archivo está vacío.',
    missingColumns:
      'Una lista de movimientos o saldos necesita también estas columnas: {{names}}.',
    noHeader:
      'No se encontró ninguna tabla. Necesita una fila con nombres de columna y, debajo, una columna de fechas, como en los ejemplos. Guárdala como «CSV UTF-8».',
    noRows: 'El archivo tiene nombres de columna, pero ningún importe debajo.',
    notUtf8:
      'El archivo no es texto UTF-8. Ábrelo en tu hoja de cálculo y guárdalo como «CSV UTF-8».',
    secondHeader:
      'En la línea {{lineNumber}} empieza otra tabla con columnas distintas. Guarda cada tabla en su propio archivo.',
    tooLarge:
      'El archivo supera los {{megabytes}} MB. Divídelo por años e importa las partes una a una.',
    unmatchedQuote:
      'La línea {{lineNumber}} tiene unas comillas que no cierran su celda, así que no se distinguen las filas siguientes. Quítalas y vuelve a intentarlo.',
    workbook:
      'Es un libro, no un archivo CSV. Ábrelo en tu hoja de cálculo y guarda la hoja como «CSV UTF-8».',
  },
  rowProblems: {
    categoryTooLong:
      'La categoría «{{value}}» tiene más de {{nameLength}} caracteres.',
    currencyMismatch:
      '«{{value}}» debería estar en {{currency}}, pero indica otra moneda.',
    duplicateDate: 'Una fila anterior ya tiene la fecha «{{value}}».',
    emptyAmount: 'Falta el importe.',
    emptyCategory: 'Falta la categoría.',
    emptyCurrency: 'Falta la moneda.',
    emptyDate: 'Falta la fecha.',
    extraCells:
      'Hay más celdas que nombres de columna. Pon entre comillas el texto o los números que contengan el separador.',
    futureDate:
      '«{{value}}» es una fecha futura, y un balance no puede tenerla.',
    invalidAmount: '«{{value}}» no es un importe. Escribe un número simple.',
    invalidCurrency:
      '«{{value}}» no es un código de moneda admitido, como EUR.',
    invalidDate: '«{{value}}» no es una fecha válida.',
    invalidKind: 'El tipo debe ser «asset» o «liability», no «{{value}}».',
    invalidType: 'El tipo debe ser «income» o «expense», no «{{value}}».',
    tooManyDecimals:
      '«{{value}}» tiene más decimales de los que admite {{currency}}.',
    tooManyDigits: '«{{value}}» tiene más de {{digitCount}} dígitos.',
    zeroAmount: 'Un movimiento no puede ser cero.',
  },
  columns: {
    title: 'Asignar columnas',
    message:
      'Son sugerencias. Toca una columna para cambiar su categoría o moneda, o para omitirla.',
    allSkipped:
      'Se omiten todas las columnas. Toca una y márcala como activo o pasivo para continuar.',
    skipped: 'Omitidas',
    calculated: 'Parece calculada',
    unnamed: 'Columna {{number}}',
    roleLabel: 'Contenido de la columna',
    roles: {
      asset: 'Activo',
      liability: 'Pasivo',
      skip: 'Omitir',
    },
    skipNote:
      'Esta columna se omite. Omite los totales para que ningún saldo cuente dos veces.',
  },
  questions: {
    title: 'Sobre este archivo',
    message:
      'Algunas celdas se pueden leer de varias formas. Cada respuesta vale para todo el archivo.',
    remaining_one: 'Falta {{count, integer}} pregunta',
    remaining_other: 'Faltan {{count, integer}} preguntas',
  },
  prompts: {
    dateOrder: '¿Qué fecha es «{{value}}»?',
    monthDay: '¿A qué día corresponde «{{value}}»?',
    decimalSeparator: '¿Cuánto es «{{value}}»?',
    blankBalance: '¿Qué significa una celda vacía en «{{value}}»?',
  },
  answers: {
    DMY: 'Primero el día',
    MDY: 'Primero el mes',
    YMD: 'Primero el año',
    first: 'Primer día del mes',
    last: 'Último día del mes',
    point: 'Números como 1,234.56',
    comma: 'Números como 1.234,56',
    integer: '{{value}}, un número entero',
    fraction: '{{value}}, con tres decimales',
    unchanged: 'Vacío es sin cambios',
    unchangedNote: 'Se mantiene el saldo anterior',
    zero: 'Vacío es cero',
    zeroNote: 'La cuenta estaba vacía o cerrada',
  },
  debitSign: {
    snapshots: {
      prompt: '¿«{{value}}» es dinero que debes?',
      negative: 'Las deudas son negativas',
      negativeNote: 'Sí, y una positiva es saldo a favor',
      positive: 'Las deudas son positivas',
      positiveNote: 'No, una negativa es saldo a favor',
      either: 'Deudas con ambos signos',
      eitherNote: 'Sí, y las positivas también',
    },
    transactions: {
      prompt: '¿«{{value}}» es dinero que gastaste?',
      negative: 'Los gastos son negativos',
      negativeNote: 'Sí, y uno positivo es un reembolso',
      positive: 'Los gastos son positivos',
      positiveNote: 'No, uno negativo es un reembolso',
      either: 'Gastos con ambos signos',
      eitherNote: 'Sí, y los positivos también',
    },
  },
  preview: {
    title: 'Vista previa',
    nothingNew: 'Nada que añadir',
    nothingNewNote: 'Tus registros quedan como están.',
    duplicates: {
      snapshots_one: '{{count, integer}} balance ya existe y se omite.',
      snapshots_other: '{{count, integer}} balances ya existen y se omiten.',
      transactions_one: '{{count, integer}} movimiento ya existe y se omite.',
      transactions_other:
        '{{count, integer}} movimientos ya existen y se omiten.',
    },
    conflicts_one:
      '{{count, integer}} fecha ya tiene un balance con otros saldos. Se conserva el tuyo y se omite el del archivo.',
    conflicts_other:
      '{{count, integer}} fechas ya tienen un balance con otros saldos. Se conservan los tuyos y se omiten los del archivo.',
    incomplete_one:
      '{{count, integer}} balance tiene una fila errónea y se omite entero, porque su patrimonio neto sería incorrecto.',
    incomplete_other:
      '{{count, integer}} balances tienen una fila errónea y se omiten enteros, porque su patrimonio neto sería incorrecto.',
    problems_one: '{{count, integer}} fila no se puede importar',
    problems_other: '{{count, integer}} filas no se pueden importar',
    problemsNote:
      'Puedes corregir el archivo e importarlo de nuevo. Nada se añade dos veces.',
    reversed_one: '{{count, integer}} importe con el signo opuesto',
    reversed_other: '{{count, integer}} importes con el signo opuesto',
    reversedNote: {
      snapshots:
        'Una cuenta en descubierto se añade como pasivo, y una deuda con saldo a favor, como activo.',
      transactions:
        'Un reembolso se añade como ingreso, y un ingreso devuelto, como gasto.',
    },
    writtenAs: 'Línea {{lineNumber}}: {{value}}',
    newCategories_one: '{{count, integer}} categoría nueva',
    newCategories_other: '{{count, integer}} categorías nuevas',
    entries: {
      snapshots_one: '{{count, integer}} saldo por añadir',
      snapshots_other: '{{count, integer}} saldos por añadir',
      transactions_one: '{{count, integer}} movimiento por añadir',
      transactions_other: '{{count, integer}} movimientos por añadir',
    },
    showAll: 'Ver todo',
    answers: 'Cómo se lee el archivo',
    change: 'Cambiar',
    ignoredColumns: 'Columnas no importadas: {{names}}',
    confirm: {
      snapshots_one: 'Importar {{count, integer}} balance',
      snapshots_other: 'Importar {{count, integer}} balances',
      transactions_one: 'Importar {{count, integer}} movimiento',
      transactions_other: 'Importar {{count, integer}} movimientos',
    },
  },
  result: {
    title: 'Importación completada',
    heading: {
      snapshots_one: '{{count, integer}} balance importado',
      snapshots_other: '{{count, integer}} balances importados',
      transactions_one: '{{count, integer}} movimiento importado',
      transactions_other: '{{count, integer}} movimientos importados',
    },
    problems_one:
      'Se omitió {{count, integer}} fila errónea. Corrígela e importa el archivo de nuevo.',
    problems_other:
      'Se omitieron {{count, integer}} filas erróneas. Corrígelas e importa el archivo de nuevo.',
    view: {
      snapshots: 'Ver balances',
      transactions: 'Ver movimientos',
    },
    importAnother: 'Importar otro archivo',
  },
};
