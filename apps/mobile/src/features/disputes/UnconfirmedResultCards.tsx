import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Card, Text } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { MatchRow } from '../matches/MatchRow';
import { findParticipantName } from '../matches/useMatchTexts';
import { ReviewButtons } from './ReviewButtons';

// After a club evening, a card for every result would push the rest of Home off the screen.
const MAX_CARD_COUNT = 2;

export function UnconfirmedResultCards(): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const matches = useQuery(queries.disputes.listUnconfirmed.queryOptions()).data?.matches ?? [];
  const hiddenCount = matches.length - MAX_CARD_COUNT;

  return (
    <>
      {matches.slice(0, MAX_CARD_COUNT).map((match) => (
        <UnconfirmedResultCard key={match.id} match={match} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t`${plural(hiddenCount, { one: '# more result', other: '# more results' })} to confirm`}
        </Text>
      )}
    </>
  );
}

function UnconfirmedResultCard({ match }: { match: Match }): ReactNode {
  const { t } = useLingui();
  const name = findParticipantName(match, match.endedByUserId);
  const origin = joinDetails([name !== null && t`Recorded by ${name}`, match.table?.label]);
  return (
    <Card gap={0}>
      <Text role="heading" variant="heading">{t`Is this result right?`}</Text>
      {origin !== '' && (
        <Text variant="caption" color="textMuted">
          {origin}
        </Text>
      )}
      <MatchRow match={match} />
      <ReviewButtons matchId={match.id} />
    </Card>
  );
}
