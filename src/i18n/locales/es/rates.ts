import type { rates as english } from '../en/rates';

export const rates: typeof english = {
  title: 'Tipo de cambio',
  noRate: 'Aún sin tipo de cambio',
  datedRate: '{{rate}} (del {{date}})',
  status: {
    final: 'El tipo de referencia publicado para este día.',
    provisional:
      'El último tipo publicado. Se actualiza si llega uno más reciente para este día.',
    pending: 'Un tipo anterior, hasta que llegue el de este día.',
    missing:
      'Los importes en esta moneda quedan fuera de los totales hasta que haya un tipo.',
    manual: 'El tipo que has introducido.',
  },
  ownRate: 'Tu propio tipo',
  ownRateHint:
    'Sustituye al tipo publicado en todos los importes en {{currency}} de este día.',
  invalid: 'Introduce un número mayor que cero, sin separador de miles.',
  save: 'Usar este tipo',
  remove: 'Quitar mi tipo',
  excluded_one:
    '{{count, integer}} registro en {{currencies}} queda fuera de los totales hasta que llegue su tipo de cambio.',
  excluded_other:
    '{{count, integer}} registros en {{currencies}} quedan fuera de los totales hasta que lleguen sus tipos de cambio.',
  tooLarge_one:
    '{{count, integer}} registro es demasiado grande para convertirlo con exactitud y queda fuera de los totales.',
  tooLarge_other:
    '{{count, integer}} registros son demasiado grandes para convertirlos con exactitud y quedan fuera de los totales.',
  stillMissing: {
    title: 'Sigue sin haber tipo para {{currency}}',
    unreachable:
      'Ahora no se pueden obtener los tipos. Dotworth lo intentará cuando vuelvas a tener conexión, o puedes introducirlo tú.',
    unpublished:
      'No hay un tipo publicado para ese día. Introdúcelo tú y el importe volverá a contar.',
    enter: 'Introducir un tipo',
    later: 'Más tarde',
  },
};
