import { useLingui } from '@lingui/react/macro';
import { getErrorCode, type DraftPlayer } from '@table-tennis/client';
import { CHAT_LIMITS } from '@table-tennis/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import {
  Avatar,
  Banner,
  Button,
  CardList,
  Icon,
  IconButton,
  IconTile,
  LabeledGroup,
  ListRow,
  ScreenHeader,
  ScrollScreen,
} from '../../../ui';
import { useErrorMessage } from '../../common/errorMessages';
import { PlayerPicker } from '../../players/PlayerPicker';
import { PlayerRow } from '../../players/PlayerRow';
import { usePlayerSuggestions } from '../../players/usePlayerSuggestions';
import type { ProposalParams } from '../links';
import { showConversation, useOpenConversationMutation } from './useOpenConversationMutation';

const MAX_SUGGESTION_COUNT = 8;

type Member = { userId: string; name: string };

type MemberSelectionScreenProps = {
  title: string;
  submitLabel: string;
  /** Members that cannot be removed. */
  fixedMembers?: Member[];
  proposalParams?: ProposalParams;
};

/** Lets the user choose up to three other players, and opens the conversation with them. */
export function MemberSelectionScreen(props: MemberSelectionScreenProps): ReactNode {
  const { title, submitLabel, fixedMembers = [], proposalParams = null } = props;
  const { t } = useLingui();
  const ownUserId = useUserRuntime().userId;
  const getErrorMessage = useErrorMessage();
  const mutation = useOpenConversationMutation();
  const [addedMembers, setAddedMembers] = useState<Member[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const userIds = [...fixedMembers, ...addedMembers].map((member) => member.userId);
  const canAddMember = userIds.length + 1 < CHAT_LIMITS.memberCount;
  const suggestions = usePlayerSuggestions()
    .flatMap((player) => player.summary ?? [])
    .filter((player) => !userIds.includes(player.userId))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addMember({ userId, name }: DraftPlayer): void {
    setIsPickerOpen(false);
    if (userId !== null && userId !== ownUserId && !userIds.includes(userId))
      setAddedMembers([...addedMembers, { userId, name }]);
  }

  function removeMember(userId: string): void {
    setAddedMembers(addedMembers.filter((member) => member.userId !== userId));
    mutation.reset();
  }

  function openChat(): void {
    mutation.mutate(
      { userIds, isCoachingRequest: false },
      { onSuccess: (conversation) => showConversation(conversation, proposalParams) },
    );
  }

  function getOpenErrorMessage(error: unknown): string {
    return getErrorCode(error) === 'NOT_FOUND' ? t`One of these players can’t be contacted.` : getErrorMessage(error);
  }

  const footer = (
    <>
      {mutation.isError && <Banner tone="negative" message={getOpenErrorMessage(mutation.error)} />}
      <Button
        label={submitLabel}
        isDisabled={addedMembers.length === 0}
        isLoading={mutation.isPending || mutation.isSuccess}
        onPress={openChat}
      />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={title} leading="close" />} footer={footer}>
      <CardList>
        {fixedMembers.map((member) => (
          <ListRow key={member.userId} leading={<Avatar {...member} />} title={member.name} />
        ))}
        {addedMembers.map(({ userId, name }) => (
          <ListRow
            key={userId}
            leading={<Avatar userId={userId} name={name} />}
            title={name}
            trailing={<IconButton label={t`Remove ${name}`} icon={X} onPress={() => removeMember(userId)} />}
          />
        ))}
        {canAddMember && (
          <ListRow
            leading={<IconTile source={Search} size={40} />}
            title={t`Find a player`}
            subtitle={fixedMembers.length === 0 ? t`One for singles, or three for doubles` : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </CardList>
      {canAddMember && suggestions.length > 0 && (
        <LabeledGroup label={t`Players you know`}>
          <CardList>
            {suggestions.map((player) => (
              <PlayerRow
                key={player.userId}
                player={player}
                trailing={<Icon source={Plus} color="primary" />}
                onPress={() => addMember({ userId: player.userId, name: player.displayName })}
              />
            ))}
          </CardList>
        </LabeledGroup>
      )}
      {isPickerOpen && (
        <PlayerPicker
          title={t`Choose a player`}
          allowsGuests={false}
          onSelect={addMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
