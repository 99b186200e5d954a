import { lightColors } from '@table-tennis/theme';
import { useState, type ReactNode } from 'react';
import { ColorSchemeScope, ScreenHeader, ScrollScreen } from '../../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = (): void => setIsCodeSent(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <ColorSchemeScope scheme="dark">
      <ScrollScreen backgroundColor={lightColors.hero} header={isCodeSent && <ScreenHeader onLeave={showEmailStep} />}>
        {isCodeSent ? (
          <CodeStep email={email} onBack={showEmailStep} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
        )}
      </ScrollScreen>
    </ColorSchemeScope>
  );
}
