import type { Duplex } from 'node:stream';
import { UNAUTHORIZED_CLOSE_CODE, type Channel, type ServerMessage } from '@table-tennis/contract';
import type { WebSocket } from 'ws';
import type { Caller } from '../features/auth/callers';
import type { Metrics } from '../metrics';
import type { Subscriber } from './hub';

const MAX_SEND_BUFFER_BYTES = 256 * 1024;

/** The state of one socket. It is a class so that thousands of idle sockets share its methods. */
export class Connection implements Subscriber {
  caller: Caller | null = null;
  hasSentToken = false;
  isAwaitingPong = false;
  /** Includes channels whose access check is still running. */
  readonly channels = new Set<Channel>();

  constructor(
    readonly socket: WebSocket,
    private readonly tcpSocket: Duplex,
    private readonly metrics: Metrics,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  sendText(text: string): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_SEND_BUFFER_BYTES) {
      this.metrics.droppedSlowSockets.inc();
      this.socket.terminate();
      return;
    }
    // The frames of one tick, such as a point and its acknowledgement, share one system call and one packet.
    this.tcpSocket.cork();
    process.nextTick(() => this.tcpSocket.uncork());
    this.socket.send(text);
  }

  closeAsUnauthorized(): void {
    this.socket.close(UNAUTHORIZED_CLOSE_CODE, 'The token is invalid, expired or revoked');
  }

  sendMessage(message: ServerMessage): void {
    this.sendText(JSON.stringify(message));
  }
}
