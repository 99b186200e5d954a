import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Specialisation } from '@table-tennis/contract';

export const SPECIALISATION_NAMES: Record<Specialisation, MessageDescriptor> = {
  serve: msg({ message: 'Serve', context: 'coaching topic' }),
  receive: msg({ message: 'Receive', context: 'coaching topic' }),
  footwork: msg`Footwork`,
  topspin: msg`Topspin`,
  defence: msg`Defence`,
  tactics: msg`Tactics`,
  doubles: msg`Doubles`,
  beginners: msg`Beginners`,
  juniors: msg`Juniors`,
  para: msg`Para table tennis`,
};
