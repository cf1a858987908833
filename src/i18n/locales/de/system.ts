import type { system as english } from '../en/system';

export const system: typeof english = {
  records: {
    title: 'Deine Daten sind sicher',
    message: 'Alles Gespeicherte ist weiterhin auf diesem Handy.',
  },
  installedVersion: 'Installierte Version',
  incompatible: {
    newerSchema: {
      title: 'Deine Daten brauchen ein neueres Dotworth',
      message:
        'Sie wurden mit einer späteren Version gespeichert. Aktualisiere die App, um weiterzumachen.',
    },
    unsupportedClient: {
      title: 'Zeit für ein Update',
      message:
        'Diese Version von Dotworth wird nicht mehr unterstützt. Aktualisiere sie, um wieder etwas einzutragen oder zu ändern.',
    },
    update: 'Dotworth aktualisieren',
    storeFailure:
      'Der Store ließ sich nicht öffnen. Suche im App-Store deines Handys nach Dotworth.',
    recheck: 'Erneut prüfen',
    stillUnsupported: 'Diese Version braucht weiterhin das Update.',
  },
  database: {
    title: 'Deine Daten ließen sich nicht öffnen',
    message:
      'Dotworth konnte nicht lesen, was auf diesem Handy gespeichert ist. Es hat nichts gelöscht oder ersetzt.',
    storage: {
      title: 'Gib Speicher frei',
      message: 'Ein voller Speicher kann das Öffnen verhindern.',
    },
    restart: {
      title: 'Starte dein Handy neu',
      message: 'Öffne Dotworth danach erneut.',
    },
    reinstall: {
      title: 'Nur mit Sicherung neu installieren',
      message: 'Mit der App löschst du auch deine Daten.',
    },
    retryFailure: 'Deine Daten lassen sich weiterhin nicht öffnen.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Dotworth konnte diese Ansicht nicht anzeigen. Was noch nicht gespeichert war, musst du erneut eingeben.',
    restart: 'Zur Startseite',
  },
};
