import { Animated, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesktop } from '../../services/theme/index.js';
import { EnterKeyContext, FocusReturn } from './focus.js';
import { TopLayerOutlet } from './TopLayer.js';
import { useSpring } from './useSpring.js';

// Without this, a modal turns an iPhone's screen to portrait.
const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

function FadeIn(viewProps) {
  return <Animated.View style={[styles.fill, { opacity: useSpring(1, 0) }]} {...viewProps} />;
}

/**
 * The app's only Modal. On iOS it has no native transition, during which UIKit can drop the presentation or dismissal
 * of another modal: React Native never retries either, and the screen stays blocked.
 */
export function Overlay({ label, onClose, children }) {
  const isIos = Platform.OS === 'ios';
  // In a browser, a Modal traps focus and answers Escape only after its transition.
  const isDesktop = useIsDesktop();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      animationType={isIos || isDesktop ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <FocusReturn />
      <EnterKeyContext value={null}>
        {isIos ? <FadeIn onAccessibilityEscape={onClose}>{children}</FadeIn> : children}
      </EnterKeyContext>
      <TopLayerOutlet />
    </Modal>
  );
}

/** An opaque Overlay whose `children` keep within the safe area. */
export function FullScreenOverlay({ backgroundColor, children, ...overlayProps }) {
  const { top: paddingTop, right: paddingRight, bottom: paddingBottom, left: paddingLeft } = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.fill, { backgroundColor, paddingTop, paddingRight, paddingBottom, paddingLeft }]}>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
