import type { AcceptedInputs, CountedPoint } from './acceptedInputs';
import { getGameWinner, getMatchWinner, getOpposingSide, hasReachedDeuce, isMidGameEndsChange } from './score';
import type { MatchSetup, PlayerPosition, Rally, Score, ServeOrderInput, Service, Side } from './types';

/** Returns each counted point with its service, and the service of the next point. */
export function assignServices(setup: MatchSetup, inputs: AcceptedInputs): { rallies: Rally[]; nextService: Service } {
  const findServeOrder = (gameIndex: number): ServeOrderInput | undefined =>
    inputs.serveOrders.find((order) => order.gameIndex === gameIndex);

  const rallies: Rally[] = [];
  let openingService = getOpeningService(setup, null, findServeOrder(0));
  let service = openingService;

  for (const point of inputs.points) {
    const { winningSide, gameIndex, scoreAfter } = point;
    rallies.push({ winningSide, gameIndex, scoreAfter, capturedAt: point.event.capturedAt, ...service });

    if (getGameWinner(scoreAfter) === null) {
      service = getServiceAfterPoint(setup, service, point);
    } else if (getMatchWinner(setup, point.gamesWonAfter) === null) {
      openingService = getOpeningService(setup, openingService, findServeOrder(gameIndex + 1));
      service = openingService;
    }
  }
  return { rallies, nextService: service };
}

export function getServeNumber(game: Score): 1 | 2 | null {
  if (hasReachedDeuce(game)) return null;
  return (game.a + game.b) % 2 === 0 ? 1 : 2;
}

function getOpeningService(
  setup: MatchSetup,
  previousOpening: Service | null,
  order: ServeOrderInput | undefined,
): Service {
  const servingSide = order?.servingPlayer.side ?? previousOpening?.receivingPlayer.side ?? setup.firstServingSide;
  const receivingSide = getOpposingSide(servingSide);
  if (setup.type === 'singles') {
    return { servingPlayer: getFirstPlayer(servingSide), receivingPlayer: getFirstPlayer(receivingSide) };
  }

  const servingPlayer = order?.servingPlayer ?? getFirstPlayer(servingSide);
  if (order?.receivingPlayer?.side === receivingSide) return { servingPlayer, receivingPlayer: order.receivingPlayer };
  if (previousOpening === null) return { servingPlayer, receivingPlayer: getFirstPlayer(receivingSide) };
  return { servingPlayer, receivingPlayer: findServerTo(servingPlayer, previousOpening) };
}

/** Returns who serves to `player` in a doubles game that begins with `opening`. */
function findServerTo(player: PlayerPosition, opening: Service): PlayerPosition {
  const { servingPlayer, receivingPlayer } = opening;
  if (player.side === receivingPlayer.side) {
    return player.playerIndex === receivingPlayer.playerIndex ? servingPlayer : getPartner(servingPlayer);
  }
  return player.playerIndex === servingPlayer.playerIndex ? getPartner(receivingPlayer) : receivingPlayer;
}

function getServiceAfterPoint(setup: MatchSetup, service: Service, point: CountedPoint): Service {
  const nextService = getServeNumber(point.scoreAfter) === 2 ? service : changeService(setup, service);
  if (setup.type === 'doubles' && isMidGameEndsChange(setup, point)) {
    return { ...nextService, receivingPlayer: getPartner(nextService.receivingPlayer) };
  }
  return nextService;
}

function changeService(setup: MatchSetup, { servingPlayer, receivingPlayer }: Service): Service {
  return {
    servingPlayer: receivingPlayer,
    receivingPlayer: setup.type === 'doubles' ? getPartner(servingPlayer) : servingPlayer,
  };
}

function getFirstPlayer(side: Side): PlayerPosition {
  return { side, playerIndex: 0 };
}

function getPartner(player: PlayerPosition): PlayerPosition {
  return { side: player.side, playerIndex: player.playerIndex === 0 ? 1 : 0 };
}
