import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { apiContract } from '@table-tennis/contract';
import { systemClock, type Clock } from './clock';
import { getErrorCode, type RequestErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = ContractRouterClient<typeof apiContract>;

export type Fetch = (request: Request) => Promise<Response>;

type ApiClientOptions = {
  baseUrl: string;
  getToken: () => string | null;
  fetch?: Fetch;
  clock?: Clock;
  /** Called after each request that its caller did not cancel, with null for a success. */
  onRequestSettled?: (errorCode: RequestErrorCode | null) => void;
};

export function createApiClient(options: ApiClientOptions): ApiClient {
  const {
    baseUrl,
    getToken,
    fetch: sendRequest = (request) => fetch(request),
    clock = systemClock,
    onRequestSettled,
  } = options;

  const link = new OpenAPILink(apiContract, {
    url: baseUrl,
    fetch: (request) => sendRequest(request),
    headers() {
      const token = getToken();
      return token === null ? {} : { authorization: `Bearer ${token}` };
    },
    interceptors: [
      async (call) => {
        // The browsers of older table screens have neither AbortSignal.timeout nor AbortSignal.any.
        const controller = new AbortController();
        const abortRequest = (): void => controller.abort();
        const cancelTimeout = clock.setTimer(abortRequest, REQUEST_TIMEOUT_MS);
        call.signal?.addEventListener('abort', abortRequest);
        try {
          const output = await call.next({ ...call, signal: controller.signal });
          onRequestSettled?.(null);
          return output;
        } catch (error) {
          if (call.signal?.aborted !== true) onRequestSettled?.(getErrorCode(error));
          throw error;
        } finally {
          cancelTimeout();
          call.signal?.removeEventListener('abort', abortRequest);
        }
      },
    ],
  });
  return createORPCClient(link);
}
