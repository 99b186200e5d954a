import { useLingui } from '@lingui/react/macro';
import { getOpposingSide, type Side } from '@table-tennis/scoring';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { getChosenLineup, type MatchForm } from './matchForm';

function tossCoin(): Side {
  return Math.random() < 0.5 ? 'A' : 'B';
}

/** Creates the match of a complete form and opens Live scoring. Only a match at a table waits for the server. */
export function useStartMatchMutation(): UseMutationResult<string, Error, MatchForm> {
  const { t, i18n } = useLingui();
  const { matchStore } = useUserRuntime();

  async function createMatch(form: MatchForm): Promise<string> {
    const { type, bestOf, rated, table, conversationId, firstServe, firstServerIndex, firstReceiverIndex } = form;
    const draft = {
      type,
      bestOf,
      rated,
      table,
      conversationId,
      ...getChosenLineup(form),
      firstServingSide: firstServe === 'coinToss' ? tossCoin() : firstServe,
    };
    const matchId = table === null ? matchStore.createMatch(draft) : await matchStore.createMatchAtTable(draft);

    const hasDefaultOrder = firstServerIndex === 0 && firstReceiverIndex === 0;
    if (type === 'doubles' && firstServe !== 'coinToss' && !hasDefaultOrder) {
      matchStore.recordInput(matchId, {
        type: 'serveOrder',
        gameIndex: 0,
        servingPlayer: { side: firstServe, playerIndex: firstServerIndex },
        receivingPlayer: { side: getOpposingSide(firstServe), playerIndex: firstReceiverIndex },
      });
    }
    return matchId;
  }

  function openMatch(matchId: string, form: MatchForm): void {
    router.replace(`/matches/${matchId}/live`);
    const match = matchStore.getMatch(matchId)?.match;
    if (match === undefined || form.firstServe !== 'coinToss') return;
    const name = getShortSideName(i18n, match, match.firstServingSide);
    showToast({ icon: Coins, title: t`Coin toss: first serve for ${name}` });
  }

  return useMutation({ mutationFn: createMatch, onSuccess: openMatch });
}
