import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Lineup } from '@table-tennis/contract';
import { getShortPlayerName, getShortSideName } from '../matches/matchPlayers';
import type { UmpireCall } from './umpireCalls';

export function getUmpirePhrase(i18n: I18n, lineup: Lineup, call: UmpireCall): MessageDescriptor {
  switch (call.type) {
    case 'points': {
      const { first, second } = call;
      if (first === second) return msg({ context: 'spoken', message: `${first} all` });
      return msg({
        context: 'spoken',
        message: `${first}, ${second}`,
        comment: 'A score. It must not sound like a decimal number.',
      });
    }
    case 'games': {
      const { first, second } = call;
      return msg({ context: 'spoken', message: `${first} to ${second} in games` });
    }
    case 'serve': {
      const name = getShortPlayerName(i18n, lineup, call.player);
      return msg({ context: 'spoken', message: `${name} to serve` });
    }
    case 'gameWon': {
      const name = getShortSideName(i18n, lineup, call.side);
      return msg({ context: 'spoken', message: `Game to ${name}` });
    }
    case 'matchWon': {
      const name = getShortSideName(i18n, lineup, call.side);
      return msg({ context: 'spoken', message: `Game and match to ${name}` });
    }
    case 'timeOut': {
      const name = getShortSideName(i18n, lineup, call.side);
      return msg`Time-out: ${name}`;
    }
    case 'gamePoint':
      return msg`Game point`;
    case 'matchPoint':
      return msg`Match point`;
    case 'changeEnds':
      return msg`Change ends`;
    case 'correction':
      return msg({ context: 'spoken', message: 'Correction' });
    case 'suspectedDuplicate':
      return msg`Counted twice?`;
    case 'takenOver':
      return msg`Another device is keeping score.`;
  }
}
