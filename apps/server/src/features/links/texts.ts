import type { Language } from '@table-tennis/contract';

export type LinkKind = 'table' | 'player' | 'club';

type LinkTexts = {
  titles: Record<LinkKind, string>;
  openApp: string;
  installStep: string;
  returnStep: string;
  tableCode: string;
  invalidTitle: string;
  invalidMessage: string;
};

export const LINK_TEXTS: Record<Language, LinkTexts> = {
  en: {
    titles: { table: 'Start a match at this table', player: 'See this player’s profile', club: 'Join this club' },
    openApp: 'Open in the app',
    installStep: 'Install the Table Tennis app from your phone’s store.',
    returnStep: 'Then come back to this page and tap the button.',
    tableCode: 'Table code',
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
    installStep: 'Installiere die App „Tischtennis“ aus dem Store deines Handys.',
    returnStep: 'Komm dann auf diese Seite zurück und tippe auf den Button.',
    tableCode: 'Tischcode',
    invalidTitle: 'Dieser Link ist unvollständig',
    invalidMessage: 'Scanne den QR-Code noch einmal oder bitte um einen neuen Link.',
  },
  fr: {
    titles: { table: 'Lance un match à cette table', player: 'Découvre ce profil', club: 'Rejoins ce club' },
    openApp: 'Ouvrir dans l’app',
    installStep: 'Installe l’app Tennis de table depuis la boutique de ton téléphone.',
    returnStep: 'Reviens ensuite sur cette page et touche le bouton.',
    tableCode: 'Code de la table',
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
    installStep: 'Installa l’app Tennistavolo dallo store del tuo telefono.',
    returnStep: 'Poi torna su questa pagina e tocca il pulsante.',
    tableCode: 'Codice del tavolo',
    invalidTitle: 'Questo link è incompleto',
    invalidMessage: 'Scansiona di nuovo il codice QR o chiedi un nuovo link.',
  },
  es: {
    titles: { table: 'Empieza un partido en esta mesa', player: 'Mira este perfil', club: 'Únete a este club' },
    openApp: 'Abrir en la app',
    installStep: 'Instala la app Tenis de mesa desde la tienda de tu móvil.',
    returnStep: 'Después vuelve a esta página y toca el botón.',
    tableCode: 'Código de la mesa',
    invalidTitle: 'Este enlace está incompleto',
    invalidMessage: 'Vuelve a escanear el código QR o pide un enlace nuevo.',
  },
};
