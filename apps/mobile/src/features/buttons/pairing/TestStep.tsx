import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { DiscoveredPeripheral } from '../../../adapters/bluetooth';
import { Button } from '../../../ui';
import { useHasDelayElapsed } from '../../common/time';
import { ButtonHero } from '../ButtonHero';
import { DetailsStep } from './DetailsStep';
import { PairingFrame } from './PairingFrame';
import { useButtonTest } from './useButtonTest';

const CONNECTION_TIMEOUT_MS = 15_000;

type TestStepProps = { peripheral: DiscoveredPeripheral; onChooseAnother: () => void };

/** The test press proves that the chosen peripheral is the button in the player's hand. */
export function TestStep({ peripheral, onChooseAnother }: TestStepProps): ReactNode {
  const { t } = useLingui();
  const { connection, protocol, batteryPercent, wasPressed } = useButtonTest(peripheral.id);
  const hasTimedOut = useHasDelayElapsed(CONNECTION_TIMEOUT_MS);
  const name = peripheral.name ?? t`Scoring button`;

  if (wasPressed && protocol !== null)
    return <DetailsStep button={{ peripheralId: peripheral.id, name, protocol, batteryPercent }} />;

  return (
    <PairingFrame
      stepNumber={2}
      footer={
        <Button
          variant={connection === 'incompatible' ? 'accent' : 'outline'}
          label={t`Choose another button`}
          onPress={onChooseAnother}
        />
      }
    >
      {connection === 'connected' && (
        <ButtonHero
          isFullHeight
          title={t`Press your button`}
          message={t`${name} is connected. Press it once to check that it’s yours.`}
        />
      )}
      {connection === 'connecting' && !hasTimedOut && (
        <ButtonHero isFullHeight title={t`Connecting…`} message={t`Hold it close to your phone.`} isBusy />
      )}
      {connection === 'connecting' && hasTimedOut && (
        <ButtonHero
          isFullHeight
          errorIcon={TriangleAlert}
          title={t`${name} isn’t responding`}
          message={t`Check that Bluetooth and the button are on, and move it closer. We keep trying.`}
        />
      )}
      {connection === 'incompatible' && (
        <ButtonHero
          isFullHeight
          errorIcon={TriangleAlert}
          title={t`${name} can’t be used for scoring`}
          message={t`It doesn’t report presses in a way that the app understands.`}
        />
      )}
    </PairingFrame>
  );
}
