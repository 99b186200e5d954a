import { useLingui } from '@lingui/react/macro';
import { formatTypedCode, type ManagedTable, type UpdateTableInput } from '@table-tennis/contract';
import { useLocalSearchParams } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, Column, DisplayText, HeroCard, LabeledGroup, MessageCard, SwitchRow, Text } from '../../ui';
import { useClubErrorToast } from '../clubs/clubErrors';
import { useClubMutation } from '../clubs/clubQueries';
import { ConfirmedActionRow } from '../clubs/ConfirmedActionRow';
import { ManagedTablesFrame } from './ManagedTablesFrame';
import { ScreenCard } from './ScreenCard';
import { TableActions } from './TableActions';
import { TableRow } from './TableRow';

export function ManageTableScreen(): ReactNode {
  const { t } = useLingui();
  const { tableId } = useLocalSearchParams<{ tableId: string }>();
  return (
    <ManagedTablesFrame>
      {({ clubId, tables }) => {
        const table = tables.find(({ id }) => id === tableId);
        if (table !== undefined) return <TableDetails clubId={clubId} table={table} />;
        return <MessageCard icon={SearchX} title={t`Table not found`} message={t`An admin may have removed it.`} />;
      }}
    </ManagedTablesFrame>
  );
}

function TableDetails({ clubId, table }: { clubId: string; table: ManagedTable }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const { id: tableId, label } = table;
  return (
    <>
      <HeroCard style={styles.hero}>
        <DisplayText role="heading" size={34} color="onHero" style={styles.label}>
          {label}
        </DisplayText>
        <Column>
          <Text variant="label" color="onHeroMuted">{t`Table code`}</Text>
          <DisplayText size={28} color="onHero" selectable>
            {formatTypedCode(table.code)}
          </DisplayText>
        </Column>
      </HeroCard>
      {table.liveMatch !== null && (
        <CardList>
          <TableRow table={table} />
          <ConfirmedActionRow
            icon={LockOpen}
            label={t`Release table`}
            question={t`Release ${label}?`}
            consequence={t`Others can then start a match here. The current match goes on, on its players’ phones.`}
            sendRequest={() => api.tables.release({ tableId })}
          />
        </CardList>
      )}
      <LabeledGroup label={t`Table screen`}>
        <ScreenCard target={{ clubId, tableId }} screen={table.screen} />
      </LabeledGroup>
      {table.screen !== null && <ScreenSettings table={table} />}
      <TableActions table={table} />
    </>
  );
}

function ScreenSettings({ table }: { table: ManagedTable }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const update = useClubMutation({
    mutationFn: (changes: Omit<UpdateTableInput, 'tableId'>) => api.tables.update({ ...changes, tableId: table.id }),
    onError: useClubErrorToast(),
  });
  const settings = update.isPending ? { ...table, ...update.variables } : table;

  return (
    <CardList>
      <SwitchRow
        title={t`Touch scoring`}
        subtitle={t`Players can keep score by tapping the screen`}
        isOn={settings.isTouchScoringEnabled}
        onChange={(isTouchScoringEnabled) => update.mutate({ isTouchScoringEnabled })}
      />
      <SwitchRow
        title={t`Mirror the halves`}
        subtitle={t`For a screen on the other side of the table`}
        isOn={settings.isMirrored}
        onChange={(isMirrored) => update.mutate({ isMirrored })}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  label: { maxWidth: '100%' },
});
