import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ProviderCredentials } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { SignInButtonProps, SignInProvider } from '../signInProviders';

const ClientIdSchema = v.optional(v.string());

function GoogleButton({ label, onPress }: SignInButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      accessibilityLabel={label}
      size={GoogleSigninButton.Size.Wide}
      color="light"
      onPress={onPress}
      style={{ width: '100%' }}
    />
  );
}

async function requestCredentials(): Promise<ProviderCredentials | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const identityToken = response.data.idToken;
  if (identityToken === null) throw new Error('Google returned no idToken; webClientId must be a web client');

  // The server accepts each token once, so the next sign-in must not get this one from Google's cache.
  await GoogleSignin.clearCachedAccessToken(identityToken).catch(console.warn);
  await GoogleSignin.signOut().catch(console.warn);
  return { provider: 'google', identityToken };
}

/** Returns null if the app was built without the client ids. */
export function createGoogleSignIn(): SignInProvider | null {
  const webClientId = v.parse(ClientIdSchema, process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID);
  const iosClientId = v.parse(ClientIdSchema, process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID);
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;

  GoogleSignin.configure({ webClientId, iosClientId });
  return { Button: GoogleButton, requestCredentials };
}
