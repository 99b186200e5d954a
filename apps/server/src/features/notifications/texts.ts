import type { Language, ProposalAnswer } from '@table-tennis/contract';

type NotificationTexts = {
  formatProposalTitle: (senderName: string) => string;
  formatChallengeTitle: (senderName: string) => string;
  formatJoinRequest: (requesterName: string) => string;
  answers: Record<ProposalAnswer, string>;
  resultTitles: Record<'won' | 'lost' | 'umpired', string>;
  retirement: string;
  rating: string;
};

export const NOTIFICATION_TEXTS: Record<Language, NotificationTexts> = {
  en: {
    formatProposalTitle: (name) => `${name} proposes a match`,
    formatChallengeTitle: (name) => `${name} challenges you`,
    formatJoinRequest: (name) => `${name} would like to join the club.`,
    answers: { accepted: 'Proposal accepted', declined: 'Proposal declined', cancelled: 'Proposal cancelled' },
    resultTitles: { won: 'You won', lost: 'You lost', umpired: 'Match finished' },
    retirement: 'Retirement',
    rating: 'Rating',
  },
  de: {
    formatProposalTitle: (name) => `${name} schlägt ein Spiel vor`,
    formatChallengeTitle: (name) => `${name} fordert dich heraus`,
    formatJoinRequest: (name) => `${name} möchte dem Verein beitreten.`,
    answers: { accepted: 'Vorschlag angenommen', declined: 'Vorschlag abgelehnt', cancelled: 'Spiel abgesagt' },
    resultTitles: { won: 'Du hast gewonnen', lost: 'Du hast verloren', umpired: 'Spiel beendet' },
    retirement: 'Aufgabe',
    rating: 'Rating',
  },
  fr: {
    formatProposalTitle: (name) => `${name} propose un match`,
    formatChallengeTitle: (name) => `${name} te lance un défi`,
    formatJoinRequest: (name) => `${name} souhaite rejoindre le club.`,
    answers: { accepted: 'Proposition acceptée', declined: 'Proposition refusée', cancelled: 'Proposition annulée' },
    resultTitles: { won: 'Tu as gagné', lost: 'Tu as perdu', umpired: 'Match terminé' },
    retirement: 'Abandon',
    rating: 'Cote',
  },
  it: {
    formatProposalTitle: (name) => `${name} propone una partita`,
    formatChallengeTitle: (name) => `${name} ti sfida`,
    formatJoinRequest: (name) => `${name} vorrebbe entrare nel club.`,
    answers: { accepted: 'Proposta accettata', declined: 'Proposta rifiutata', cancelled: 'Proposta annullata' },
    resultTitles: { won: 'Hai vinto', lost: 'Hai perso', umpired: 'Partita terminata' },
    retirement: 'Ritiro',
    rating: 'Rating',
  },
  es: {
    formatProposalTitle: (name) => `${name} propone un partido`,
    formatChallengeTitle: (name) => `${name} te reta`,
    formatJoinRequest: (name) => `${name} quiere unirse al club.`,
    answers: { accepted: 'Propuesta aceptada', declined: 'Propuesta rechazada', cancelled: 'Propuesta cancelada' },
    resultTitles: { won: 'Has ganado', lost: 'Has perdido', umpired: 'Partido terminado' },
    retirement: 'Retirada',
    rating: 'Rating',
  },
};

/** Joins the parts that are present: 'Thu 14 Jan, 19:00 · Sporthalle Nord'. */
export function joinDetails(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
