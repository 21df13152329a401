import { Children, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../services/theme/index.js';
import { spacing } from '../../styles/tokens.js';
import { DesktopHeader } from './DesktopHeader.js';
import { ScreenFocus } from './focus.js';
import { KeyboardArea } from './KeyboardArea.js';
import { ScreenList } from './ScreenList.js';
import { ScrollArea } from './ScrollArea.js';

function Body({ list, table, scroll, columnStyle, paddingTop, children }) {
  const styles = useStyles(createStyles);
  const contentStyle = [columnStyle, styles.content, { paddingTop }];
  if (!scroll) return <View style={styles.body}>{children}</View>;
  if (table) {
    return (
      <View style={[contentStyle, styles.body, styles.tableContent]}>
        {children}
        {table}
      </View>
    );
  }
  if (!list) return <ScrollArea contentStyle={contentStyle}>{children}</ScrollArea>;
  const paddingBottom = Children.toArray(children).length > 0 ? spacing.md : 0;
  const header = <View style={[contentStyle, { paddingBottom }]}>{children}</View>;
  return <ScreenList {...list} header={header} columnStyle={columnStyle} paddingBottom={spacing.xl} />;
}

/** Screen's layout from the desktop breakpoint: a fixed title bar over one or two columns that scroll separately. */
export function DesktopScreen({
  headerProps,
  hero,
  banner,
  aside,
  footer,
  floatingAction,
  maxWidth,
  scroll = true,
  ...bodyProps
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const screenRef = useRef(null);
  const hasAside = Boolean(aside);
  const columnStyle = useMemo(() => [styles.column, { maxWidth }], [maxWidth, styles]);
  const bodyColumnStyle = useMemo(() => [columnStyle, hasAside && styles.besideAside], [columnStyle, hasAside, styles]);
  const paddingTop = hero ? spacing.lg : spacing.sm;
  // The footer of a short form follows its inputs, and stays at the bottom only when they scroll.
  const fitsContent = Boolean(footer) && scroll && !aside && !bodyProps.list;
  return (
    <View ref={screenRef} role="main" tabIndex={-1} style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScreenFocus screenRef={screenRef} />
      <KeyboardArea style={styles.body}>
        <View style={[{ height: insets.top }, hero && styles.heroTop]} />
        <DesktopHeader {...headerProps} hero={hero} primaryAction={floatingAction} columnStyle={columnStyle} />
        {banner ? <View style={columnStyle}>{banner}</View> : null}
        <View style={[styles.columns, !fitsContent && styles.filled, aside && { maxWidth }]}>
          <View style={styles.mainColumn}>
            <Body {...bodyProps} scroll={scroll} columnStyle={bodyColumnStyle} paddingTop={paddingTop} />
          </View>
          {aside ? (
            <ScrollArea style={styles.aside} contentStyle={[styles.content, styles.asideContent, { paddingTop }]}>
              {aside}
            </ScrollArea>
          ) : null}
        </View>
        {footer ? (
          <View style={!fitsContent && [styles.divided, styles.footerBar]}>
            <View style={columnStyle}>
              <View style={[styles.footerContent, fitsContent && styles.divided]}>{footer}</View>
            </View>
          </View>
        ) : null}
      </KeyboardArea>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground, outlineWidth: 0 },
  heroTop: { backgroundColor: colors.heroStart },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.xl },
  filled: { flexGrow: 1, flexBasis: 0 },
  columns: { flexShrink: 1, width: '100%', alignSelf: 'center', flexDirection: 'row' },
  mainColumn: { flex: 3 },
  besideAside: { paddingRight: spacing.md },
  aside: { flexGrow: 2, flexBasis: 0 },
  asideContent: { paddingLeft: spacing.md, paddingRight: spacing.xl },
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  tableContent: { gap: spacing.md, paddingBottom: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.separator },
  footerBar: { backgroundColor: colors.card },
  footerContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
