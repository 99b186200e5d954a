import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useUserRuntime } from '../../../runtime/contexts';
import { Banner, Button, LabeledGroup } from '../../../ui';
import { useStorageErrorGuard } from '../../common/errorMessages';
import { UnsavedChangesGuard } from '../../common/UnsavedChangesGuard';
import { DeviceNameField, useDeviceNameForm } from '../../devices/DeviceNameField';
import { getOtherButtonSide } from '../buttonPairings';
import type { NewButton } from '../buttonService';
import { ButtonSideField } from '../ButtonSideField';
import { GestureGuide } from '../GestureGuide';
import type { ButtonSide } from '../recordButtonPress';
import { usePairedButtons } from '../usePairedButtons';
import { PairingFrame } from './PairingFrame';

export function DetailsStep({ button }: { button: Omit<NewButton, 'side'> }): ReactNode {
  const { t } = useLingui();
  const { buttonService } = useUserRuntime().services;
  const guardStorageError = useStorageErrorGuard();
  const otherButton = usePairedButtons().find(({ peripheralId }) => peripheralId !== button.peripheralId);
  const [side, setSide] = useState<ButtonSide>(
    otherButton === undefined ? 'own' : getOtherButtonSide(otherButton.side),
  );
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit } = useDeviceNameForm(button.name);
  const { isDirty } = useFormState({ control });
  const displacedName = otherButton?.side === side ? otherButton.device.name : null;

  const submitForm = handleSubmit(({ name }) =>
    guardStorageError(() => {
      buttonService.pairButton({ ...button, name, side });
      setIsSaved(true);
    }),
  );

  return (
    <PairingFrame stepNumber={3} footer={<Button label={t`Finish pairing`} onPress={() => void submitForm()} />}>
      <Banner tone="positive" icon={CircleCheck} message={t`Press received. Your button works.`} />
      <DeviceNameField control={control} />
      <ButtonSideField side={side} onChange={setSide} />
      {displacedName !== null && <Banner tone="primary" message={t`${displacedName} will move to the other side.`} />}
      <LabeledGroup label={t`How to score`}>
        <GestureGuide protocol={button.protocol} />
      </LabeledGroup>
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={isSaved} />
    </PairingFrame>
  );
}
