import type { ApiClient } from '@table-tennis/client';
import { apiContract } from '@table-tennis/contract';

export const ROUTE_NAMES = Object.entries(apiContract).flatMap(([group, routes]) =>
  Object.keys(routes).map((name) => `${group}.${name}`),
);

export function isReadRoute(routeName: string) {
  const [group, name] = routeName.split('.');
  return apiContract[group][name]['~orpc'].route.method === 'GET';
}

/** `status` is undefined if the client could not encode `input` as a request. */
export async function callRoute(
  api: ApiClient,
  routeName: string,
  input: unknown,
): Promise<{ status?: number; body: string }> {
  const [group, name] = routeName.split('.');
  try {
    return { status: 200, body: JSON.stringify(await api[group][name](input)) };
  } catch (error) {
    return { status: error.status, body: JSON.stringify(error) };
  }
}
