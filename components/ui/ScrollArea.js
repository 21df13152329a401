import { createContext, useCallback, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens.js';

/** Provides `scrollToView(view)` of the enclosing ScrollArea, or null outside one. */
export const ScrollToViewContext = createContext(null);

// In a browser, a scrolling region must be focusable for the keyboard to scroll it.
export const SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled', ...(Platform.OS === 'web' && { tabIndex: 0 }) };

export function ScrollArea({ style, contentStyle, children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.xl) }),
    );
  }, []);

  return (
    <ScrollView ref={scrollRef} style={style} contentContainerStyle={styles.content} {...SCROLL_PROPS} {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
