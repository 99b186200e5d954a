import type { ChannelListener } from '@table-tennis/client';
import type { Channel, ChannelPayload } from '@table-tennis/contract';
import { useEffect, useEffectEvent } from 'react';
import { useUserRuntime } from '../../runtime/contexts';

/** Subscribes to a realtime channel while the component is mounted and `channel` is not null. */
export function useChannel(
  channel: Channel | null,
  listener: Pick<ChannelListener, 'onPayload' | 'onSubscribed'>,
): void {
  const { realtime } = useUserRuntime();
  const handlePayload = useEffectEvent((payload: ChannelPayload) => listener.onPayload(payload));
  const handleSubscribed = useEffectEvent(() => listener.onSubscribed?.());

  useEffect(() => {
    if (channel === null) return;
    return realtime.subscribe(channel, {
      onPayload: (payload) => handlePayload(payload),
      onSubscribed: () => handleSubscribed(),
    });
  }, [realtime, channel]);
}
