import type { rates as english } from '../en/rates';

export const rates: typeof english = {
  title: 'Wechselkurs',
  noRate: 'Noch kein Kurs',
  datedRate: '{{rate}} (vom {{date}})',
  status: {
    final: 'Der veröffentlichte Referenzkurs für diesen Tag.',
    provisional:
      'Der zuletzt veröffentlichte Kurs. Er wird aktualisiert, falls für diesen Tag ein neuerer erscheint.',
    pending: 'Ein früherer Kurs, bis der Kurs dieses Tages vorliegt.',
    missing:
      'Beträge in dieser Währung fehlen in den Summen, bis es einen Kurs gibt.',
    manual: 'Der Kurs, den du eingegeben hast.',
  },
  ownRate: 'Eigener Kurs',
  ownRateHint:
    'Er ersetzt den veröffentlichten Kurs für alle {{currency}}-Beträge dieses Tages.',
  invalid: 'Gib eine Zahl über null ohne Tausendertrennzeichen ein.',
  save: 'Diesen Kurs verwenden',
  remove: 'Eigenen Kurs entfernen',
  excluded_one:
    '{{count, integer}} Eintrag in {{currencies}} fehlt in den Summen, bis sein Wechselkurs vorliegt.',
  excluded_other:
    '{{count, integer}} Einträge in {{currencies}} fehlen in den Summen, bis ihre Wechselkurse vorliegen.',
  tooLarge_one:
    '{{count, integer}} Eintrag ist zu groß für eine exakte Umrechnung und fehlt in den Summen.',
  tooLarge_other:
    '{{count, integer}} Einträge sind zu groß für eine exakte Umrechnung und fehlen in den Summen.',
  stillMissing: {
    title: 'Noch immer kein Kurs für {{currency}}',
    unreachable:
      'Kurse lassen sich gerade nicht abrufen. Dotworth versucht es erneut, sobald du online bist. Du kannst den Kurs auch selbst eingeben.',
    unpublished:
      'Für diesen Tag ist kein Kurs veröffentlicht. Gib selbst einen ein, dann zählt der Betrag wieder.',
    enter: 'Kurs eingeben',
    later: 'Später',
  },
};
