import { createContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from './navigation.js';

export const IS_BROWSER = Platform.OS === 'web';

/** Provides the function that Enter calls in a single-line input, or null. */
export const EnterKeyContext = createContext(null);

/** In a browser, focuses the first text input of `view`, or else its first control. */
export function focusFirstControl(view) {
  if (!IS_BROWSER) return;
  (view.querySelector('input, textarea') ?? view.querySelector('[tabindex="0"]'))?.focus({ preventScroll: true });
}

/**
 * Selects the text of the DOM `input` that is receiving focus. react-native-web's `selectTextOnFocus` selects only in a
 * timer, which Safari needs; a busy browser runs it after the first key press, and the second key then erases the first.
 */
export function selectInputText(input) {
  input.select();
  const timer = setTimeout(() => document.activeElement === input && input.select());
  input.addEventListener('input', () => clearTimeout(timer), { once: true });
}

/** Moves keyboard focus into `screenRef` when its screen comes to the front: to the control that last had it, if any. */
export function ScreenFocus({ screenRef }) {
  const isFocused = useIsScreenFocused();
  const lastElementRef = useRef(null);

  useEffect(() => {
    if (!IS_BROWSER || !isFocused) return undefined;
    const screen = screenRef.current;
    if (!screen.contains(document.activeElement)) {
      (lastElementRef.current?.isConnected ? lastElementRef.current : screen).focus({ preventScroll: true });
    }
    const recordElement = (event) => (lastElementRef.current = event.target);
    screen.addEventListener('focusin', recordElement);
    return () => screen.removeEventListener('focusin', recordElement);
  }, [isFocused, screenRef]);

  return null;
}

/** Refocuses a dialog's opener on unmount. Modal reads the opener in an effect, too late if an input has `autoFocus`. */
export function FocusReturn() {
  const [opener] = useState(() => (IS_BROWSER ? document.activeElement : null));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return null;
}
