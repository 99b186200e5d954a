import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Level } from '@table-tennis/contract';

export const LEVEL_NAMES: Record<Level, MessageDescriptor> = {
  casual: msg`Casual player`,
  club: msg`Club player`,
  competitive: msg`Competitive player`,
};

/** For a list in which every entry is a player. */
export const SHORT_LEVEL_NAMES: Record<Level, MessageDescriptor> = {
  casual: msg({ message: 'Casual', context: 'player level' }),
  club: msg({ message: 'Club', context: 'player level' }),
  competitive: msg({ message: 'Competitive', context: 'player level' }),
};

export const LEVEL_DESCRIPTIONS: Record<Level, MessageDescriptor> = {
  casual: msg`In the park, at work or with friends`,
  club: msg`Regular training in a club`,
  competitive: msg`League matches and tournaments`,
};
