import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Dotworth está bloqueado',
  message: 'Desbloquéalo para ver tu dinero.',
  unlock: {
    unknown: 'Desbloquear',
    faceId: 'Desbloquear con Face ID',
    touchId: 'Desbloquear con Touch ID',
    biometrics: 'Desbloquear con biometría',
    passcode: 'Desbloquear con el código',
  },
  passcodeHint: 'También sirve el código del teléfono.',
  failure:
    'No ha funcionado. Vuelve a intentarlo y usa tu código si no te reconoce.',
  prompt: {
    unlock: 'Desbloquear Dotworth',
    enable: 'Activar el bloqueo de la app',
    disable: 'Desactivar el bloqueo de la app',
    usePasscode: 'Usar el código',
  },
  setting: {
    label: 'Bloqueo de la app',
    notEnrolled:
      'Para usar el bloqueo, configura tu cara o tu huella en los ajustes del teléfono.',
    passcodeOnly:
      'La cara y la huella no están disponibles, así que tu código desbloquea Dotworth.',
    noScreenLock:
      'Tu teléfono no tiene bloqueo de pantalla, así que Dotworth se abre sin preguntar.',
    failure:
      'Tu teléfono no ha podido confirmar que eres tú. Vuelve a intentarlo.',
  },
  onboarding: {
    title: 'Solo para tus ojos',
    message:
      'Bloquea Dotworth igual que tu teléfono. Puedes cambiarlo en Ajustes.',
    timeout: {
      title: 'Se bloquea solo',
      message: 'Al abrirlo y tras un minuto fuera',
    },
    switcher: {
      title: 'Queda oculto',
      message: 'Sin cifras en el selector de apps',
    },
    passcode: {
      title: 'Nada nuevo que recordar',
      message: 'También sirve el código del teléfono',
    },
    enable: 'Activar el bloqueo',
    skip: 'Ahora no',
    continueWithout: 'Continuar sin bloqueo',
  },
};
