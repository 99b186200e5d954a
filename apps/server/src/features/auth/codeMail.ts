import type { Language } from '@table-tennis/contract';
import type { EmailCodePurpose } from '../../database/schema.generated';

type MailTexts = {
  subjects: Record<EmailCodePurpose, string>;
  formatValidity: (minutes: number) => string;
  unrequestedNote: string;
};

const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    subjects: { signIn: 'Your sign-in code', accountDeletion: 'Your code to delete your account' },
    formatValidity: (minutes) => `The code is valid for ${minutes} minutes. Don’t share it with anyone.`,
    unrequestedNote: 'If you didn’t ask for it, you can ignore this email.',
  },
  de: {
    subjects: { signIn: 'Dein Anmeldecode', accountDeletion: 'Dein Code zum Löschen deines Kontos' },
    formatValidity: (minutes) => `Der Code ist ${minutes} Minuten gültig. Gib ihn an niemanden weiter.`,
    unrequestedNote: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  fr: {
    subjects: { signIn: 'Ton code de connexion', accountDeletion: 'Ton code pour supprimer ton compte' },
    formatValidity: (minutes) => `Ce code est valable ${minutes} minutes. Ne le communique à personne.`,
    unrequestedNote: 'Si tu ne l’as pas demandé, tu peux ignorer cet e-mail.',
  },
  it: {
    subjects: { signIn: 'Il tuo codice di accesso', accountDeletion: 'Il codice per eliminare il tuo account' },
    formatValidity: (minutes) => `Il codice è valido per ${minutes} minuti. Non condividerlo con nessuno.`,
    unrequestedNote: 'Se non l’hai richiesto tu, puoi ignorare questa email.',
  },
  es: {
    subjects: { signIn: 'Tu código de acceso', accountDeletion: 'Tu código para eliminar tu cuenta' },
    formatValidity: (minutes) => `El código es válido durante ${minutes} minutos. No lo compartas con nadie.`,
    unrequestedNote: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
};

type CodeMailContent = { language: Language; purpose: EmailCodePurpose; code: string; lifetimeMinutes: number };

export function composeCodeMail({ language, purpose, code, lifetimeMinutes }: CodeMailContent): {
  subject: string;
  text: string;
} {
  const texts = MAIL_TEXTS[language];
  const paragraphs = [
    texts.subjects[purpose],
    code,
    texts.formatValidity(lifetimeMinutes),
    texts.unrequestedNote,
    'Table Tennis Scoring',
  ];
  return { subject: `${code} – ${texts.subjects[purpose]}`, text: paragraphs.join('\n\n') };
}
