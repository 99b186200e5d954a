import { HEARTBEAT_INTERVAL_MS } from '@table-tennis/contract';
import type { Connection } from './connection';

export const HEARTBEAT_GROUP_COUNT = 100;

type HeartbeatScheduler = {
  addConnection: (connection: Connection) => void;
  removeConnection: (connection: Connection) => void;
  stop: () => void;
};

/**
 * Passes each connection to `onDue` once per HEARTBEAT_INTERVAL_MS. The connections are spread over the interval in
 * groups, because a heartbeat to all of them at once delays live points.
 */
export function startHeartbeatScheduler(onDue: (connections: Connection[]) => void): HeartbeatScheduler {
  const groups = Array.from({ length: HEARTBEAT_GROUP_COUNT }, () => new Set<Connection>());
  let addedCount = 0;
  let tickCount = 0;

  const timer = setInterval(() => {
    tickCount += 1;
    onDue([...(groups[tickCount % HEARTBEAT_GROUP_COUNT] ?? [])]);
  }, HEARTBEAT_INTERVAL_MS / HEARTBEAT_GROUP_COUNT);

  return {
    addConnection(connection) {
      addedCount += 1;
      groups[addedCount % HEARTBEAT_GROUP_COUNT]?.add(connection);
    },
    removeConnection(connection) {
      for (const group of groups) group.delete(connection);
    },
    stop: () => clearInterval(timer),
  };
}
