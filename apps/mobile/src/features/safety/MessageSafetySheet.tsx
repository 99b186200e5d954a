import { useLingui } from '@lingui/react/macro';
import type { ChatMessage } from '@table-tennis/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardList, ListRow, Sheet, Text, useColors } from '../../ui';
import { bubbleStyles } from '../chat/messages/bubbleStyles';
import { BlockConfirmation } from './BlockConfirmation';
import type { SafetyStep } from './PlayerSafetySheet';
import { ReportForm } from './ReportForm';

type MessageSafetySheetProps = {
  message: Pick<ChatMessage, 'id' | 'senderId' | 'senderName' | 'content'>;
  onClose: () => void;
};

/** It repeats the message as selectable text, so that it can be copied. */
export function MessageSafetySheet({ message, onClose }: MessageSafetySheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const [step, setStep] = useState<SafetyStep>('menu');
  const { id: messageId, senderId, content } = message;
  const text = 'body' in content ? content.body : '';
  const displayName = message.senderName ?? t`Deleted user`;
  const titles = { menu: displayName, report: t`Report message`, block: t`Block ${displayName}?` };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && text !== '' && (
        <View
          style={[
            bubbleStyles.bubble,
            bubbleStyles.received,
            { alignSelf: 'flex-start', backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
          ]}
        >
          <Text selectable numberOfLines={6}>
            {text}
          </Text>
        </View>
      )}
      {step === 'menu' && (
        <CardList>
          <ListRow icon={Flag} title={t`Report message`} onPress={() => setStep('report')} />
          {senderId !== null && (
            <ListRow icon={Ban} color="negative" title={t`Block player`} onPress={() => setStep('block')} />
          )}
        </CardList>
      )}
      {step === 'report' && <ReportForm subject="message" subjectId={messageId} onClose={onClose} />}
      {step === 'block' && senderId !== null && (
        <BlockConfirmation userId={senderId} displayName={displayName} onClose={onClose} />
      )}
    </Sheet>
  );
}
