import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { CardList, ListRow, Sheet } from '../../ui';
import { BlockConfirmation } from './BlockConfirmation';
import { ReportForm } from './ReportForm';

export type SafetyStep = 'menu' | 'report' | 'block';

export function PlayerSafetyMenu({ onSelect }: { onSelect: (step: SafetyStep) => void }): ReactNode {
  const { t } = useLingui();
  return (
    <CardList>
      <ListRow icon={Flag} title={t`Report player`} onPress={() => onSelect('report')} />
      <ListRow icon={Ban} color="negative" title={t`Block player`} onPress={() => onSelect('block')} />
    </CardList>
  );
}

type PlayerSafetySheetProps = {
  userId: string;
  displayName: string;
  step: SafetyStep;
  /** Null closes the sheet. */
  onStepChange: (step: SafetyStep | null) => void;
};

export function PlayerSafetySheet({ userId, displayName, step, onStepChange }: PlayerSafetySheetProps): ReactNode {
  const { t } = useLingui();
  const titles = { menu: displayName, report: t`Report player`, block: t`Block ${displayName}?` };
  const closeSheet = (): void => onStepChange(null);
  return (
    <Sheet title={titles[step]} onClose={closeSheet}>
      {step === 'menu' && <PlayerSafetyMenu onSelect={onStepChange} />}
      {step === 'report' && <ReportForm subject="user" subjectId={userId} onClose={closeSheet} />}
      {step === 'block' && <BlockConfirmation userId={userId} displayName={displayName} onClose={closeSheet} />}
    </Sheet>
  );
}
