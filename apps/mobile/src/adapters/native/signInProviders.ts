import { Platform } from 'react-native';
import type { SignInProviders } from '../signInProviders';
import { appleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';

export function createNativeSignInProviders(): SignInProviders {
  return { apple: Platform.OS === 'ios' ? appleSignIn : null, google: createGoogleSignIn() };
}
