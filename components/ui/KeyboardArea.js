import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Android's hide event has a `screenY` that excludes the system bars. Edge to edge, KeyboardAvoidingView would keep
// their height as padding after the keyboard closes.
const shouldAvoidKeyboard = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view that starts at the top of the window and keeps its children above the keyboard. */
export function KeyboardArea(viewProps) {
  const isEnabled = useSyncExternalStore(subscribeToKeyboard, shouldAvoidKeyboard);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...viewProps} />;
}
