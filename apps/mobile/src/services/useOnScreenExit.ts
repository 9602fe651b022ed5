import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls `onExit` when the screen loses focus or unmounts, or the app leaves the foreground. It must be stable. */
export function useOnScreenExit(onExit: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') onExit();
      });
      return () => {
        subscription.remove();
        onExit();
      };
    }, [onExit]),
  );
}
