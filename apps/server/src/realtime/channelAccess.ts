import type { Channel } from '@table-tennis/contract';
import type { ServerContext } from '../context';
import type { Caller } from '../features/auth/callers';
import { canReadConversation } from '../features/chat/access';
import { getMatchAccess } from '../features/matches/access';
import { canReadTable } from '../features/tables/access';

export async function canSubscribe({ db }: ServerContext, caller: Caller, channel: Channel): Promise<boolean> {
  const [kind, id = ''] = channel.split(':');
  switch (kind) {
    case 'user':
      return caller.kind === 'user' && caller.id === id;
    case 'match':
      return (await getMatchAccess(db, id, caller.id)) !== 'none';
    case 'conversation':
      return caller.kind === 'user' && canReadConversation(db, id, caller.id);
    case 'table':
      return canReadTable(db, id, caller);
    default:
      return false;
  }
}
