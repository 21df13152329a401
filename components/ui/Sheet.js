import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesktop, useStyles } from '../../services/theme/index.js';
import { spacing } from '../../styles/tokens.js';
import { IconButton, IconButtonVariantContext } from './IconButton.js';
import { KeyboardArea } from './KeyboardArea.js';
import { Overlay } from './Overlay.js';
import { ScrollArea } from './ScrollArea.js';
import { Text } from './Text.js';

/** A bottom sheet on phones and a centred dialog on desktops. With `scroll={false}` the children scroll themselves. */
export function Sheet({ visible, title, onClose, footer, scroll = true, fullHeight = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardArea style={[styles.backdrop, isDesktop && styles.centered, { paddingTop: insets.top + spacing.xl }]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            fullHeight && styles.fullHeight,
            isDesktop ? styles.dialog : styles.bottomSheet,
            { paddingBottom: isDesktop ? spacing.xl : insets.bottom + spacing.lg },
          ]}
        >
          <IconButtonVariantContext value="plain">
            <View style={styles.header}>
              <Text variant="title" headingLevel={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
            {scroll ? <ScrollArea contentStyle={styles.content}>{children}</ScrollArea> : children}
            {footer ? <View style={[styles.footer, isDesktop && styles.dialogFooter]}>{footer}</View> : null}
          </IconButtonVariantContext>
        </View>
      </KeyboardArea>
    </Overlay>
  );
}

const createStyles = ({ colors, radius }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.card,
  },
  bottomSheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fullHeight: { flex: 1 },
  dialog: {
    maxHeight: '85%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.feature,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  dialogFooter: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
