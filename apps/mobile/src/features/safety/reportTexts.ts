import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReportReason, ReportSubject } from '@table-tennis/contract';

export const REPORT_TITLES: Record<ReportSubject, MessageDescriptor> = {
  user: msg`Report player`,
  message: msg`Report message`,
  club: msg`Report club`,
  venue: msg`Report venue`,
  match: msg`Report match`,
};

export const REPORT_REASON_NAMES: Record<ReportReason, MessageDescriptor> = {
  spam: msg`Spam or advertising`,
  harassment: msg`Harassment or threats`,
  inappropriate: msg`Offensive content`,
  unfairPlay: msg`Unfair play`,
  wrongInformation: msg`Wrong or made-up details`,
  other: msg`Something else`,
};

export const REPORT_REASONS_BY_SUBJECT: Record<ReportSubject, ReportReason[]> = {
  user: ['harassment', 'spam', 'inappropriate', 'unfairPlay', 'other'],
  message: ['harassment', 'spam', 'inappropriate', 'other'],
  club: ['wrongInformation', 'spam', 'inappropriate', 'other'],
  venue: ['wrongInformation', 'spam', 'inappropriate', 'other'],
  match: ['unfairPlay', 'wrongInformation', 'other'],
};
