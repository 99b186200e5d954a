import Constants from 'expo-constants';
import { createNativeAdapters } from '../../src/adapters/native/createNativeAdapters';
import { registerApp } from '../../src/registerApp';
import { createFakeBilling } from '../fakes/billing';
import { createFakeSignInProviders } from '../fakes/signInProviders';

const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
if (metroHost === undefined)
  throw new Error('hostUri is missing: open the development build from the QR code of npm run dev');

registerApp({
  ...createNativeAdapters(`http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`),
  billing: createFakeBilling(),
  signInProviders: createFakeSignInProviders(),
});
