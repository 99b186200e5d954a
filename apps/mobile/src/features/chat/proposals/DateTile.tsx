import { radii } from '@table-tennis/theme';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { Column, DisplayText, Text, TONES, useColors, type Tone } from '../../../ui';
import { useTodayMs } from '../../common/time';
import { useFormat } from '../../common/useFormat';

/** The date on a square of `size` points. Decorative: the text beside it names the day. */
export function DateTile({ date, tone, size }: { date: string; tone: Tone; size: number }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormat();
  const { background, foreground } = TONES[tone];
  // For such a date, the text beside the tile names the month instead of the weekday.
  const isAtLeastWeekAhead = differenceInCalendarDays(date, useTodayMs()) >= daysInWeek;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.badge, backgroundColor: colors[background] }}
    >
      <Text
        variant="label"
        color={foreground}
        allowFontScaling={false}
        style={{ marginTop: 2, marginBottom: -3, fontSize: size * 0.21, lineHeight: size * 0.28 }}
      >
        {formatDate(date, isAtLeastWeekAhead ? { weekday: 'short' } : { month: 'short' })}
      </Text>
      <DisplayText size={size * 0.5} color={foreground} allowFontScaling={false}>
        {new Date(date).getDate()}
      </DisplayText>
    </Column>
  );
}
