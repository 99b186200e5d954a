import { useLingui } from '@lingui/react/macro';
import { startOfDay } from 'date-fns/startOfDay';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../../runtime/contexts';
import { CardList, Column, IconButton, ListRow, Row } from '../../../ui';
import { useFormat } from '../../common/useFormat';
import { VenuePicker } from '../../venues/VenuePicker';
import type { ProposalVenue } from '../links';
import { combineDayAndTime, getLatestProposalDate } from './proposalTime';

export function TimeFields({ value, onChange }: { value: Date; onChange: (value: Date) => void }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime } = useFormat();
  const { clock, datePicker } = useAdapters();
  return (
    <CardList>
      <ListRow
        title={t`Date`}
        trailing={
          <datePicker.DateTimeControl
            mode="date"
            label={t`Date`}
            value={value}
            formattedValue={formatDate(value, { day: 'numeric', month: 'short' })}
            minimumDate={startOfDay(clock.getNowMs())}
            maximumDate={getLatestProposalDate(clock.getNowMs())}
            onChange={(day) => onChange(combineDayAndTime(day, value))}
          />
        }
      />
      <ListRow
        title={t({ message: 'Time', context: 'time of day' })}
        trailing={
          <datePicker.DateTimeControl
            mode="time"
            label={t({ message: 'Time', context: 'time of day' })}
            value={value}
            formattedValue={formatTime(value)}
            onChange={(time) => onChange(combineDayAndTime(value, time))}
          />
        }
      />
    </CardList>
  );
}

type VenueFieldProps = { venue: ProposalVenue | null; onChange: (venue: ProposalVenue | null) => void };

export function VenueField({ venue, onChange }: VenueFieldProps): ReactNode {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectVenue({ id, name }: ProposalVenue): void {
    onChange({ id, name });
    setIsPickerOpen(false);
  }

  return (
    <>
      <CardList>
        <Row gap={8} style={{ paddingVertical: 6 }}>
          <Column flex={1}>
            <ListRow
              icon={MapPin}
              title={venue?.name ?? t`Choose a venue`}
              hasChevron={venue === null}
              onPress={() => setIsPickerOpen(true)}
            />
          </Column>
          {venue !== null && <IconButton label={t`Remove the venue`} icon={X} onPress={() => onChange(null)} />}
        </Row>
      </CardList>
      {isPickerOpen && <VenuePicker onSelect={selectVenue} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
