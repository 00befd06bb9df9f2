import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** For pinned bars, which give up their secondary parts so that the focused field has room. */
export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
