import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import type { Match } from '@table-tennis/contract';
import { countGamesWon, formatScore } from '@table-tennis/scoring';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, Column, DisplayText, IconTile, ListRow, Text } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { useOpenMatches } from '../matches/useMatchLists';

export function OpenMatchCards(): ReactNode {
  const openMatches = useOpenMatches();
  if (openMatches.length === 0) return null;
  return (
    <CardList>
      {openMatches.map(({ match, view }) => (
        <OpenMatchRow key={match.id} match={match} view={view} />
      ))}
    </CardList>
  );
}

function OpenMatchRow({ match, view }: { match: Match; view: MatchView | undefined }): ReactNode {
  const { t, i18n } = useLingui();
  const { matchStore } = useUserRuntime();
  useEffect(() => matchStore.followMatch(match.id), [matchStore, match.id]);

  const isComplete = view !== undefined && view.state.winningSide !== null;
  const gamesWon = formatScore(countGamesWon(match.games), 'A', i18n.locale);

  function describeStatus(): { label: string; icon: ReactNode } {
    const alertIcon = <IconTile source={CircleAlert} color="warning" />;
    if (view?.ownVersionState) return { label: t`Check the score`, icon: alertIcon };
    if (isComplete)
      return { label: view.isScoringDevice ? t`Confirm the result` : t`Result not confirmed yet`, icon: alertIcon };
    if (view?.isScoringDevice) return { label: t`Continue the match`, icon: <IconTile source={Play} /> };
    return { label: t`Follow it live`, icon: <IconTile source={Radio} color="positive" /> };
  }

  const { label, icon } = describeStatus();
  return (
    <ListRow
      leading={icon}
      title={label}
      subtitle={`${getShortSideName(i18n, match, 'A')} – ${getShortSideName(i18n, match, 'B')}`}
      hasChevron={false}
      onPress={() => router.push(`/matches/${match.id}/live`)}
      trailing={
        <Column align="flex-end">
          <DisplayText size={26}>
            {isComplete ? gamesWon : formatScore(match.games.at(-1) ?? { a: 0, b: 0 }, 'A', i18n.locale)}
          </DisplayText>
          {!isComplete && <Text variant="caption" color="textMuted">{t`Games ${gamesWon}`}</Text>}
        </Column>
      }
    />
  );
}
