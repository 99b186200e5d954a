import type { NotificationContent } from '@table-tennis/contract';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import * as v from 'valibot';
import { parseEnvironment, type Environment } from '../config';

// The default is five minutes, during which a push job would keep sign-in mails waiting.
const RESPONSE_TIMEOUT_MS = 10_000;

export type PushMessage = NotificationContent & { token: string };

type PushFailure = { status: 'unregistered' } | { status: 'failed'; errorCode: string };
/** The push service's immediate response. */
export type PushTicket = { status: 'accepted'; id: string } | PushFailure;
/** Apple's or Google's response, which the push service has some minutes later. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

export type PushSender = {
  /** Returns one ticket for each message, in the same order. */
  sendPushes: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Returns receipts by ticket id. A receipt that is not ready is missing. */
  getReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
};

const EnvironmentSchema = v.object({ EXPO_ACCESS_TOKEN: v.optional(v.string()) });

/** Expo rejects a whole request if one token in it belongs to another Expo project, and any user can register one. */
const MIXED_PROJECTS_ERROR_CODE = 'PUSH_TOO_MANY_EXPERIENCE_IDS';
const UNKNOWN_ERROR_CODE = 'Unknown';

const RequestErrorSchema = v.object({ code: v.string() });

function getRequestErrorCode(error: unknown): string {
  return v.is(RequestErrorSchema, error) ? error.code : UNKNOWN_ERROR_CODE;
}

function convertMessage({ token, title, body, subject }: PushMessage): ExpoPushMessage {
  return { to: token, title, body, data: subject, channelId: subject.kind, sound: 'default', priority: 'high' };
}

/** Leaves out Expo's `message`, which quotes the token. */
function convertFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: 'failed', errorCode: details?.error ?? UNKNOWN_ERROR_CODE };
}

export function createExpoPushSender(
  environment: Environment,
  httpAgent: Dispatcher = new Agent({ headersTimeout: RESPONSE_TIMEOUT_MS, bodyTimeout: RESPONSE_TIMEOUT_MS }),
): PushSender {
  const expo = new Expo({ accessToken: parseEnvironment(EnvironmentSchema, environment).EXPO_ACCESS_TOKEN, httpAgent });

  async function sendRequest(messages: ExpoPushMessage[]): Promise<PushTicket[]> {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'accepted', id: ticket.id } : convertFailure(ticket),
    );
  }

  /** Never rejects, because a retry would repeat the pushes that were accepted. */
  async function sendMessagesSeparately(messages: ExpoPushMessage[]): Promise<PushTicket[]> {
    const results = await Promise.allSettled(messages.map((message) => sendRequest([message])));
    return results.flatMap((result): PushTicket[] =>
      result.status === 'fulfilled'
        ? result.value
        : [{ status: 'failed', errorCode: getRequestErrorCode(result.reason) }],
    );
  }

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    try {
      return await sendRequest(chunk);
    } catch (error) {
      if (getRequestErrorCode(error) !== MIXED_PROJECTS_ERROR_CODE) throw error;
      return sendMessagesSeparately(chunk);
    }
  }

  return {
    async sendPushes(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(convertMessage)))
        tickets.push(...(await sendChunk(chunk)));
      return tickets;
    },
    async getReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [ticketId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk)))
          receipts.set(ticketId, receipt.status === 'ok' ? { status: 'delivered' } : convertFailure(receipt));
      }
      return receipts;
    },
  };
}
