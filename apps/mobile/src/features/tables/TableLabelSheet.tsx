import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { TABLE_LIMITS, TableLabelSchema } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button, FormTextField, Sheet } from '../../ui';
import { useClubErrorMessage } from '../clubs/clubErrors';
import { useClubMutation } from '../clubs/clubQueries';

const LabelFormSchema = v.object({ label: TableLabelSchema });

type TableLabelSheetProps = {
  title: string;
  initialLabel: string;
  saveLabel: (label: string) => Promise<unknown>;
  onClose: () => void;
};

export function TableLabelSheet({ title, initialLabel, saveLabel, onClose }: TableLabelSheetProps): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useClubErrorMessage();
  const save = useClubMutation({ mutationFn: saveLabel, onSuccess: onClose });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(LabelFormSchema),
    defaultValues: { label: initialLabel },
  });
  const submitForm = handleSubmit(({ label }) => save.mutate(label));
  const { labelMaxLength } = TABLE_LIMITS;

  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t`Table name`}
        invalidMessage={t`Enter a name of up to ${labelMaxLength} characters.`}
        errorMessage={save.isError ? getErrorMessage(save.error) : undefined}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t`Save`} isLoading={save.isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}
