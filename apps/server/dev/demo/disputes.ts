import type { ServerContext } from '../../src/context';
import type { DemoPlayers } from './players';

export async function loadDemoDisputes(_context: ServerContext, _players: DemoPlayers): Promise<void> {}
