import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../services/theme/index.js';
import { TONE_ICONS } from './Banner.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { getOpenOverlayIds, TopLayer } from './TopLayer.js';
import { useSpring } from './useSpring.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext(null);

/** Returns `showToast(message, {tone, action: {label, onPress}})`. */
export const useToast = () => useContext(ToastContext);

function Toast({ message, tone, action, onDismiss }) {
  const styles = useStyles(createStyles);
  const translateY = useSpring(0, -80);
  return (
    <Animated.View
      style={[styles.toast, action ? styles.interactive : styles.passive, { transform: [{ translateY }] }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="ghost"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, { tone = 'success', action } = {}) =>
      setToast({ message, tone, action, overlayIds: getOpenOverlayIds() }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === 'success' && !toast.action ? SHORT_DURATION_MS : LONG_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const renderRegion = (isHost) => (
    <View role="status" style={[styles.region, { top: insets.top }]}>
      {isHost && toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </View>
  );

  return (
    <ToastContext value={showToast}>
      <TopLayer overlayIds={toast?.overlayIds} renderContent={renderRegion}>
        {children}
      </TopLayer>
    </ToastContext>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }) => ({
  region: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.feature,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  interactive: { paddingRight: spacing.xs },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
