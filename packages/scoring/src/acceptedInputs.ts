import { addToScore, getGameWinner, getMatchWinner } from './score';
import { getEffectiveEvents } from './takeover';
import type { MatchEvent, MatchSetup, PointEvent, Score, ServeOrderInput, Side } from './types';

const DOUBLE_PRESS_WINDOW_MS = 300;

export type CountedPoint = {
  event: PointEvent;
  winningSide: Side;
  gameIndex: number;
  scoreAfter: Score;
  gamesWonAfter: Score;
};

type TimeOutEvent = Extract<MatchEvent, { type: 'timeOutCall' }>;

/** The inputs of a log after takeovers, undos and ignored events are removed. */
export type AcceptedInputs = {
  points: CountedPoint[];
  serveOrders: ServeOrderInput[];
  timeOuts: { event: TimeOutEvent; precedingPoint: CountedPoint | undefined }[];
  endsSwapCount: number;
};

export function collectAcceptedInputs(setup: MatchSetup, events: readonly MatchEvent[]): AcceptedInputs {
  const inputs: AcceptedInputs = { points: [], serveOrders: [], timeOuts: [], endsSwapCount: 0 };
  // Has an entry only while the device's latest event is a counted point.
  const countedPointByDeviceId = new Map<string, PointEvent>();

  for (const event of getEffectiveEvents(events)) {
    const latestPoint = inputs.points[inputs.points.length - 1];
    const isComplete = latestPoint !== undefined && getMatchWinner(setup, latestPoint.gamesWonAfter) !== null;
    const previousDevicePoint = countedPointByDeviceId.get(event.deviceId);
    countedPointByDeviceId.delete(event.deviceId);

    switch (event.type) {
      case 'point':
        if (isComplete || isDoublePress(previousDevicePoint, event)) break;
        inputs.points.push(countPoint(latestPoint, event));
        countedPointByDeviceId.set(event.deviceId, event);
        break;
      case 'undo':
        inputs.points.pop();
        break;
      case 'serveOrder':
        inputs.serveOrders = [...inputs.serveOrders.filter((order) => isCompatibleServeOrder(order, event)), event];
        break;
      case 'timeOutCall':
        if (isComplete || inputs.timeOuts.some((timeOut) => timeOut.event.side === event.side)) break;
        inputs.timeOuts.push({ event, precedingPoint: latestPoint });
        break;
      case 'endsSwap':
        inputs.endsSwapCount += 1;
        break;
      case 'takeover':
        break;
    }
  }
  return inputs;
}

function isDoublePress(previousPoint: PointEvent | undefined, point: PointEvent): boolean {
  if (previousPoint?.side !== point.side) return false;
  const gapMs = Date.parse(point.capturedAt) - Date.parse(previousPoint.capturedAt);
  return gapMs >= 0 && gapMs <= DOUBLE_PRESS_WINDOW_MS;
}

function countPoint(previousPoint: CountedPoint | undefined, event: PointEvent): CountedPoint {
  const gamesWon = previousPoint?.gamesWonAfter ?? { a: 0, b: 0 };
  const gameIndex = gamesWon.a + gamesWon.b;
  const scoreBefore = previousPoint?.gameIndex === gameIndex ? previousPoint.scoreAfter : { a: 0, b: 0 };
  const scoreAfter = addToScore(scoreBefore, event.side, 1);
  const gamesWonAfter = getGameWinner(scoreAfter) === null ? gamesWon : addToScore(gamesWon, event.side, 1);
  return { event, winningSide: event.side, gameIndex, scoreAfter, gamesWonAfter };
}

/** A new order replaces that of its own game, and those of later games that no longer alternate with it. */
function isCompatibleServeOrder(order: ServeOrderInput, newOrder: ServeOrderInput): boolean {
  if (order.gameIndex < newOrder.gameIndex) return true;
  if (order.gameIndex === newOrder.gameIndex) return false;
  const expectsSameSide = (order.gameIndex - newOrder.gameIndex) % 2 === 0;
  const hasSameSide = order.servingPlayer.side === newOrder.servingPlayer.side;
  return hasSameSide === expectsSameSide;
}
