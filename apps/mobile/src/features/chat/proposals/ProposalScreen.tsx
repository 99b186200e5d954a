import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { CHAT_LIMITS, ProposalNoteSchema, UuidSchema, type Conversation } from '@table-tennis/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useAdapters } from '../../../runtime/contexts';
import { Button, Card, Divider, FieldError, FormTextField, Row, ScreenHeader, ScrollScreen, Text } from '../../../ui';
import { useStorageErrorGuard } from '../../common/errorMessages';
import { UnsavedChangesGuard } from '../../common/UnsavedChangesGuard';
import { usePushPermissionPrompt } from '../../notifications/usePushPermissionPrompt';
import { ConversationLoader } from '../conversation/ConversationLoader';
import { ConversationAvatar } from '../ConversationAvatar';
import { getConversationTitle } from '../conversationNames';
import type { ProposalParams } from '../links';
import { useOutbox } from '../useOutbox';
import { TimeFields, VenueField } from './ProposalFields';
import { ProposalSummary } from './ProposalSummary';
import { getDefaultProposalTime } from './proposalTime';

const VenueSchema = v.nullable(v.object({ id: UuidSchema, name: v.string() }));
const ProposalFormSchema = v.object({ time: v.date(), venue: VenueSchema, body: ProposalNoteSchema });
type ProposalForm = v.InferOutput<typeof ProposalFormSchema>;

export function ProposalScreen(): ReactNode {
  return <ConversationLoader>{(conversation) => <ProposalEditor conversation={conversation} />}</ConversationLoader>;
}

function ProposalEditor({ conversation }: { conversation: Conversation }): ReactNode {
  const { t, i18n } = useLingui();
  const { clock } = useAdapters();
  const outbox = useOutbox();
  const guardStorageError = useStorageErrorGuard();
  const requestPushPermission = usePushPermissionPrompt();
  const { intent, venueId, venueName } = useLocalSearchParams<ProposalParams>();
  const isChallenge = intent === 'challenge';
  const [isQueued, setIsQueued] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(ProposalFormSchema),
    defaultValues: {
      time: getDefaultProposalTime(clock.getNowMs()),
      venue: v.parse(v.fallback(VenueSchema, null), { id: venueId, name: venueName }),
      body: '',
    },
  });
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'time' });
  const { field: venueField } = useController({ control, name: 'venue' });

  function enqueueProposal({ time, venue, body }: ProposalForm): void {
    if (time.getTime() <= clock.getNowMs()) {
      setError('time', { type: 'min' });
      return;
    }
    outbox.enqueueMessage({
      conversationId: conversation.id,
      content: { kind: 'proposal', proposalAt: time.toISOString(), venueId: venue?.id, body, isChallenge },
      venueName: venue?.name,
    });
    setIsQueued(true);
    requestPushPermission();
  }

  const submitForm = handleSubmit((form) => guardStorageError(() => enqueueProposal(form)));
  const maxLength = CHAT_LIMITS.proposalNoteMaxLength;
  return (
    <ScrollScreen
      header={<ScreenHeader title={isChallenge ? t`New challenge` : t`Propose a match`} leading="close" />}
      footer={
        <Button
          label={isChallenge ? t`Send challenge` : t`Send proposal`}
          isLoading={formState.isSubmitting || isQueued}
          onPress={() => void submitForm()}
        />
      }
    >
      <Card>
        <ProposalSummary
          proposal={{ state: 'open', isChallenge, proposalAt: timeField.value.toISOString(), venue: venueField.value }}
        />
        <Divider />
        <Row gap={10}>
          <ConversationAvatar conversation={conversation} size={32} />
          <Text variant="bodyStrong" style={{ flex: 1 }}>
            {getConversationTitle(i18n, conversation)}
          </Text>
        </Row>
      </Card>
      <TimeFields value={timeField.value} onChange={timeField.onChange} />
      <FieldError message={timeState.invalid ? t`Choose a time in the future.` : undefined} />
      <VenueField venue={venueField.value} onChange={venueField.onChange} />
      <FormTextField
        control={control}
        name="body"
        label={t`Note (optional)`}
        placeholder={t`Best of five?`}
        returnKeyType="done"
        invalidMessage={t`Use up to ${maxLength} characters.`}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSaved={isQueued} />
    </ScrollScreen>
  );
}
