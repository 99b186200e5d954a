import { UuidSchema } from '@table-tennis/contract';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { describeOpenRecords } from './describeRecords';
import { resolveRecord } from './resolveRecord';
import { suspendUser, unsuspendUser } from './suspension';

export const USAGE = `Usage: npm run moderate -- COMMAND

  list [AFTER_ID]     List open records, oldest first (the default command)
  resolve ID ACTION   Resolve a report with dismiss, remove or suspend, or a dispute with reinstate or uphold
  suspend USER_ID     Sign a user out, refuse their sign-in and hide them from other players
  unsuspend USER_ID   Lift a suspension`;

const RecordIdSchema = v.pipe(v.string(), v.regex(/^\d{1,9}$/), v.transform(Number));
const ActionSchema = v.picklist(['dismiss', 'remove', 'suspend', 'reinstate', 'uphold']);

const CommandSchema = v.union([
  v.strictTuple([v.literal('list'), v.optional(RecordIdSchema, '0')]),
  v.strictTuple([v.literal('resolve'), RecordIdSchema, ActionSchema]),
  v.strictTuple([v.literal('suspend'), UuidSchema]),
  v.strictTuple([v.literal('unsuspend'), UuidSchema]),
]);
type ModerationCommand = v.InferOutput<typeof CommandSchema>;

export function parseModerationCommand(args: string[]): ModerationCommand {
  const result = v.safeParse(CommandSchema, args.length === 0 ? ['list'] : args);
  if (!result.success) throw new Error(`Invalid arguments: ${args.join(' ')}\n\n${USAGE}`);
  return result.output;
}

/** Returns the text to print. */
export async function runModerationCommand(context: ServerContext, command: ModerationCommand): Promise<string> {
  switch (command[0]) {
    case 'list': {
      const [, afterRecordId] = command;
      return describeOpenRecords(context.db, afterRecordId);
    }
    case 'resolve': {
      const [, recordId, action] = command;
      const resolvedIds = await resolveRecord(context, recordId, action);
      return `Resolved with ${action}: ${resolvedIds.map((id) => `#${id}`).join(', ')}`;
    }
    case 'suspend': {
      const [, userId] = command;
      await suspendUser(context, userId);
      return `Suspended userId ${userId}`;
    }
    case 'unsuspend': {
      const [, userId] = command;
      await unsuspendUser(context, userId);
      return `Lifted the suspension of userId ${userId}`;
    }
  }
}
