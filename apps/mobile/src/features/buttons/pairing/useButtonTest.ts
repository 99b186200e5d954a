import { useEffect, useReducer } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import type { ConnectionEvent } from '../buttonConnection';
import type { ProtocolName } from '../buttonProtocols';

type ButtonTest = {
  connection: 'connecting' | 'connected' | 'incompatible';
  protocol: ProtocolName | null;
  batteryPercent: number | null;
  wasPressed: boolean;
};

const INITIAL_TEST: ButtonTest = { connection: 'connecting', protocol: null, batteryPercent: null, wasPressed: false };

function applyEvent(test: ButtonTest, event: ConnectionEvent): ButtonTest {
  switch (event.type) {
    case 'connected':
      return { ...test, connection: 'connected', protocol: event.protocol };
    case 'disconnected':
      return { ...test, connection: 'connecting' };
    case 'incompatible':
      return { ...test, connection: 'incompatible' };
    case 'battery':
      return { ...test, batteryPercent: event.batteryPercent };
    case 'press':
      return { ...test, wasPressed: true };
  }
}

/** Keeps an unpaired button connected while the component is mounted. Its presses score nothing. */
export function useButtonTest(peripheralId: string): ButtonTest {
  const { buttonService } = useUserRuntime().services;
  const [test, dispatchEvent] = useReducer(applyEvent, INITIAL_TEST);
  useEffect(() => buttonService.startButtonTest(peripheralId, dispatchEvent), [buttonService, peripheralId]);
  return test;
}
