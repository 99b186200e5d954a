import { useLingui } from '@lingui/react/macro';
import { getFirstName, type Conversation } from '@table-tennis/contract';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { Button, MessageCard } from '../../../ui';
import { getProposalHref } from '../links';

export function EmptyConversation({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  if (conversation.otherMembers.length === 0) return null;
  const coach = conversation.otherMembers.find((member) => member.userId === conversation.coachId);
  if (coach !== undefined) {
    const name = getFirstName(coach.displayName);
    return (
      <MessageCard
        icon={GraduationCap}
        title={t`Ask ${name} for coaching`}
        message={t`Say what you’d like to work on and when you can train.`}
      />
    );
  }
  return (
    <MessageCard title={t`Say hello`} message={t`Write a message, or suggest when and where to play.`}>
      <Button
        isCompact
        icon={CalendarPlus}
        label={t`Suggest a time`}
        onPress={() => router.push(getProposalHref(conversation.id))}
      />
    </MessageCard>
  );
}
