import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { MessagePreview } from '@table-tennis/contract';

const PREVIEW_TEXTS: Record<Exclude<MessagePreview['kind'], 'text'>, MessageDescriptor> = {
  proposal: msg`Match proposal`,
  challenge: msg({ message: 'Challenge', context: 'noun' }),
  accepted: msg`Proposal accepted`,
  declined: msg`Proposal declined`,
  cancelled: msg`Match called off`,
  match: msg`Match started`,
  departure: msg({ message: 'Left the chat', comment: 'Follows the name of a player and a colon' }),
  removed: msg`Removed by a moderator`,
};

export function getPreviewText(i18n: I18n, { kind, excerpt }: MessagePreview): string {
  return kind === 'text' ? excerpt.replace(/\s+/g, ' ') : i18n._(PREVIEW_TEXTS[kind]);
}
