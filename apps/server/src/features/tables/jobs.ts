import type { Job, ScheduledJob } from '../../jobs/job';
import { addMilliseconds, MINUTE_MS } from '../../time';
import { publishTableUpdate } from './publishTableUpdate';

const INACTIVITY_TIMEOUT_MS = 15 * MINUTE_MS;

/** Detects activity by comparing each match's lastSeq with the previous run's, so an append writes nothing for it. */
export const releaseInactiveTablesJob: ScheduledJob = {
  name: 'releaseInactiveTables',
  schedule: '* * * * *',
  async run(context) {
    const now = context.clock.getNow();
    await context.db
      .updateTable('clubTables')
      .from('matches')
      .set((expression) => ({ observedSeq: expression.ref('matches.lastSeq'), lastActivityAt: now }))
      .whereRef('matches.id', '=', 'clubTables.currentMatchId')
      .whereRef('matches.lastSeq', '<>', 'clubTables.observedSeq')
      .where('clubTables.currentMatchId', 'is not', null)
      .execute();

    const releasedTables = await context.db
      .updateTable('clubTables')
      .set((expression) => ({ previousMatchId: expression.ref('currentMatchId'), currentMatchId: null }))
      .where('currentMatchId', 'is not', null)
      .where('lastActivityAt', '<=', addMilliseconds(now, -INACTIVITY_TIMEOUT_MS))
      .returning('id')
      .execute();
    for (const table of releasedTables) publishTableUpdate(context, table.id);
  },
};

export const tablesJobs: (Job | ScheduledJob)[] = [releaseInactiveTablesJob];
