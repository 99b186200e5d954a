import { getProposalState, type MessageKey, type Proposal } from '@table-tennis/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../ui';
import { useNowMs } from '../../common/time';
import { bubbleStyles } from '../messages/bubbleStyles';
import { LongPressArea } from '../messages/LongPressArea';
import { ProposalActions } from './ProposalActions';
import { ProposalSummary } from './ProposalSummary';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;

type ProposalCardProps = {
  messageKey: MessageKey;
  proposal: Proposal;
  isOwn: boolean;
  canBeAnswered: boolean;
  onLongPress?: () => void;
};

export function ProposalCard({
  messageKey,
  proposal,
  isOwn,
  canBeAnswered,
  onLongPress,
}: ProposalCardProps): ReactNode {
  const nowMs = useNowMs(EXPIRY_CHECK_INTERVAL_MS);
  const state = getProposalState(proposal, nowMs);
  const isUpcoming = Date.parse(proposal.proposalAt) > nowMs;
  const { venue } = proposal;
  return (
    <Card style={[styles.card, isOwn ? bubbleStyles.own : bubbleStyles.received]}>
      <LongPressArea
        onPress={venue === null ? undefined : () => router.push(`/venues/${venue.id}`)}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <ProposalSummary proposal={{ ...proposal, state }} isVenueLinked />
        {proposal.body !== '' && <Text>{proposal.body}</Text>}
      </LongPressArea>
      {canBeAnswered && isUpcoming && (state === 'open' || state === 'accepted') && (
        <ProposalActions messageKey={messageKey} canAccept={state === 'open' && !isOwn} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 320, maxWidth: '96%', paddingHorizontal: 14 },
  summary: { gap: 12 },
});
