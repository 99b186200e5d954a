import type { Language } from '@table-tennis/contract';
import type { Mail } from '../../adapters/mailer';
import type { Recipient } from '../notifications/recipients';

type MailTexts = { subject: string; cause: string; formatRequest: (deadline: string) => string; optOutNote: string };

const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    subject: 'Are your results right?',
    cause: 'Someone has recorded a rated loss for you, and you haven’t confirmed it yet.',
    formatRequest: (deadline) =>
      `Open the app to check your results. If one is wrong, dispute it to get your rating points back. The first deadline is ${deadline}.`,
    optOutNote: 'To stop these emails, turn off notifications about results in the app’s settings.',
  },
  de: {
    subject: 'Stimmen deine Ergebnisse?',
    cause: 'Jemand hat eine gewertete Niederlage für dich eingetragen, die du noch nicht bestätigt hast.',
    formatRequest: (deadline) =>
      `Öffne die App und prüfe deine Ergebnisse. Ist eines falsch, kannst du es anfechten und dir deine Ratingpunkte zurückholen. Die erste Frist endet am ${deadline}.`,
    optOutNote:
      'Du willst keine solchen E-Mails? Schalte in den Einstellungen der App die Mitteilungen zu Ergebnissen aus.',
  },
  fr: {
    subject: 'Tes résultats sont-ils corrects\u00A0?',
    cause: 'Quelqu’un a enregistré pour toi une défaite en match classé, et tu ne l’as pas encore confirmée.',
    formatRequest: (deadline) =>
      `Ouvre l’app pour vérifier tes résultats. Si l’un d’eux est faux, conteste-le pour récupérer tes points de cote. Le premier délai expire le ${deadline}.`,
    optOutNote:
      'Pour ne plus recevoir ces e-mails, désactive les notifications de résultats dans les réglages de l’app.',
  },
  it: {
    subject: 'I tuoi risultati sono corretti?',
    cause: 'Qualcuno ha registrato una tua sconfitta in una partita classificata e non l’hai ancora confermata.',
    formatRequest: (deadline) =>
      `Apri l’app per controllare i tuoi risultati. Se uno è sbagliato, contestalo per recuperare i punti di rating. Prima scadenza: ${deadline}.`,
    optOutNote: 'Per non ricevere più queste email, disattiva le notifiche sui risultati nelle impostazioni dell’app.',
  },
  es: {
    subject: '¿Son correctos tus resultados?',
    cause: 'Alguien ha registrado una derrota tuya en un partido puntuable y aún no la has confirmado.',
    formatRequest: (deadline) =>
      `Abre la app para revisar tus resultados. Si alguno es incorrecto, impúgnalo para recuperar tus puntos de rating. El primer plazo termina el ${deadline}.`,
    optOutNote:
      'Para dejar de recibir estos correos, desactiva las notificaciones de resultados en los ajustes de la app.',
  },
};

/** Names no player, so that nobody can use a display name to mail text to another user. */
export function composeReminderMail({ language, countryCode, timeZone }: Recipient, deadline: Date): Omit<Mail, 'to'> {
  const texts = MAIL_TEXTS[language];
  const formattedDeadline = deadline.toLocaleString(`${language}-${countryCode}`, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
  const paragraphs = [texts.cause, texts.formatRequest(formattedDeadline), texts.optOutNote, 'Table Tennis Scoring'];
  return { subject: texts.subject, text: paragraphs.join('\n\n') };
}
