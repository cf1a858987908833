import type { smartEntry as english } from '../en/smartEntry';

export const smartEntry: typeof english = {
  modes: {
    label: 'Forma de entrada',
    manual: 'Manual',
    smart: 'Inteligente',
  },
  text: {
    label: 'Describe tus movimientos',
    placeholder:
      'Escribe lo que gastaste o ganaste, o mantén el micrófono y dilo.',
    empty: 'Escribe o di primero al menos un movimiento.',
    tooLong:
      'Acórtalo a {{characterCount}} caracteres. No se ha recortado nada.',
  },
  parse: 'Analizar',
  examples: {
    title: 'Prueba con uno de estos',
    several: 'Café 3,50, supermercado 42, sueldo 4000',
    currency: 'Taxi 18 USD ayer',
    recurring: 'Gimnasio 49 al mes',
  },
  progress: {
    transcribing: 'Transcribiendo…',
    parsing: 'Buscando movimientos…',
  },
  noEntries:
    'No hay movimientos en este texto. Indica el concepto y el importe de cada uno.',
  rejected: {
    named:
      '«{{note}}» se omitió: no se pudo usar {{field}}. Reformúlalo o añádelo en Manual.',
    unnamed:
      'Se omitió un movimiento: no se pudo usar {{field}}. Reformúlalo o añádelo en Manual.',
    fields: {
      type: 'el tipo',
      amount: 'el importe',
      currency: 'la moneda',
      date: 'la fecha',
      recurrence: 'la repetición',
    },
  },
  drafts: {
    title_one: '{{count, integer}} borrador',
    title_other: '{{count, integer}} borradores',
    hint: 'Toca para editar',
    remove: 'Quitar {{name}}',
    removed: 'Borrador quitado',
    edit: 'Editar borrador',
    update: 'Actualizar borrador',
  },
  replace: {
    title: '¿Reemplazar los borradores?',
    message: 'Analizar de nuevo deshace los cambios que hiciste.',
    confirm: 'Reemplazar',
  },
  save: {
    action: 'Guardar todo',
    note: 'No se guarda nada hasta que confirmes.',
    textChanged: 'El texto cambió. Analízalo para actualizar los borradores.',
    done_one: '{{count, integer}} movimiento guardado',
    done_other: '{{count, integer}} movimientos guardados',
  },
  voice: {
    record: 'Grabar con la voz',
    stop: 'Detener la grabación',
    listening: 'Escuchando…',
    holdHint: 'Suelta para terminar · desliza para cancelar',
    cancelHint: 'Suelta para cancelar',
    tapHint: 'Toca de nuevo el micrófono para terminar',
    openSettings: 'Abrir Ajustes',
    errors: {
      denied:
        'Dotworth no tiene permiso para usar el micrófono. Puedes seguir escribiendo.',
      tooShort: 'Mantén pulsado el micrófono mientras hablas y luego suéltalo.',
      tooShortTap:
        'Fue demasiado corto. Toca el micrófono, habla y vuelve a tocarlo.',
      silent:
        'No se oyó nada. Habla más cerca del teléfono e inténtalo de nuevo.',
      interrupted:
        'La grabación se interrumpió y no se envió nada. Inténtalo de nuevo.',
    },
  },
};
