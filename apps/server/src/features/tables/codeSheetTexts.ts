import type { Language } from '@table-tennis/contract';

type CodeSheetTexts = Record<'title' | 'instructions' | 'scanPrompt' | 'expiredTitle' | 'expiredMessage', string>;

export const CODE_SHEET_TEXTS: Record<Language, CodeSheetTexts> = {
  en: {
    title: 'Table codes',
    instructions: 'Print this page from your browser’s menu, cut out the cards and put each one on its table.',
    scanPrompt: 'Scan to start a match',
    expiredTitle: 'This link has expired',
    expiredMessage: 'Open the QR codes again from Manage tables in the app.',
  },
  de: {
    title: 'Tischcodes',
    instructions:
      'Drucke diese Seite über das Menü deines Browsers, schneide die Karten aus und bringe jede an ihrem Tisch an.',
    scanPrompt: 'Scannen und losspielen',
    expiredTitle: 'Dieser Link ist abgelaufen',
    expiredMessage: 'Öffne die QR-Codes in der App unter „Tische verwalten“ noch einmal.',
  },
  fr: {
    title: 'Codes des tables',
    instructions:
      'Imprime cette page depuis le menu de ton navigateur, découpe les cartes et place chacune sur sa table.',
    scanPrompt: 'Scanne pour jouer',
    expiredTitle: 'Ce lien a expiré',
    expiredMessage: 'Rouvre les codes QR depuis «\u00a0Gérer les tables\u00a0» dans l’app.',
  },
  it: {
    title: 'Codici dei tavoli',
    instructions: 'Stampa questa pagina dal menu del browser, ritaglia le schede e metti ognuna sul suo tavolo.',
    scanPrompt: 'Scansiona per giocare',
    expiredTitle: 'Questo link è scaduto',
    expiredMessage: 'Riapri i codici QR da «Gestisci i tavoli» nell’app.',
  },
  es: {
    title: 'Códigos de las mesas',
    instructions: 'Imprime esta página desde el menú del navegador, recorta las tarjetas y pon cada una en su mesa.',
    scanPrompt: 'Escanea para jugar',
    expiredTitle: 'Este enlace ha caducado',
    expiredMessage: 'Vuelve a abrir los códigos QR desde «Gestionar mesas» en la app.',
  },
};
