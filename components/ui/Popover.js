import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { spacing } from '../../styles/tokens.js';
import { Overlay } from './Overlay.js';

/** A small dialog at the right edge of `anchor` (`{right, top, bottom}` in the window), on its roomier side. */
export function Popover({ anchor, label, onClose, children }) {
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const spaceBelow = height - anchor.bottom;
  const position = {
    right: Math.max(spacing.sm, width - anchor.right),
    maxHeight: Math.max(spaceBelow, anchor.top) - spacing.sm,
    ...(spaceBelow >= anchor.top ? { top: anchor.bottom } : { bottom: height - anchor.top }),
  };
  return (
    <Overlay label={label} onClose={onClose}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView style={[styles.panel, position]} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const createStyles = ({ colors, radius, shadows }) => ({
  panel: {
    position: 'absolute',
    minWidth: 220,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { padding: spacing.xs },
});
