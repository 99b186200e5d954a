import type { Selectable } from 'kysely';
import type { ServerContext } from '../../context';
import type { PushTickets } from '../../database/schema.generated';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time';
import { deleteUnregisteredToken } from './pushTokens';

// Expo advises to wait 15 minutes for a receipt, and keeps it for a day.
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const BATCH_SIZE = 900;

/** Reads the receipts of earlier pushes, and deletes each token that they report as unregistered. */
export async function checkPushReceipts(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.getNow();
  await db.deleteFrom('pushTickets').where('sentAt', '<', addMilliseconds(now, -RECEIPT_LIFETIME_MS)).execute();

  const dueTickets = db
    .selectFrom('pushTickets')
    .selectAll()
    .where('sentAt', '<=', addMilliseconds(now, -RECEIPT_DELAY_MS));
  let lastTicketId = '';
  for (;;) {
    const tickets = await dueTickets.where('id', '>', lastTicketId).orderBy('id').limit(BATCH_SIZE).execute();
    const lastTicket = tickets.at(-1);
    if (lastTicket === undefined) return;
    await checkTickets(context, tickets);
    lastTicketId = lastTicket.id;
  }
}

/** A ticket without a receipt stays for the next run. */
async function checkTickets(
  { db, logger, pushSender }: ServerContext,
  tickets: Selectable<PushTickets>[],
): Promise<void> {
  const receipts = await pushSender.getReceipts(tickets.map(({ id }) => id));
  for (const { id, token, sentAt } of tickets) {
    const receipt = receipts.get(id);
    if (receipt?.status === 'unregistered') await deleteUnregisteredToken(db, token, sentAt);
    if (receipt?.status === 'failed')
      logger.warn(`The push of ticketId ${id} failed with errorCode ${receipt.errorCode}`);
  }
  if (receipts.size > 0)
    await db
      .deleteFrom('pushTickets')
      .where('id', 'in', [...receipts.keys()])
      .execute();
}
