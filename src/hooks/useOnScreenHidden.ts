import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onHidden` when another screen covers this one or the app moves to the background. */
export function useOnScreenHidden(onHidden: () => void): void {
  const navigation = useNavigation();
  const handleHidden = useEffectEvent(onHidden);

  useEffect(() => navigation.addListener('blur', () => handleHidden()), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') handleHidden();
    });
    return () => subscription.remove();
  }, []);
}
