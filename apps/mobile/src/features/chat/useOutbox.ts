import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import type { Outbox, OutboxEntry } from './outbox';

export function useOutbox(): Outbox {
  return useUserRuntime().services.chatService.outbox;
}

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useStore(useOutbox().entries).filter((entry) => entry.conversationId === conversationId);
}
