import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { useAdapters } from '../../../runtime/contexts';

export function useIsScreenVisible(): boolean {
  const isInForeground = useStore(useAdapters().appState, (appState) => appState.isInForeground);
  return useIsFocused() && isInForeground;
}
