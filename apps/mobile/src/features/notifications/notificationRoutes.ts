import type { NotificationSubject } from '@table-tennis/contract';

const LIVE_SCORING_PATTERN = /^\/matches\/[^/]+\/live$/;
const CHATS_LIST_PATH = '/chats';

export function getSubjectPath(subject: NotificationSubject): string {
  if (subject.kind === 'result') return `/matches/${subject.matchId}`;
  if (subject.kind === 'joinRequest') return `/clubs/${subject.clubId}/requests`;
  return `${CHATS_LIST_PATH}/${subject.conversationId}`;
}

/** A notice must not cover a score half, where it would take a tap, or repeat what the open screen shows. */
export function shouldShowNotice(subject: NotificationSubject, pathname: string): boolean {
  if (LIVE_SCORING_PATTERN.test(pathname)) return false;
  if ('conversationId' in subject && pathname === CHATS_LIST_PATH) return false;
  return pathname !== getSubjectPath(subject);
}
