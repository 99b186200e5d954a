import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui';
import { PlayerSafetySheet, type SafetyStep } from './PlayerSafetySheet';

/** A header button for blocking or reporting another player. */
export function PlayerSafetyButton({ userId, displayName }: { userId: string; displayName: string }): ReactNode {
  const { t } = useLingui();
  const [step, setStep] = useState<SafetyStep | null>(null);
  return (
    <>
      <IconButton label={t`Block or report`} icon={Ellipsis} onPress={() => setStep('menu')} />
      {step !== null && (
        <PlayerSafetySheet userId={userId} displayName={displayName} step={step} onStepChange={setStep} />
      )}
    </>
  );
}
