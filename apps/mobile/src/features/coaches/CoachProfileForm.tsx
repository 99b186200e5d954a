import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import {
  COACH_LIMITS,
  CoachProfileInputSchema,
  countCharacters,
  SPECIALISATIONS,
  type CoachProfile,
  type CoachProfileInput,
  type Specialisation,
} from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch, type DefaultValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';
import {
  Banner,
  Button,
  CardList,
  Chip,
  FieldError,
  FormTextField,
  LabeledGroup,
  ScrollScreen,
  showToast,
  SwitchRow,
  Text,
} from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { CoachLocationField } from './CoachLocationField';
import { SPECIALISATION_NAMES } from './specialisations';

type FormValues = v.InferInput<typeof CoachProfileInputSchema>;

function getInitialValues(profile: CoachProfile | null): DefaultValues<FormValues> {
  if (profile === null) return { specialisations: [], bio: '', rateNote: '', isActive: true };

  const { name, venueId, latitude, longitude } = profile.location;
  if (venueId !== null) return { ...profile, location: { kind: 'venue', venueId } };
  return { ...profile, location: name === null ? undefined : { kind: 'city', name, latitude, longitude } };
}

export function CoachProfileForm({ header, profile }: { header: ReactNode; profile: CoachProfile | null }): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm<FormValues, unknown, CoachProfileInput>({
    resolver: standardSchemaResolver(CoachProfileInputSchema),
    defaultValues: getInitialValues(profile),
  });
  const { dirtyFields, errors } = useFormState({ control });
  const isActive = useController({ control, name: 'isActive' });
  const specialisations = useController({ control, name: 'specialisations' });
  const location = useController({ control, name: 'location' });
  const bio = useWatch({ control, name: 'bio' });
  const { bioMaxLength, rateNoteMaxLength } = COACH_LIMITS;

  const saveProfile = useMutation(
    queries.coaches.saveProfile.mutationOptions({
      onSuccess() {
        void queryClient.invalidateQueries({ queryKey: queries.coaches.key() });
        void queryClient.invalidateQueries({ queryKey: queries.profiles.key() });
        showToast({ tone: 'positive', icon: CircleCheck, title: t`Coach profile saved` });
      },
    }),
  );
  const submitForm = handleSubmit((values) => saveProfile.mutate(values));

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <Banner tone="negative" message={t`Check the marked fields.`} />}
      {saveProfile.isError && <Banner tone="negative" message={getErrorMessage(saveProfile.error)} />}
      <Button label={t`Save`} isLoading={saveProfile.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <CardList>
        <SwitchRow
          title={t`List me as a coach`}
          subtitle={t`Coaching requests arrive in your chats.`}
          isOn={isActive.field.value}
          onChange={isActive.field.onChange}
        />
      </CardList>
      <LabeledGroup label={t`Specialisations`}>
        <SpecialisationChips selected={specialisations.field.value} onChange={specialisations.field.onChange} />
        <FieldError message={specialisations.fieldState.invalid ? t`Choose at least one.` : undefined} />
      </LabeledGroup>
      <LabeledGroup label={t`Where you coach`}>
        <CoachLocationField
          location={location.field.value}
          savedName={profile?.location.name ?? null}
          onChange={location.field.onChange}
        />
        <FieldError message={location.fieldState.invalid ? t`Choose a city or a venue.` : undefined} />
      </LabeledGroup>
      <FormTextField
        control={control}
        name="rateNote"
        label={t`Your rate (optional)`}
        placeholder={t`€40 an hour`}
        invalidMessage={t`Use at most ${rateNoteMaxLength} characters.`}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t`About you (optional)`}
        placeholder={t`Your experience, and what a session is like`}
        invalidMessage={t`Use at most ${bioMaxLength} characters.`}
        multiline
      />
      <Text variant="caption" color="textMuted" align="right">
        {countCharacters(bio.trim())} / {bioMaxLength}
      </Text>
      <UnsavedChangesGuard hasChanges={Object.keys(dirtyFields).length > 0} isSaved={saveProfile.isSuccess} />
    </ScrollScreen>
  );
}

type SpecialisationChipsProps = { selected: Specialisation[]; onChange: (selected: Specialisation[]) => void };

function SpecialisationChips({ selected, onChange }: SpecialisationChipsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.chips}>
      {SPECIALISATIONS.map((option) => {
        const isSelected = selected.includes(option);
        return (
          <Chip
            key={option}
            label={t(SPECIALISATION_NAMES[option])}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? selected.filter((other) => other !== option) : [...selected, option])}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
