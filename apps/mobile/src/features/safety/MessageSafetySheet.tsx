import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { CardList, ListRow, Sheet, Text } from '../../ui';
import { BlockConfirmation } from './BlockConfirmation';
import type { SafetyStep } from './PlayerSafetySheet';
import { ReportForm } from './ReportForm';

type MessageSafetySheetProps = {
  messageId: string;
  /** Shown as selectable text, so that it can be copied. */
  text: string;
  /** Undefined once the sender has deleted their account. */
  sender: { userId: string; displayName: string } | undefined;
  onClose: () => void;
};

export function MessageSafetySheet({ messageId, text, sender, onClose }: MessageSafetySheetProps): ReactNode {
  const { t } = useLingui();
  const [step, setStep] = useState<SafetyStep>('menu');
  const displayName = sender?.displayName ?? t`Deleted user`;
  const titles = { menu: displayName, report: t`Report message`, block: t`Block ${displayName}?` };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && text !== '' && (
        <Text selectable color="textMuted" numberOfLines={6}>
          {text}
        </Text>
      )}
      {step === 'menu' && (
        <CardList>
          <ListRow icon={Flag} title={t`Report message`} onPress={() => setStep('report')} />
          {sender !== undefined && (
            <ListRow icon={Ban} color="negative" title={t`Block player`} onPress={() => setStep('block')} />
          )}
        </CardList>
      )}
      {step === 'report' && <ReportForm subject="message" subjectId={messageId} onClose={onClose} />}
      {step === 'block' && sender !== undefined && (
        <BlockConfirmation userId={sender.userId} displayName={displayName} onClose={onClose} />
      )}
    </Sheet>
  );
}
