import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Dotworth Premium',
  plan: 'Plan',
  renewalDate: 'Se renueva el',
  plans: {
    monthly: 'Mensual',
    yearly: 'Anual',
  },
  paywall: {
    headline: 'Dilo una vez.\nYa está anotado.',
    text: {
      title: 'Escríbelo a tu manera',
      message: 'Varios movimientos en una frase',
    },
    voice: {
      title: 'O simplemente habla',
      message: 'Mantén pulsado, habla, revisa y guarda',
    },
    summaries: {
      title: 'Resúmenes en tu idioma',
      message: 'De un solo día a un año entero',
    },
    discount: 'Ahorra {{percent}}',
    billing: {
      monthly: 'Se cobra cada mes',
      yearly: '{{price}} al mes',
    },
    subscribe: {
      monthly: 'Suscribirse por {{price}} al mes',
      yearly: 'Suscribirse por {{price}} al año',
    },
    loading: 'Cargando precios…',
    restore: 'Restaurar compra',
    terms:
      'Se renueva hasta que canceles. Sin anuncios, y tus datos nunca se venden.',
    notices: {
      cancelled: 'Compra cancelada. No se te ha cobrado nada.',
      pending:
        'Tu compra está pendiente de aprobación. Premium se activará cuando la tienda la confirme.',
      unavailable:
        'La tienda no está disponible ahora. Comprueba tu conexión e inténtalo de nuevo.',
      nothingToRestore:
        'Esta cuenta de la tienda no tiene ninguna suscripción activa que restaurar.',
    },
  },
  success: {
    title: 'Ya tienes Premium',
    message: 'La entrada inteligente, la voz y los resúmenes están listos.',
  },
  card: {
    title: 'Premium · {{plan}}',
    renewal: 'Se renueva el {{date}}',
    features: 'Entrada inteligente, voz y resúmenes',
    retryHint: 'Conéctate y toca para comprobarla',
  },
  manage: {
    action: 'Gestionar suscripción',
    message:
      'Cambia o cancela tu plan en la tienda. Tus datos y resúmenes seguirán en este teléfono.',
    failure: 'La tienda no se abrió. Abre su app y ve a Suscripciones.',
  },
  unverified: {
    title: 'No se puede verificar la suscripción',
    message:
      'Dotworth lleva más de {{dayCount}} días sin conectar con la tienda. Conéctate e inténtalo de nuevo para seguir usando Premium.',
    failure: 'Sigue sin haber conexión con la tienda. Comprueba tu red.',
  },
  consent: {
    title: '¿Permitir el uso de IA?',
    message:
      'Solo cuando lo pides, estos datos van a nuestro proveedor de IA. El servidor de Dotworth los transmite sin guardarlos.',
    text: {
      title: 'Entrada inteligente',
      message:
        'Tu texto, tus categorías de ingresos y gastos, tu moneda y la fecha de hoy.',
    },
    voice: {
      title: 'Voz',
      message: 'Tu grabación, para convertirla en texto.',
    },
    summaries: {
      title: 'Resúmenes',
      message:
        'Tu idioma, los totales por categoría del periodo y del anterior, y sus {{transactionCount}} mayores movimientos: importe, fecha, categoría y los primeros {{characterCount}} caracteres de la nota.',
    },
    footnote:
      'Los balances y el patrimonio neto nunca se envían. Puedes desactivarlo en Ajustes.',
    accept: 'Permitir',
    decline: 'Ahora no',
    setting: 'Permitir el uso de IA',
    revoked: 'El uso de IA está desactivado. Tus resúmenes se conservan.',
  },
  unlock: 'Desbloquear con Premium',
};
