import { createManualClock } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { createServerClock } from './serverClock';

const SERVER_TIME = '2027-01-15T20:00:00.000Z';

test('a device clock that is years behind follows the server', () => {
  const clock = createServerClock(createManualClock(0));

  clock.synchronizeWith(SERVER_TIME, 0);

  expect(clock.getNowMs()).toBe(Date.parse(SERVER_TIME));
});

test('a difference that latency can explain is ignored', () => {
  const deviceTimeMs = Date.parse(SERVER_TIME) + 400;
  const clock = createServerClock(createManualClock(deviceTimeMs));

  clock.synchronizeWith(SERVER_TIME, 0);

  expect(clock.getNowMs()).toBe(deviceTimeMs);
});

test('a slow response does not set the clock back', () => {
  const deviceTimeMs = Date.parse(SERVER_TIME) + 8_000;
  const clock = createServerClock(createManualClock(deviceTimeMs));

  clock.synchronizeWith(SERVER_TIME, 8_100);

  expect(clock.getNowMs()).toBe(deviceTimeMs);
});
