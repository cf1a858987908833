import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Dotworth Premium',
  plan: 'Abo',
  renewalDate: 'Verlängerung',
  plans: {
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
  paywall: {
    headline: 'Kurz gesagt.\nSchon gebucht.',
    text: {
      title: 'Schreib, wie du willst',
      message: 'Mehrere Buchungen in einem Satz',
    },
    voice: {
      title: 'Oder sprich einfach',
      message: 'Halten, sprechen, prüfen, speichern',
    },
    summaries: {
      title: 'Berichte in deiner Sprache',
      message: 'Vom Tag bis zum ganzen Jahr',
    },
    discount: 'Spare {{percent}}',
    billing: {
      monthly: 'Jeden Monat abgerechnet',
      yearly: '{{price}} pro Monat',
    },
    subscribe: {
      monthly: 'Für {{price}}/Monat abonnieren',
      yearly: 'Für {{price}}/Jahr abonnieren',
    },
    loading: 'Preise werden geladen …',
    restore: 'Kauf wiederherstellen',
    terms:
      'Verlängert sich, bis du kündigst. Keine Werbung, und deine Daten werden nie verkauft.',
    notices: {
      cancelled: 'Kauf abgebrochen. Dir wurde nichts berechnet.',
      pending:
        'Dein Kauf wartet auf Freigabe. Premium startet, sobald der Store ihn bestätigt.',
      unavailable:
        'Der Store ist gerade nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
      nothingToRestore: 'Für dieses Store-Konto gibt es kein aktives Abo.',
    },
  },
  success: {
    title: 'Du hast jetzt Premium',
    message: 'Smarte Eingabe, Spracheingabe und Berichte sind bereit.',
  },
  card: {
    title: 'Premium · {{plan}}',
    renewal: 'Verlängerung: {{date}}',
    features: 'Smarte Eingabe, Diktat und Berichte',
    retryHint: 'Geh online und tippe zum Prüfen',
  },
  manage: {
    action: 'Abo verwalten',
    message:
      'Ändere oder kündige dein Abo im Store. Deine Daten und Berichte bleiben in jedem Fall auf diesem Handy.',
    failure:
      'Der Store ließ sich nicht öffnen. Öffne seine App und geh zu „Abos“.',
  },
  unverified: {
    title: 'Abo lässt sich nicht prüfen',
    message:
      'Dotworth hat den Store seit über {{dayCount}} Tagen nicht erreicht. Geh online und versuche es erneut, um Premium weiter zu nutzen.',
    failure:
      'Der Store ist weiterhin nicht erreichbar. Prüfe deine Verbindung.',
  },
  consent: {
    title: 'KI-Verarbeitung erlauben?',
    message:
      'Nur auf deinen Wunsch geht Folgendes an unseren KI-Anbieter. Der Dotworth-Server leitet es weiter und speichert nichts davon.',
    text: {
      title: 'Smarte Eingabe',
      message:
        'Dein Text, deine Einnahme- und Ausgabekategorien, deine Währung und das heutige Datum.',
    },
    voice: {
      title: 'Spracheingabe',
      message: 'Deine Aufnahme, um sie in Text umzuwandeln.',
    },
    summaries: {
      title: 'Berichte',
      message:
        'Deine Sprache, die Kategoriesummen des Zeitraums und des vorigen sowie seine {{transactionCount}} größten Buchungen: Betrag, Datum, Kategorie und die ersten {{characterCount}} Zeichen der Notiz.',
    },
    footnote:
      'Stände und Nettovermögen werden nie gesendet. Du kannst das in den Einstellungen abschalten.',
    accept: 'Erlauben',
    decline: 'Jetzt nicht',
    setting: 'KI-Verarbeitung erlauben',
    revoked: 'KI-Verarbeitung ist aus. Deine Berichte bleiben erhalten.',
  },
  unlock: 'Mit Premium freischalten',
};
