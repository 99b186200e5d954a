import type { EmailCodeKind, Language } from '@table-tennis/contract';
import type { Mail } from '../../adapters/mailer';
import type { EmailCodePurpose } from '../../database/schema.generated';
import { HOUR_MS, MINUTE_MS } from '../../time';

type MailTexts = {
  subjects: Record<EmailCodePurpose, string>;
  formatStandardValidity: (minutes: number) => string;
  formatBackupValidity: (hours: number) => string;
  secrecyNote: string;
  unrequestedNote: string;
};

const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    subjects: { signIn: 'Your sign-in code', accountDeletion: 'Your code to delete your account' },
    formatStandardValidity: (minutes) => `The code is valid for ${minutes} minutes.`,
    formatBackupValidity: (hours) =>
      `Many codes were requested for your address, so this is a longer backup code. It is valid for ${hours} hours.`,
    secrecyNote: 'Don’t share it with anyone.',
    unrequestedNote: 'If you didn’t ask for it, you can ignore this email.',
  },
  de: {
    subjects: { signIn: 'Dein Anmeldecode', accountDeletion: 'Dein Code zum Löschen deines Kontos' },
    formatStandardValidity: (minutes) => `Der Code ist ${minutes} Minuten gültig.`,
    formatBackupValidity: (hours) =>
      `Für deine Adresse wurden viele Codes angefordert, deshalb bekommst du einen längeren Ersatzcode. Er ist ${hours} Stunden gültig.`,
    secrecyNote: 'Gib ihn an niemanden weiter.',
    unrequestedNote: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  fr: {
    subjects: { signIn: 'Ton code de connexion', accountDeletion: 'Ton code pour supprimer ton compte' },
    formatStandardValidity: (minutes) => `Ce code est valable ${minutes} minutes.`,
    formatBackupValidity: (hours) =>
      `De nombreux codes ont été demandés pour ton adresse. Voici donc un code de secours, plus long. Il est valable ${hours} heures.`,
    secrecyNote: 'Ne le communique à personne.',
    unrequestedNote: 'Si tu ne l’as pas demandé, tu peux ignorer cet e-mail.',
  },
  it: {
    subjects: { signIn: 'Il tuo codice di accesso', accountDeletion: 'Il codice per eliminare il tuo account' },
    formatStandardValidity: (minutes) => `Il codice è valido per ${minutes} minuti.`,
    formatBackupValidity: (hours) =>
      `Per il tuo indirizzo sono stati richiesti molti codici, quindi questo è un codice di riserva, più lungo. È valido per ${hours} ore.`,
    secrecyNote: 'Non condividerlo con nessuno.',
    unrequestedNote: 'Se non l’hai richiesto tu, puoi ignorare questa email.',
  },
  es: {
    subjects: { signIn: 'Tu código de acceso', accountDeletion: 'Tu código para eliminar tu cuenta' },
    formatStandardValidity: (minutes) => `El código es válido durante ${minutes} minutos.`,
    formatBackupValidity: (hours) =>
      `Se han pedido muchos códigos para tu dirección, así que este es un código de respaldo, más largo. Es válido durante ${hours} horas.`,
    secrecyNote: 'No lo compartas con nadie.',
    unrequestedNote: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
};

type CodeMailContent = {
  email: string;
  language: Language;
  purpose: EmailCodePurpose;
  kind: EmailCodeKind;
  code: string;
  lifetimeMs: number;
};

export function composeCodeMail({ email, language, purpose, kind, code, lifetimeMs }: CodeMailContent): Mail {
  const texts = MAIL_TEXTS[language];
  const formattedCode = kind === 'standard' ? code : code.replace(/\d{5}(?=\d)/g, '$& ');
  const validity =
    kind === 'standard'
      ? texts.formatStandardValidity(lifetimeMs / MINUTE_MS)
      : texts.formatBackupValidity(lifetimeMs / HOUR_MS);
  const paragraphs = [
    texts.subjects[purpose],
    formattedCode,
    `${validity} ${texts.secrecyNote}`,
    texts.unrequestedNote,
    'Table Tennis Scoring',
  ];
  return { to: email, subject: `${formattedCode} – ${texts.subjects[purpose]}`, text: paragraphs.join('\n\n') };
}
