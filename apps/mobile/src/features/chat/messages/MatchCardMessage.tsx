import { useLingui } from '@lingui/react/macro';
import { hasMatchEnded, type MatchCard, type MessageKey } from '@table-tennis/contract';
import { countGamesWon, formatScore } from '@table-tennis/scoring';
import { router } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Radio from 'lucide-react-native/icons/radio';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardList, DisplayText, Icon, ListRow } from '../../../ui';
import { joinDetails } from '../../common/useFormat';
import { getShortSideName } from '../../matches/matchPlayers';
import { useLiveMatchCard } from './useLiveMatchCard';

type CardDescription = { icon: ReactNode; title: string; subtitle: string; score: string };

/** Shows the live score, then the result. Only a participant can open the match. */
export function MatchCardMessage(props: { messageKey: MessageKey; card: MatchCard }): ReactNode {
  const { t, i18n } = useLingui();
  const card = useLiveMatchCard(props.messageKey, props.card);
  const { matchId, games, winningSide } = card;
  const sides = `${getShortSideName(i18n, card, 'A')} – ${getShortSideName(i18n, card, 'B')}`;

  function describeCard(): CardDescription {
    const gamesWon = formatScore(countGamesWon(games), 'A', i18n.locale);
    if (!hasMatchEnded(card)) {
      return {
        icon: <Icon source={Radio} color="positive" />,
        title: sides,
        subtitle: card.status === 'pending' ? t`About to start` : joinDetails([t`Live`, t`Games ${gamesWon}`]),
        score: formatScore(games.at(-1) ?? { a: 0, b: 0 }, 'A', i18n.locale),
      };
    }
    if (winningSide === null || card.isReversed) {
      const title = card.isReversed ? t`Disputed` : t`Abandoned`;
      return { icon: <Icon source={CircleSlash} color="textMuted" />, title, subtitle: sides, score: gamesWon };
    }
    const winner = getShortSideName(i18n, card, winningSide);
    return {
      icon: <Icon source={Trophy} color="textMuted" />,
      title: card.sideA.length === 1 ? t`${winner} won` : t({ message: `${winner} won`, context: 'doubles pair' }),
      subtitle: joinDetails(games.map((game) => formatScore(game, winningSide, i18n.locale))),
      score: formatScore(countGamesWon(games), winningSide, i18n.locale),
    };
  }

  function openMatch(): void {
    router.push(hasMatchEnded(card) ? `/matches/${matchId}` : `/matches/${matchId}/live`);
  }

  const { icon, title, subtitle, score } = describeCard();
  return (
    <View style={{ alignSelf: 'stretch' }}>
      <CardList>
        <ListRow
          leading={icon}
          title={title}
          subtitle={subtitle}
          trailing={<DisplayText size={28}>{score}</DisplayText>}
          hasChevron={false}
          onPress={card.isParticipant ? openMatch : undefined}
        />
      </CardList>
    </View>
  );
}
