import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactNode } from 'react';
import { router } from 'expo-router';
import { useAdapters } from '../../runtime/contexts';
import {
  Avatar,
  Banner,
  CardList,
  DisplayText,
  Icon,
  ListRow,
  Row,
  Text,
  useIsMotionReduced,
  useWindowClass,
} from '../../ui';
import { RatingChangeBadge } from '../players/RatingChangeBadge';
import { getPlayerName } from './matchPlayers';
import { useUploadErrorCode } from './useUploadErrorCode';

const COUNT_STEP_MS = 35;

/** Each player's rating change, or the reason why there is none. */
export function RatingChanges({
  view: { match, isUploaded },
  isAnimated = false,
}: {
  view: MatchView;
  isAnimated?: boolean;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { isNarrow } = useWindowClass();
  const isMotionReduced = useIsMotionReduced();
  const isRejected = useUploadErrorCode(match.id) === 'REJECTED';

  function getUnratedMessage(): string {
    if (match.status === 'abandoned') return t`An abandoned match doesn’t change any rating.`;
    if (match.unratedReason === 'quota')
      return t`Saved as unrated: the player who started it had no free matches left that month.`;
    if (match.unratedReason === 'guest') return t`Matches with guests are unrated.`;
    return t`Unrated match: no rating changes.`;
  }

  if (match.status === 'abandoned' || !match.rated)
    return <Banner tone="neutral" icon={Info} message={getUnratedMessage()} />;
  // DisputeSection and UnsyncedScoreCard explain these two states.
  if (match.isReversed || isRejected) return null;
  if (!isUploaded)
    return (
      <Banner tone="primary" icon={Clock} message={t`Rating pending. It updates as soon as the match has synced.`} />
    );

  return (
    <CardList>
      {[...match.sideA, ...match.sideB].map((player) => {
        if (player.ratingChange === null) return null;
        const { before, after } = player.ratingChange;
        return (
          <ListRow
            key={player.userId}
            leading={!isNarrow && <Avatar userId={player.userId} name={player.name} size={34} />}
            title={getPlayerName(i18n, player)}
            hasChevron={false}
            onPress={() => router.push(`/players/${player.userId}`)}
            trailing={
              <Row gap={6}>
                {!isNarrow && (
                  <>
                    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
                      {before}
                    </Text>
                    <Icon source={ArrowRight} color="textMuted" size={14} />
                  </>
                )}
                <DisplayText size={24}>
                  {isAnimated && !isMotionReduced ? <CountingNumber from={before} to={after} /> : after}
                </DisplayText>
                <RatingChangeBadge change={after - before} />
              </Row>
            }
          />
        );
      })}
    </CardList>
  );
}

function CountingNumber({ from, to }: { from: number; to: number }): ReactNode {
  const { clock } = useAdapters();
  const [value, setValue] = useState(from);
  useEffect(() => {
    if (value !== to) return clock.setTimer(() => setValue(value + Math.sign(to - value)), COUNT_STEP_MS);
  }, [clock, value, to]);
  return value;
}
