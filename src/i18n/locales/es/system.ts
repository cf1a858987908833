import type { system as english } from '../en/system';

export const system: typeof english = {
  records: {
    title: 'Tus datos están a salvo',
    message: 'Todo lo que guardaste sigue en este teléfono.',
  },
  installedVersion: 'Versión instalada',
  incompatible: {
    newerSchema: {
      title: 'Tus datos necesitan un Dotworth más reciente',
      message:
        'Se guardaron con una versión posterior a esta. Actualiza para seguir donde lo dejaste.',
    },
    unsupportedClient: {
      title: 'Es hora de actualizar',
      message:
        'Esta versión de Dotworth ya no es compatible. Actualiza para volver a añadir o cambiar datos.',
    },
    update: 'Actualizar Dotworth',
    storeFailure:
      'La tienda no se ha abierto. Busca Dotworth en la tienda de apps de tu teléfono.',
    recheck: 'Comprobar de nuevo',
    stillUnsupported: 'Esta versión sigue necesitando la actualización.',
  },
  database: {
    title: 'Tus datos no se han abierto',
    message:
      'Dotworth no ha podido leer lo que guardó en este teléfono. No ha borrado ni sustituido nada.',
    storage: {
      title: 'Libera espacio',
      message: 'Un teléfono lleno puede impedir que se abran.',
    },
    restart: {
      title: 'Reinicia el teléfono',
      message: 'Luego vuelve a abrir Dotworth.',
    },
    reinstall: {
      title: 'Reinstala solo si tienes una copia',
      message: 'Al borrar la app se borran también tus datos.',
    },
    retryFailure: 'Tus datos siguen sin abrirse.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message:
      'Dotworth no ha podido mostrar esa pantalla. Tendrás que volver a introducir lo que no hubieras guardado.',
    restart: 'Volver al inicio',
  },
};
