import type { ServerContext } from '../../src/context';
import { loadDemoChat } from './chat';
import { loadDemoClubs } from './clubs';
import { loadDemoDiscover } from './discover';
import { loadDemoDisputes } from './disputes';
import { loadDemoMatches } from './matches';
import { createDemoPlayers } from './players';

/** Fills a database that was just created. */
export async function loadDemoData(context: ServerContext): Promise<void> {
  const players = await createDemoPlayers(context);
  await loadDemoMatches(context, players);
  await loadDemoClubs(context, players);
  await loadDemoDisputes(context, players);
  await loadDemoDiscover(context, players);
  await loadDemoChat(context, players);
}
