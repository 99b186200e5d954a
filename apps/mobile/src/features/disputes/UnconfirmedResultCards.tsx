import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { useState, type ReactNode } from 'react';
import { Card, Text, TextButton } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { MatchRow } from '../matches/MatchRow';
import { findParticipantName } from '../matches/useMatchTexts';
import { ReviewButtons } from './ReviewButtons';
import { useUnconfirmedResults } from './reviewQueries';

// After a club evening, a card for every result would push the rest of Home off the screen.
const COLLAPSED_CARD_COUNT = 2;

export function UnconfirmedResultCards(): ReactNode {
  const { t } = useLingui();
  const matches = useUnconfirmedResults();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_CARD_COUNT);
  const hiddenCount = matches.length - shownMatches.length;

  return (
    <>
      {shownMatches.map((match) => (
        <UnconfirmedResultCard key={match.id} match={match} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t`${plural(hiddenCount, { one: '# more result', other: '# more results' })} to confirm`}
          onPress={() => setIsExpanded(true)}
        />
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
      <ReviewButtons match={match} />
    </Card>
  );
}
