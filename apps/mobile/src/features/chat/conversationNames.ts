import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getFirstName, type Conversation, type MessageSender } from '@table-tennis/contract';

/** The first name, or the whole name if another member shares it. */
function getShortMemberName({ otherMembers }: Conversation, userId: string, displayName: string): string {
  const firstName = getFirstName(displayName);
  const isAmbiguous = otherMembers.some(
    (member) => member.userId !== userId && getFirstName(member.displayName) === firstName,
  );
  return isAmbiguous ? displayName : firstName;
}

export function getSenderName(i18n: I18n, conversation: Conversation, { senderId, senderName }: MessageSender): string {
  if (senderId === null || senderName === null) return i18n._(msg`Deleted user`);
  return getShortMemberName(conversation, senderId, senderName);
}

/** 'Lena Roth', or 'Jonas, Lena, Sofia' */
export function getConversationTitle(i18n: I18n, conversation: Conversation): string {
  const { isGroup, otherMembers } = conversation;
  const [firstMember] = otherMembers;
  if (firstMember === undefined) return i18n._(isGroup ? msg`Group chat` : msg`Deleted user`);
  if (!isGroup) return firstMember.displayName;

  const names = otherMembers.map(({ userId, displayName }) => getShortMemberName(conversation, userId, displayName));
  // A single name would look like the direct conversation with that player.
  if (names.length === 1) names.push(i18n._(msg`You`));
  return names.join(', ');
}
