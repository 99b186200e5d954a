export type SignInProviders = object;
