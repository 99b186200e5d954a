import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getFirstName, type Conversation, type PlayerSummary } from '@table-tennis/contract';

export function findMember({ otherMembers }: Conversation, userId: string | null): PlayerSummary | undefined {
  return otherMembers.find((member) => member.userId === userId);
}

/** Another member's first name, or the whole name if two members share it. */
export function getMemberName(i18n: I18n, conversation: Conversation, userId: string | null): string {
  const member = findMember(conversation, userId);
  if (member === undefined) return i18n._(msg`Deleted user`);
  const firstName = getFirstName(member.displayName);
  const isAmbiguous = conversation.otherMembers.some(
    (other) => other !== member && getFirstName(other.displayName) === firstName,
  );
  return isAmbiguous ? member.displayName : firstName;
}

/** 'Lena Roth', or 'Jonas, Lena, Sofia' */
export function getConversationTitle(i18n: I18n, conversation: Conversation): string {
  const { otherMembers } = conversation;
  if (otherMembers.length < 2) return otherMembers[0]?.displayName ?? i18n._(msg`Deleted user`);
  return otherMembers.map((member) => getMemberName(i18n, conversation, member.userId)).join(', ');
}
