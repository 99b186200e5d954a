import type { ReactNode } from 'react';
import type { SignInButtonProps } from '../../src/adapters/signInProviders';
import { Button, ColorSchemeScope } from '../../src/ui';

export function FakeSignInButton({ label, onPress }: SignInButtonProps): ReactNode {
  return (
    <ColorSchemeScope scheme="light">
      <Button variant="outline" label={label} onPress={onPress} style={{ minHeight: 50 }} />
    </ColorSchemeScope>
  );
}
