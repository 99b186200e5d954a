import type { ChannelPayload } from '@table-tennis/contract';
import type { UserContext } from '../../runtime/userRuntime';
import { refreshVisiblePlayers } from '../safety/refreshVisiblePlayers';
import { cacheMessage, invalidateChatSummaries } from './chatCache';
import { createOutbox, type Outbox } from './outbox';

export type ChatService = { outbox: Outbox; stop: () => void };

export function startChatService(context: UserContext): ChatService {
  const { adapters, api, realtime, storage, userId } = context;
  const outbox = createOutbox({
    storage,
    clock: adapters.clock,
    generateId: adapters.generateId,
    sendMessage: (input) => api.chat.sendMessage(input),
    async onSent(message) {
      await cacheMessage(context, message);
      invalidateChatSummaries(context);
    },
  });

  function sendMessagesIfOnline(): void {
    if (adapters.network.getState().isOnline) void outbox.sendPendingMessages();
  }

  function handleUserPayload(payload: ChannelPayload): void {
    if (payload.type === 'conversationUpdated') invalidateChatSummaries(context);
    if (payload.type === 'visiblePlayersChanged') void refreshVisiblePlayers(context);
  }

  const unsubscribeFunctions = [
    adapters.network.subscribe(sendMessagesIfOnline),
    adapters.appState.subscribe(sendMessagesIfOnline),
    realtime.subscribe(`user:${userId}`, { onPayload: handleUserPayload, onSubscribed: sendMessagesIfOnline }),
  ];

  return {
    outbox,
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      outbox.stop();
    },
  };
}
