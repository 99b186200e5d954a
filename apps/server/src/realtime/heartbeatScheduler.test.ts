import { HEARTBEAT_INTERVAL_MS } from '@table-tennis/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HEARTBEAT_GROUP_COUNT, startHeartbeatScheduler } from './heartbeatScheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function scheduleConnections(connectionCount: number) {
  const dueGroups = [];
  const scheduler = startHeartbeatScheduler((group) => dueGroups.push(group));
  const connections = Array.from({ length: connectionCount }, (_value, index) => ({ index }));
  for (const connection of connections) scheduler.addConnection(connection);
  return { scheduler, connections, dueGroups };
}

test('each connection is due once per interval', () => {
  const { connections, dueGroups } = scheduleConnections(1_000);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(dueGroups.flat().toSorted((first, second) => first.index - second.index)).toEqual(connections);
});

test('connections that open together are spread evenly over the interval', () => {
  const { dueGroups } = scheduleConnections(2 * HEARTBEAT_GROUP_COUNT);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(new Set(dueGroups.map((group) => group.length))).toEqual(new Set([2]));
});

test('a removed connection is never due', () => {
  const { scheduler, connections, dueGroups } = scheduleConnections(2);

  scheduler.removeConnection(connections[0]);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(dueGroups.flat()).toEqual([connections[1]]);
});
