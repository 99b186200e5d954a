import { useLingui } from '@lingui/react/macro';
import { getErrorCode, type DraftPlayer } from '@table-tennis/client';
import { BEST_OF_OPTIONS } from '@table-tennis/contract';
import type { PlayerPosition } from '@table-tennis/scoring';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, LabeledGroup, ScreenHeader, ScrollScreen, SegmentedControl } from '../../ui';
import { Paywall } from '../billing/Paywall';
import { useMatchHistory } from '../matches/useMatchLists';
import { useAllowance } from '../me/useAllowance';
import { useOwnDisplayName } from '../me/useCurrentUserQuery';
import { PlayerPicker } from '../players/PlayerPicker';
import { FirstServeFields } from './FirstServeFields';
import { LineupCard } from './LineupCard';
import { assignPlayer, createMatchForm, findEmptyPosition, getChosenLineup, type MatchForm } from './matchForm';
import { MatchOptionsCard } from './MatchOptionsCard';
import { parsePreset } from './preset';
import { SuggestedPlayers } from './SuggestedPlayers';
import { useRatingPreview } from './useRatingPreview';
import { useStartMatchMutation } from './useStartMatchMutation';

const DEFAULT_BEST_OF = 5;

export function NewMatchScreen(): ReactNode {
  return useAllowance()?.remainingMatchCount === 0 ? <Paywall reason="quota" /> : <NewMatchForm />;
}

function NewMatchForm(): ReactNode {
  const { t } = useLingui();
  const { preset } = useLocalSearchParams<{ preset?: string }>();
  const currentUser = { userId: useUserRuntime().userId, name: useOwnDisplayName() };
  const previousBestOf = useMatchHistory().matches?.[0]?.bestOf;
  const [form, setForm] = useState(() =>
    createMatchForm(parsePreset(preset), currentUser, previousBestOf ?? DEFAULT_BEST_OF),
  );
  const [pickerPosition, setPickerPosition] = useState<PlayerPosition | null>(null);
  const outcomes = useRatingPreview(form);
  const startMatch = useStartMatchMutation();

  const emptyPosition = findEmptyPosition(form);
  const { sideA, sideB } = getChosenLineup(form);
  const isPlaying = [...sideA, ...sideB].some((player) => player.userId === currentUser.userId);

  function updateForm(changes: Partial<MatchForm>): void {
    setForm({ ...form, ...changes });
    if (startMatch.isError) startMatch.reset();
  }

  function selectPlayer(position: PlayerPosition, player: DraftPlayer): void {
    setForm(assignPlayer(form, position, player));
    setPickerPosition(null);
  }

  function getStartErrorMessage(error: unknown): string {
    const code = getErrorCode(error);
    if (code === 'TABLE_IN_USE')
      return t`Another match has just started on this table. Wait for it, or play without the table.`;
    if (code === 'NOT_FOUND') return t`This table’s code is no longer valid. Scan it again, or play without the table.`;
    return t`Couldn’t save on this phone`;
  }

  const footer = (
    <>
      {startMatch.isError && <Banner tone="negative" message={getStartErrorMessage(startMatch.error)} />}
      <Button
        label={t`Start match`}
        isLoading={startMatch.isPending || startMatch.isSuccess}
        onPress={() => (emptyPosition === undefined ? startMatch.mutate(form) : setPickerPosition(emptyPosition))}
      />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t`New match`} leading="close" />} footer={footer}>
      <SegmentedControl<MatchForm['type']>
        label={t`Match type`}
        options={[
          { value: 'singles', label: t`Singles` },
          { value: 'doubles', label: t`Doubles` },
        ]}
        value={form.type}
        onChange={(type) => updateForm({ type })}
      />
      <LineupCard form={form} outcomes={outcomes} onPressSlot={setPickerPosition} />
      {emptyPosition !== undefined && (
        <SuggestedPlayers form={form} onSelect={(player) => selectPlayer(emptyPosition, player)} />
      )}
      <LabeledGroup label={t`Best of`}>
        <SegmentedControl
          label={t`Best of`}
          options={BEST_OF_OPTIONS.map((value) => ({ value, label: String(value) }))}
          value={form.bestOf}
          onChange={(bestOf) => updateForm({ bestOf })}
        />
      </LabeledGroup>
      <FirstServeFields form={form} onChange={updateForm} />
      <View style={{ marginTop: 4 }}>
        <MatchOptionsCard form={form} outcomes={outcomes} onChange={updateForm} />
      </View>
      {pickerPosition !== null && (
        <PlayerPicker
          title={t`Choose a player`}
          allowsGuests
          currentUser={isPlaying ? undefined : currentUser}
          onSelect={(player) => selectPlayer(pickerPosition, player)}
          onClose={() => setPickerPosition(null)}
        />
      )}
    </ScrollScreen>
  );
}
