export type Position = { latitude: number; longitude: number };

export type PositionResult = { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export type LocationAdapter = {
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Requests the permission if it is undecided. */
  requestPosition: () => Promise<PositionResult>;
};
