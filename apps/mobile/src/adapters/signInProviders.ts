import type { ProviderCredentials, ProviderName } from '@table-tennis/contract';
import type { ComponentType } from 'react';

export type SignInButtonProps = { label: string; onPress: () => void };

export type SignInProvider = {
  /** The provider's own button, for a dark background. */
  Button: ComponentType<SignInButtonProps>;
  /** Shows the provider's sign-in sheet. Returns null if the user closes it, and rejects if it fails. */
  requestCredentials: () => Promise<ProviderCredentials | null>;
};

/** A provider is null if this platform or this build does not support it. */
export type SignInProviders = Record<ProviderName, SignInProvider | null>;
