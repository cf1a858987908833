import type { csvExport as english } from '../en/csvExport';

export const csvExport: typeof english = {
  title: 'Exportar como CSV',
  description:
    'Elige qué compartir. El archivo se abre en cualquier hoja de cálculo.',
  snapshotCount_one: '{{count, integer}} balance',
  snapshotCount_other: '{{count, integer}} balances',
  lineCount_one: '{{count, integer}} saldo',
  lineCount_other: '{{count, integer}} saldos',
  transactionCount_one: '{{count, integer}} movimiento',
  transactionCount_other: '{{count, integer}} movimientos',
  noRecords: 'Aún no hay registros',
  privacyNote:
    'El archivo no está cifrado: quien lo tenga podrá leer tus importes y notas.',
  progress: 'Preparando el archivo…',
  failure: 'No se pudo compartir el archivo. Comprueba el espacio libre.',
  empty: {
    title: 'Aún no hay nada que exportar',
    message:
      'Cuando tengas un balance o un movimiento, podrás compartirlo desde aquí.',
  },
};
