import type { ServerContext } from '../../src/context';
import type { DemoPlayers } from './players';

export async function loadDemoDiscover(_context: ServerContext, _players: DemoPlayers): Promise<void> {}
