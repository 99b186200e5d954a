import { ERROR_STATUSES, type ErrorCode } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { createStubbedStore } from '../../test/stubbedStore';

const POLL_OPTIONS = { timeout: 20_000, interval: 5 };

/** Returns a store with one match whose creation has failed with `code`. */
async function createFailedUpload(code: ErrorCode, data?: unknown) {
  const status = ERROR_STATUSES[code];
  const stubbedStore = createStubbedStore(() =>
    Response.json({ defined: false, code, status, message: code, data }, { status }),
  );
  const matchId = stubbedStore.createMatch();
  await stubbedStore.store.uploadPendingMatches();
  const initialRequestCount = stubbedStore.countRequests(matchId);
  return { ...stubbedStore, matchId, countRetries: () => stubbedStore.countRequests(matchId) - initialRequestCount };
}

describe('a rate-limited match', () => {
  const createRateLimitedUpload = () => createFailedUpload('TOO_MANY_REQUESTS', { retryAfterSeconds: 600 });

  test('is not sent again before retryAfterSeconds', async () => {
    const { store, clock, countRetries } = await createRateLimitedUpload();

    clock.advanceBy(599_000);
    await store.uploadPendingMatches();

    expect(countRetries()).toBe(0);
  });

  test('is sent again by a timer after retryAfterSeconds', async () => {
    const { clock, countRetries } = await createRateLimitedUpload();

    clock.advanceBy(600_000);

    await expect.poll(countRetries, POLL_OPTIONS).toBe(1);
  });

  test('does not delay another match', async () => {
    const { store, createMatch, countRequests } = await createRateLimitedUpload();

    const laterMatchId = createMatch();
    await store.uploadPendingMatches();

    expect(countRequests(laterMatchId)).toBe(1);
  });
});

describe('a rejected match', () => {
  test('is not sent again by a timer or with another match', async () => {
    const { store, clock, createMatch, countRetries } = await createFailedUpload('BAD_REQUEST');

    clock.advanceBy(600_000);
    const laterMatchId = createMatch();

    await expect.poll(() => store.uploadErrors.getState().has(laterMatchId), POLL_OPTIONS).toBe(true);
    expect(countRetries()).toBe(0);
  });

  test('is sent again by uploadPendingMatches', async () => {
    const { store, countRetries } = await createFailedUpload('BAD_REQUEST');

    await store.uploadPendingMatches();

    expect(countRetries()).toBe(1);
  });
});

test("a proxy's 404 page is not a rejection", async () => {
  const { store, createMatch } = createStubbedStore(() => new Response('<h1>Not Found</h1>', { status: 404 }));
  const matchId = createMatch();

  await store.uploadPendingMatches();

  expect(store.uploadErrors.getState().get(matchId)).toBe('NOT_FOUND');
});
