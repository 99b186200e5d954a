import { CHAT_LIMITS } from '@table-tennis/contract';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const DEFAULT_HOUR = 19;

/** Tomorrow evening, in the phone's time zone. */
export function getDefaultProposalTime(nowMs: number): Date {
  return setHours(startOfDay(addDays(nowMs, 1)), DEFAULT_HOUR);
}

/** The end of the last day on which every time is within the server's limit, also across a clock change. */
export function getLatestProposalDate(nowMs: number): Date {
  return endOfDay(addDays(nowMs, CHAT_LIMITS.proposalMaxDaysAhead - 2));
}

export function combineDayAndTime(day: Date, time: Date): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
}
