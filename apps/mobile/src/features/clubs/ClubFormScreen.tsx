import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { CLUB_LIMITS, type Club, type ClubFields } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Banner, Button, CardList, FormTextField, LabeledGroup, ScreenHeader, ScrollScreen } from '../../ui';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { LanguageRow } from '../settings/LanguageRow';
import { useClubErrorMessage } from './clubErrors';
import { ClubFormSchema, type ClubFormValues } from './clubForm';
import { ClubLocationFields } from './ClubLocationFields';
import { useClubMutation } from './clubQueries';

type ClubFormScreenProps = {
  title: string;
  submitLabel: string;
  initialValues: ClubFormValues;
  saveClub: (fields: ClubFields) => Promise<Club>;
  onSaved: (club: Club) => void;
};

export function ClubFormScreen({
  title,
  submitLabel,
  initialValues,
  saveClub,
  onSaved,
}: ClubFormScreenProps): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useClubErrorMessage();
  const save = useClubMutation({ mutationFn: saveClub });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(ClubFormSchema),
    defaultValues: initialValues,
  });
  const { isDirty } = useFormState({ control });
  const { field: languageField } = useController({ control, name: 'language' });
  const submitForm = handleSubmit(({ location, ...fields }) => save.mutate({ ...fields, ...location }));
  const { nameMinLength, nameMaxLength } = CLUB_LIMITS;

  const footer = (
    <>
      {save.isError && <Banner tone="negative" message={getErrorMessage(save.error)} />}
      <Button label={submitLabel} isLoading={save.isPending || save.isSuccess} onPress={() => void submitForm()} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={title} />} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t`Club name`}
        invalidMessage={t`Enter a name of ${nameMinLength} to ${nameMaxLength} characters.`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ClubLocationFields control={control} />
      <LabeledGroup label={t`Table screens`}>
        <CardList>
          <LanguageRow language={languageField.value} onChange={languageField.onChange} />
        </CardList>
      </LabeledGroup>
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isSaved={save.isSuccess}
        onSaved={() => {
          if (save.isSuccess) onSaved(save.data);
        }}
      />
    </ScrollScreen>
  );
}
