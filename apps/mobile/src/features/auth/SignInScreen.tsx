import { lightColors } from '@table-tennis/theme';
import { useState, type ReactNode } from 'react';
import { ColorSchemeScope, ScreenHeader, ScrollScreen } from '../../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './useSendCodeMutation';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const showEmailStep = (): void => setSentCode(null);

  function showCodeStep(newCode: SentCode): void {
    setEmail(newCode.email);
    setSentCode(newCode);
  }

  return (
    <ColorSchemeScope scheme="dark">
      <ScrollScreen
        backgroundColor={lightColors.hero}
        header={sentCode !== null && <ScreenHeader onLeave={showEmailStep} />}
      >
        {sentCode === null ? (
          <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
        ) : (
          <CodeStep sentCode={sentCode} onCodeSent={showCodeStep} onBack={showEmailStep} />
        )}
      </ScrollScreen>
    </ColorSchemeScope>
  );
}
