import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { ProfileFieldsSchema } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Banner, Button, ScrollScreen } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { ProfileFields } from './ProfileFields';
import { useSaveProfileMutation, type ProfileFormValues } from './useSaveProfileMutation';

type ProfileFormScreenProps = {
  header: ReactNode;
  initialValues: ProfileFormValues;
  submitLabel: string;
  /** Whether the form edits a saved profile, and so returns to the previous screen. */
  isEditing: boolean;
};

export function ProfileFormScreen({
  header,
  initialValues,
  submitLabel,
  isEditing,
}: ProfileFormScreenProps): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  const saveProfile = useSaveProfileMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(ProfileFieldsSchema),
    defaultValues: initialValues,
  });
  const { isDirty, errors } = useFormState({ control });
  const submitForm = handleSubmit((values) => saveProfile.mutate(values));

  const footer = (
    <>
      {/* On a small phone the region fields are below the fold. */}
      {errors.regionCode !== undefined && errors.displayName === undefined && (
        <Banner tone="negative" message={t`Your region is still missing.`} />
      )}
      {saveProfile.isError && <Banner tone="negative" message={getErrorMessage(saveProfile.error)} />}
      <Button label={submitLabel} isLoading={saveProfile.isPending} onPress={() => void submitForm()} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <ProfileFields control={control} />
      {isEditing && <UnsavedChangesGuard hasChanges={isDirty} isSaved={saveProfile.isSuccess} />}
    </ScrollScreen>
  );
}
