import type { Language } from '@table-tennis/contract';

export type LinkKind = 'table' | 'player' | 'club';

type LinkTexts = {
  titles: Record<LinkKind, string>;
  openApp: string;
  installHint: string;
  codeHint: string;
  invalidTitle: string;
  invalidMessage: string;
};

export const LINK_TEXTS: Record<Language, LinkTexts> = {
  en: {
    titles: { table: 'Start a match at this table', player: 'See this player’s profile', club: 'Join this club' },
    openApp: 'Open in the app',
    installHint: 'No app yet? Install Table Tennis and open this link again.',
    codeHint: 'Table code',
    invalidTitle: 'This link is incomplete',
    invalidMessage: 'Scan the QR code again, or ask for a new link.',
  },
  de: {
    titles: {
      table: 'Starte ein Spiel an diesem Tisch',
      player: 'Sieh dir dieses Profil an',
      club: 'Tritt diesem Verein bei',
    },
    openApp: 'In der App öffnen',
    installHint: 'Noch keine App? Installiere Table Tennis und öffne diesen Link noch einmal.',
    codeHint: 'Tischcode',
    invalidTitle: 'Dieser Link ist unvollständig',
    invalidMessage: 'Scanne den QR-Code noch einmal oder bitte um einen neuen Link.',
  },
  fr: {
    titles: { table: 'Lance un match à cette table', player: 'Découvre ce profil', club: 'Rejoins ce club' },
    openApp: 'Ouvrir dans l’appli',
    installHint: 'Pas encore l’appli ? Installe Table Tennis et rouvre ce lien.',
    codeHint: 'Code de la table',
    invalidTitle: 'Ce lien est incomplet',
    invalidMessage: 'Scanne à nouveau le code QR ou demande un nouveau lien.',
  },
  it: {
    titles: {
      table: 'Inizia una partita a questo tavolo',
      player: 'Guarda questo profilo',
      club: 'Entra in questo club',
    },
    openApp: 'Apri nell’app',
    installHint: 'Non hai ancora l’app? Installa Table Tennis e riapri questo link.',
    codeHint: 'Codice del tavolo',
    invalidTitle: 'Questo link è incompleto',
    invalidMessage: 'Scansiona di nuovo il codice QR o chiedi un nuovo link.',
  },
  es: {
    titles: { table: 'Empieza un partido en esta mesa', player: 'Mira este perfil', club: 'Únete a este club' },
    openApp: 'Abrir en la app',
    installHint: '¿Aún no tienes la app? Instala Table Tennis y vuelve a abrir este enlace.',
    codeHint: 'Código de la mesa',
    invalidTitle: 'Este enlace está incompleto',
    invalidMessage: 'Vuelve a escanear el código QR o pide un enlace nuevo.',
  },
};
