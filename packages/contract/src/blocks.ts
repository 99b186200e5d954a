import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, UuidSchema } from './fields';

export const MAX_BLOCKED_PLAYER_COUNT = 1_000;

const BlockedPlayerSchema = v.object({ userId: v.string(), displayName: v.string(), blockedAt: v.string() });
export type BlockedPlayer = v.InferOutput<typeof BlockedPlayerSchema>;

export const blocksContract = {
  list: oc
    .route({ method: 'GET', path: '/v1/me/blocks', summary: 'List the players whom the caller blocked, latest first' })
    .output(v.object({ players: v.array(BlockedPlayerSchema) })),
  create: oc
    .route({ method: 'PUT', path: '/v1/me/blocks/{userId}', summary: 'Block a player; a repeat changes nothing' })
    .input(v.object({ userId: UuidSchema }))
    .output(EmptyResponseSchema),
  delete: oc
    .route({ method: 'DELETE', path: '/v1/me/blocks/{userId}', summary: 'Unblock a player' })
    .input(v.object({ userId: UuidSchema }))
    .output(EmptyResponseSchema),
};
