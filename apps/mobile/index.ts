import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { registerApp } from './src/registerApp';

const apiBaseUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiBaseUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerApp(createNativeAdapters(apiBaseUrl.replace(/\/$/, '')));
