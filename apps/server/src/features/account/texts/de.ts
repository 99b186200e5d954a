import type { PageTexts } from './types';

export const de: PageTexts = {
  terms: {
    title: 'Nutzungsbedingungen',
    introduction:
      'Diese Bedingungen gelten für die App Table Tennis Scoring, ihre Uhren-Apps und ihre Tischanzeigen. Anbieter des Dienstes ist:',
    sections: [
      {
        heading: 'Dein Konto',
        text: 'Für ein Konto musst du mindestens 16 Jahre alt sein. Jüngere können als Gäste mitspielen. Behalte deine Anmeldecodes für dich.',
      },
      {
        heading: 'Fair Play',
        text: 'Erfasse nur Spiele, die wirklich stattgefunden haben. Belästigung, Hass, sexuelle Inhalte, Spam, falsche Identitäten und alles Rechtswidrige werden nicht geduldet. Du kannst Spieler blockieren, Inhalte melden und ein Ergebnis innerhalb von 7 Tagen anfechten. Wir prüfen Meldungen und können bei Verstößen Inhalte entfernen, Ergebnisse zurücknehmen und Konten sperren. Wenn du mit einer Entscheidung nicht einverstanden bist, schreib uns.',
      },
      {
        heading: 'Deine Inhalte',
        text: 'Was du schreibst, bleibt deins. Du erlaubst uns, es zu speichern und den Personen zu zeigen, für die es bestimmt ist. Vereine und Spielorte, die du anlegst, sehen alle Spieler.',
      },
      {
        heading: 'Abos',
        text: 'Gratis sind 10 Spiele pro Kalendermonat. Plus und Pro haben kein Limit; Pro umfasst außerdem deine komplette Statistik und einen Eintrag als Trainer. Der App Store oder Google Play berechnet den vor dem Kauf angezeigten Preis und verlängert das Abo jeden Monat oder jedes Jahr, bis du es dort kündigst. Kündige mindestens 24 Stunden vor Ende der Laufzeit. Erstattungen wickelt der Store ab. Das Löschen der App oder deines Kontos kündigt kein Abo.',
      },
      {
        heading: 'Treffen mit anderen',
        text: 'Wir überprüfen weder Spieler noch Trainer, Vereine oder Spielorte. Was du mit ihnen vereinbarst, auch den Preis für ein Training, regelt ihr untereinander. Verabrede dich an öffentlichen Orten und pass auf dich auf.',
      },
      {
        heading: 'Der Dienst',
        text: 'Ratings in der App sind keine offiziellen Verbandswertungen. Wir bemühen uns, dass der Dienst verfügbar und korrekt ist, können das aber nicht jederzeit zusichern. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
      },
      {
        heading: 'Konto löschen',
        text: 'Du kannst dein Konto jederzeit löschen, in den Einstellungen der App oder auf dieser Website.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutzerklärung',
    introduction:
      'Die App enthält weder Werbung noch Tracking, und wir verkaufen deine Daten nicht. Verantwortlich für deine Daten ist:',
    sections: [
      {
        heading: 'Was wir speichern',
        text: 'Um den Dienst zu erbringen, für den du dich angemeldet hast, speichern wir deine E-Mail-Adresse, bei Anmeldung mit Apple oder Google deine dortige Nutzerkennung, Name, Niveau, Region, Sprache und Zeitzone, deine Spiele mit Punkten und Gastnamen, Rating, Verein, Trainerprofil, Nachrichten, angelegte Spielorte, gekoppelte Geräte, Mitteilungseinstellungen und den Stand deines Abos. Per E-Mail senden wir dir nur Codes und, solange du Mitteilungen zu Ergebnissen nicht ausschaltest, Erinnerungen, ein Ergebnis zu prüfen. Deine Zahlungsdaten erhalten wir nie. Blockierungen und Meldungen speichern wir aus berechtigtem Interesse an der Sicherheit der Spieler.',
      },
      {
        heading: 'Was andere sehen',
        text: 'Angemeldete Spieler sehen Name, Niveau, Region, Verein, Rating, Spielbilanz und Trainerprofil. Ein Spiel an einem Vereinstisch erscheint mit den Namen der Spieler auf den Anzeigen dieses Vereins. Nachrichten sehen die Mitglieder des Chats und nach einer Meldung die Moderation; sie sind nicht Ende-zu-Ende-verschlüsselt. Deine E-Mail-Adresse wird anderen Spielern nie gezeigt.',
      },
      {
        heading: 'Standort',
        text: 'Mit deiner Erlaubnis nutzt die App deinen ungefähren Standort für die Suche in deiner Nähe. Gespeichert wird er nur, wenn du für Spieler in der Nähe sichtbar sein möchtest, und dann nur als Gegend von etwa 5 km. Andere sehen eine grobe Entfernung, nie einen Punkt. Mit dem Ausschalten widerrufst du deine Einwilligung, und die Gegend wird gelöscht.',
      },
      {
        heading: 'Kamera, Bluetooth und Uhr',
        text: 'Die Kamera scannt nur QR-Codes, und kein Bild verlässt dein Handy. Bluetooth wird nur für deine Zählknöpfe und deine Uhr genutzt. Mit deiner Erlaubnis speichert eine Apple Watch Spiele als Training in Apple Health; wir erhalten keine Gesundheitsdaten.',
      },
      {
        heading: 'Wer noch Daten erhält',
        text: 'Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten in unserem Auftrag. Apple und Google wickeln Käufe, Karten und auf Wunsch die Anmeldung nach ihren eigenen Richtlinien ab. Wenn du Mitteilungen erlaubst, speichern wir ein Push-Token, und der Text jeder Mitteilung läuft über Expo und Apple oder Google. Diese Unternehmen können Daten in den USA verarbeiten.',
      },
      {
        heading: 'Wie lange wir speichern',
        text: 'Wir speichern deine Daten, bis du dein Konto löschst. Eine Sitzung endet nach 90 Tagen ohne Nutzung. Gegen Missbrauch zählen wir Anfragen etwa einen Tag lang unter einem nicht umkehrbaren Code deiner E-Mail-Adresse, deiner IP-Adresse oder der gesuchten Gegend. Nach der Löschung bleiben deine Nachrichten und Spiele bei den beteiligten Spielern unter „Gelöschtes Konto“ erhalten; von dir angelegte Spielorte und Meldungen bleiben ohne Bezug zu dir bestehen. Löschst du ein gesperrtes Konto, speichern wir zwei Jahre lang einen nicht umkehrbaren Code seiner E-Mail-Adresse und seiner Apple- oder Google-Kennung, nur um ein neues Konto damit zu verhindern.',
      },
      {
        heading: 'Deine Rechte',
        text: 'In den Einstellungen der App kannst du dein Profil berichtigen, deine Daten exportieren und dein Konto löschen. Du kannst außerdem die Einschränkung der Verarbeitung verlangen, ihr widersprechen und dich bei einer Datenschutzbehörde beschweren.',
      },
    ],
  },
  contact: {
    title: 'Kontakt',
    introduction: 'Schreib uns bei Fragen, Problemen und Ideen:',
    sections: [
      {
        heading: 'Abos und Erstattungen',
        text: 'Im App Store oder bei Google Play kannst du ein Abo ändern, kündigen oder eine Erstattung beantragen. Fehlt dein Abo in der App, öffne in den Einstellungen „Abo“ und tippe auf „Käufe wiederherstellen“.',
      },
      {
        heading: 'Sicherheit',
        text: 'Du kannst eine Person in ihrem Profil blockieren oder melden. Ist jemand in Gefahr, wähle zuerst den Notruf.',
      },
    ],
  },
  deletion: {
    title: 'Konto löschen',
    consequences:
      'Damit werden deine E-Mail-Adresse, dein Profil, Standort, Rating, deine Statistik und dein Platz in den Ranglisten endgültig gelöscht. Andere Spieler behalten eure gemeinsamen Spiele und deine Nachrichten an sie unter „Gelöschtes Konto“.',
    billingWarning:
      'Das Löschen deines Kontos kündigt kein Abo. Der App Store oder Google Play bucht weiter ab, bis du dort kündigst.',
    alternatives:
      'Wenn du dich mit Apple oder Google angemeldet hast, nutze die Adresse, die du mit der App geteilt hast. Du kannst dein Konto auch in den Einstellungen der App löschen oder uns schreiben.',
    emailLabel: 'E-Mail-Adresse',
    sendCodeLabel: 'Code senden',
    formatCodePrompt: (email) => `Gib den Code ein, den wir an ${email} gesendet haben.`,
    codeLabel: 'Code',
    confirmLabel: 'Mein Konto endgültig löschen',
    newCodeLabel: 'Neuen Code anfordern',
    deletedTitle: 'Dein Konto wurde gelöscht',
    notFoundTitle: 'Kein Konto nutzt diese Adresse',
    errors: {
      invalidEmail: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
      invalidCode: 'Der Code ist falsch oder nicht mehr gültig.',
      tooManyAttempts:
        'Zu viele Versuche. Nutze den letzten Code, den du erhalten hast, oder versuche es später erneut.',
    },
  },
};
