import type { ProviderCredentials } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { SignInButtonProps, SignInProvider } from '../signInProviders';

const CancellationSchema = v.object({ code: v.literal('ERR_REQUEST_CANCELED') });

/** iOS draws and labels this button. */
function AppleButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.button}
      onPress={onPress}
      style={{ width: '100%', height: 50 }}
    />
  );
}

async function requestCredentials(): Promise<ProviderCredentials | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      // The token holds only the hash, so it is of no use to someone without `nonce`.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (identityToken === null || authorizationCode === null)
      throw new Error('Apple returned no identityToken or no authorizationCode');
    return { provider: 'apple', identityToken, authorizationCode, nonce };
  } catch (error) {
    if (v.is(CancellationSchema, error)) return null;
    throw error;
  }
}

export const appleSignIn: SignInProvider = { Button: AppleButton, requestCredentials };
