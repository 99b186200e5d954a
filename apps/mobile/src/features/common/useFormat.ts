import { useLingui } from '@lingui/react/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTodayMs } from './time';

const NO_BREAK_SPACE = '\u00A0';
// Within half a year, a day and a month identify a date.
const MAX_DAY_OFFSET_WITHOUT_YEAR = 180;

type DateInput = string | number | Date;

type Format = {
  formatDate: (date: DateInput, options: Intl.DateTimeFormatOptions) => string;
  formatTime: (date: DateInput) => string;
  /** 'Today', 'Yesterday', 'Tomorrow', a weekday within six days, or a date. */
  formatDay: (date: DateInput) => string;
  formatDuration: (seconds: number) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** `ratio` is between 0 and 1. */
  formatPercent: (ratio: number) => string;
};

/** Formats in the app's language and the phone's time zone. */
export function useFormat(): Format {
  const { t, i18n } = useLingui();
  const todayMs = useTodayMs();
  const formatDate: Format['formatDate'] = (date, options) => i18n.date(new Date(date), options);

  return {
    formatDate,
    formatTime: (date) => formatDate(date, { hour: 'numeric', minute: '2-digit' }),
    formatDay: (date) => {
      const dayOffset = differenceInCalendarDays(date, todayMs);
      if (dayOffset === 0) return t`Today`;
      if (dayOffset === -1) return t`Yesterday`;
      if (dayOffset === 1) return t`Tomorrow`;
      if (Math.abs(dayOffset) < 7) return formatDate(date, { weekday: 'long' });
      const isYearImplied = isSameYear(date, todayMs) || Math.abs(dayOffset) <= MAX_DAY_OFFSET_WITHOUT_YEAR;
      return formatDate(date, { day: 'numeric', month: 'short', year: isYearImplied ? undefined : 'numeric' });
    },
    formatDuration: (seconds) => {
      const minutes = Math.max(Math.round(seconds / 60), 1);
      return t`${minutes} min`.replace(' ', NO_BREAK_SPACE);
    },
    formatNumber: (value, options) => i18n.number(value, options),
    formatPercent: (ratio) => i18n.number(ratio, { style: 'percent', maximumFractionDigits: 0 }),
  };
}

/** '+12', '−7' or '±0'. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '±0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Joins the parts that are present: 'Won · Today · 31 min'. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
