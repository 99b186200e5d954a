import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { NewVenueSchema, VENUE_LIMITS } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, FormTextField, LabeledGroup, ScreenHeader, ScrollScreen, SegmentedControl } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { PositionPicker } from '../map/PositionPicker';
import { useSearchOrigin } from '../map/useSearchOrigin';

const PositionSchema = v.object({ latitude: v.number(), longitude: v.number() });

const VenueFormSchema = v.object({
  name: NewVenueSchema.entries.name,
  address: v.unwrap(NewVenueSchema.entries.address),
  tableCount: v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number), NewVenueSchema.entries.tableCount),
  setting: v.picklist(['outdoor', 'indoor']),
  // It starts as null, so that nobody publishes their own position by overlooking the map.
  position: v.pipe(v.nullable(PositionSchema), v.nonNullable(v.nullable(PositionSchema))),
});

const VenueExistsErrorSchema = v.object({ code: v.literal('VENUE_EXISTS'), data: v.object({ venueId: v.string() }) });

export function NewVenueScreen(): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const { origin } = useSearchOrigin();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(VenueFormSchema),
    defaultValues: { name: '', address: '', tableCount: '1', setting: 'outdoor', position: null },
  });
  const { isDirty } = useFormState({ control });
  const setting = useController({ control, name: 'setting' });
  const position = useController({ control, name: 'position' });
  const createVenue = useMutation(
    queries.venues.create.mutationOptions({
      onSuccess: () => void queryClient.invalidateQueries({ queryKey: queries.venues.key() }),
    }),
  );
  const submitForm = handleSubmit(({ position: coordinates, setting: selectedSetting, ...venue }) =>
    createVenue.mutate({ ...venue, ...coordinates, isIndoor: selectedSetting === 'indoor' }),
  );
  const { nameMinLength: minLength, nameMaxLength: maxLength, addressMaxLength, maxTableCount } = VENUE_LIMITS;

  const footer = (
    <>
      {position.fieldState.invalid && <Banner tone="negative" message={t`Mark where the tables are.`} />}
      {createVenue.isError && <CreateVenueError error={createVenue.error} />}
      <Button label={t`Add venue`} isLoading={createVenue.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t`New venue`} />} footer={footer}>
      <Banner
        tone="neutral"
        icon={Globe}
        message={t`Every player will see this venue. Add only tables that are open to the public.`}
      />
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        placeholder={t`A park, hall or bar`}
        invalidMessage={t`Use ${minLength} to ${maxLength} characters.`}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LabeledGroup label={t`Position`}>
        <PositionPicker
          position={position.field.value}
          initialCenter={origin?.position}
          onChange={(newPosition) => {
            position.field.onChange(newPosition);
            if (createVenue.isError) createVenue.reset();
          }}
        />
      </LabeledGroup>
      <FormTextField
        control={control}
        name="tableCount"
        label={t`Number of tables`}
        invalidMessage={t`Enter a number from 1 to ${maxTableCount}.`}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
      <LabeledGroup label={t`Indoor or outdoor`}>
        <SegmentedControl
          label={t`Indoor or outdoor`}
          options={[
            { value: 'outdoor', label: t`Outdoor` },
            { value: 'indoor', label: t`Indoor` },
          ]}
          value={setting.field.value}
          onChange={setting.field.onChange}
        />
      </LabeledGroup>
      <FormTextField
        control={control}
        name="address"
        label={t`Address (optional)`}
        invalidMessage={t`Use at most ${addressMaxLength} characters.`}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isSaved={createVenue.isSuccess}
        onSaved={() => createVenue.data && router.replace(`/venues/${createVenue.data.id}`)}
      />
    </ScrollScreen>
  );
}

function CreateVenueError({ error }: { error: unknown }): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  if (!v.is(VenueExistsErrorSchema, error)) return <Banner tone="negative" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="warning"
      message={t`A venue is already listed at this position.`}
      action={{ label: t`Show it`, onPress: () => router.push(`/venues/${error.data.venueId}`) }}
    />
  );
}
