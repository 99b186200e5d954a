import type { ServerContext } from '../../src/context';
import type { DemoPlayers } from './players';

/** Everyone but Mara confirms their results. She is left with this week's doubles, which Lena recorded. */
export async function loadDemoDisputes({ db }: ServerContext, players: DemoPlayers): Promise<void> {
  await db
    .updateTable('matchResults')
    .set({ reviewStatus: 'confirmed' })
    .where('userId', '<>', players.getUserId('mara'))
    .execute();
}
