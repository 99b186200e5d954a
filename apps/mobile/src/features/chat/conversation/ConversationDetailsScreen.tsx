import { useLingui } from '@lingui/react/macro';
import { canLeaveConversation, CHAT_LIMITS, type Conversation, type PlayerSummary } from '@table-tennis/contract';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  ButtonRow,
  CardList,
  Column,
  DisplayText,
  IconTile,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../../../ui';
import { PlayerRow } from '../../players/PlayerRow';
import { PlayerSafetyMenu, PlayerSafetySheet, type SafetyStep } from '../../safety/PlayerSafetySheet';
import { ConversationAvatar } from '../ConversationAvatar';
import { getConversationTitle } from '../conversationNames';
import { getProposalHref } from '../links';
import { ConversationLoader } from './ConversationLoader';
import { LeaveConversationSection } from './LeaveConversationSection';
import { useStartMatch } from './useStartMatch';

export function ConversationDetailsScreen(): ReactNode {
  return (
    <ConversationLoader>{(conversation) => <ConversationDetails conversation={conversation} />}</ConversationLoader>
  );
}

function ConversationDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { t, i18n } = useLingui();
  const [member] = conversation.otherMembers;
  return (
    <ScrollScreen header={<ScreenHeader title={t`Chat details`} />}>
      <Column align="center" gap={8} style={{ paddingVertical: 8 }}>
        <ConversationAvatar conversation={conversation} size={80} />
        <DisplayText role="heading" size={30} align="center">
          {getConversationTitle(i18n, conversation)}
        </DisplayText>
        {conversation.coachId !== null && <Badge tone="primary" icon={GraduationCap} label={t`Coaching request`} />}
      </Column>
      {member !== undefined && <MemberSection conversation={conversation} />}
      {member !== undefined && !conversation.isGroup && <SafetySection player={member} />}
      {canLeaveConversation(conversation) && <LeaveConversationSection conversation={conversation} />}
      <Text variant="caption" color="textMuted" align="center">
        {t`To report a message, touch and hold it.`}
      </Text>
    </ScrollScreen>
  );
}

function MemberSection({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  const startMatch = useStartMatch(conversation);
  const { id, otherMembers } = conversation;
  return (
    <>
      <ButtonRow>
        <Button icon={Play} label={t`Start match`} onPress={startMatch} />
        <Button
          variant="outline"
          icon={CalendarPlus}
          label={t`Propose a match`}
          onPress={() => router.replace(getProposalHref(id))}
        />
      </ButtonRow>
      <CardList>
        {otherMembers.map((player) => (
          <PlayerRow key={player.userId} player={player} onPress={() => router.push(`/players/${player.userId}`)} />
        ))}
        {otherMembers.length + 1 < CHAT_LIMITS.memberCount && (
          <ListRow
            leading={<IconTile source={UserPlus} size={40} />}
            title={t`Add players`}
            subtitle={t`Starts a new chat of up to four, for doubles.`}
            onPress={() => router.replace(`/chats/${id}/add-players`)}
          />
        )}
      </CardList>
    </>
  );
}

function SafetySection({ player: { userId, displayName } }: { player: PlayerSummary }): ReactNode {
  const [step, setStep] = useState<SafetyStep | null>(null);
  return (
    <>
      <PlayerSafetyMenu onSelect={setStep} />
      {step !== null && (
        <PlayerSafetySheet userId={userId} displayName={displayName} step={step} onStepChange={setStep} />
      )}
    </>
  );
}
