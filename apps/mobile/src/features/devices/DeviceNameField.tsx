import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { DEVICE_NAME_MAX_LENGTH, DeviceNameSchema } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { FormTextField } from '../../ui';

const DeviceNameFormSchema = v.object({ name: DeviceNameSchema });
type DeviceNameValues = v.InferOutput<typeof DeviceNameFormSchema>;

export function useDeviceNameForm(initialName: string): UseFormReturn<DeviceNameValues> {
  return useForm({ resolver: standardSchemaResolver(DeviceNameFormSchema), defaultValues: { name: initialName } });
}

type DeviceNameFieldProps = { control: Control<DeviceNameValues>; autoFocus?: boolean; onSubmitEditing?: () => void };

export function DeviceNameField(props: DeviceNameFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <FormTextField
      {...props}
      name="name"
      label={t`Device name`}
      invalidMessage={t`Enter a name of up to ${DEVICE_NAME_MAX_LENGTH} characters.`}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
