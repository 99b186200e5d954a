import { useLingui } from '@lingui/react/macro';
import type { PairedDevice } from '@table-tennis/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, Confirmation, ListRow, Sheet } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { DeviceNameField, useDeviceNameForm } from './DeviceNameField';

type DeviceSheetProps = PropsWithChildren<{
  device: PairedDevice;
  /** Called after the player has confirmed. It must remove the device from the registry. */
  onForget: () => void;
  onClose: () => void;
}>;

/** Renames or forgets a device of this phone. `children` are the settings of its kind. */
export function DeviceSheet({ device, onForget, onClose, children }: DeviceSheetProps): ReactNode {
  const { t } = useLingui();
  const { deviceRegistry } = useUserRuntime().services;
  const guardStorageError = useStorageErrorGuard();
  const [step, setStep] = useState<'menu' | 'rename' | 'forget'>('menu');
  const { control, handleSubmit } = useDeviceNameForm(device.name);
  const titles = { menu: device.name, rename: t`Rename device`, forget: t`Forget this device?` };

  // The sheet would cover the toast of a storage error, so it closes either way.
  function saveAndClose(saveChange: () => void): void {
    onClose();
    guardStorageError(saveChange);
  }

  const submitName = handleSubmit(({ name }) => saveAndClose(() => deviceRegistry.renameDevice(device.id, name)));

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <>
          {children}
          <CardList>
            <ListRow icon={Pencil} title={t`Rename device`} onPress={() => setStep('rename')} />
            <ListRow icon={Unlink} color="negative" title={t`Forget device`} onPress={() => setStep('forget')} />
          </CardList>
        </>
      )}
      {step === 'rename' && (
        <>
          <DeviceNameField control={control} autoFocus onSubmitEditing={() => void submitName()} />
          <Button label={t`Save`} onPress={() => void submitName()} />
        </>
      )}
      {step === 'forget' && (
        <Confirmation
          message={t`It can’t score until you pair it again. Your matches stay as they are.`}
          confirmLabel={t`Forget device`}
          onConfirm={() => saveAndClose(onForget)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
