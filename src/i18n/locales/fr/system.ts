import type { system as english } from '../en/system';

export const system: typeof english = {
  records: {
    title: 'Vos données sont intactes',
    message: 'Tout ce que vous avez enregistré est toujours sur ce téléphone.',
  },
  installedVersion: 'Version installée',
  incompatible: {
    newerSchema: {
      title: 'Vos données exigent un Dotworth plus récent',
      message:
        'Elles ont été enregistrées par une version ultérieure. Faites la mise à jour pour reprendre.',
    },
    unsupportedClient: {
      title: 'Une mise à jour s’impose',
      message:
        'Cette version de Dotworth n’est plus prise en charge. Faites la mise à jour pour ajouter ou modifier des données.',
    },
    update: 'Mettre à jour Dotworth',
    storeFailure:
      'La boutique ne s’est pas ouverte. Cherchez Dotworth dans la boutique d’apps de votre téléphone.',
    recheck: 'Vérifier à nouveau',
    stillUnsupported: 'Cette version a toujours besoin de la mise à jour.',
  },
  database: {
    title: 'Vos données ne se sont pas ouvertes',
    message:
      'Dotworth n’a pas pu lire ce qui est enregistré sur ce téléphone. Il n’a rien supprimé ni remplacé.',
    storage: {
      title: 'Libérez de l’espace',
      message: 'Un téléphone plein peut empêcher l’ouverture.',
    },
    restart: {
      title: 'Redémarrez votre téléphone',
      message: 'Puis rouvrez Dotworth.',
    },
    reinstall: {
      title: 'Ne réinstallez qu’avec une sauvegarde',
      message: 'Supprimer l’app supprime aussi vos données.',
    },
    retryFailure: 'Vos données ne s’ouvrent toujours pas.',
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Dotworth n’a pas pu afficher cet écran. Ce qui n’était pas encore enregistré devra être ressaisi.',
    restart: 'Retour à l’accueil',
  },
};
