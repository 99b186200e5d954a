import { createContext, use } from 'react';
import type { AppAdapters } from '../adapters/appAdapters';
import type { AppRuntime } from './appRuntime';
import type { UserRuntime } from './userRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (runtime === null) throw new Error('useAppRuntime must be called inside AppProviders');
  return runtime;
}

export function useAdapters(): AppAdapters {
  return useAppRuntime().adapters;
}

export function useUserRuntime(): UserRuntime {
  const runtime = use(UserRuntimeContext);
  if (runtime === null) throw new Error('useUserRuntime must be called inside SignedInScope');
  return runtime;
}
