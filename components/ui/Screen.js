import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { Children, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesktop, useStyles, useTheme } from '../../services/theme/index.js';
import { sizes, spacing } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { Hero, HeroToolbar } from './Hero.js';
import { KeyboardArea } from './KeyboardArea.js';
import { goBack, useIsScreenFocused } from './navigation.js';
import { ScreenHeader } from './ScreenHeader.js';
import { SCROLL_PROPS, ScrollArea } from './ScrollArea.js';
import { useBottomClearance } from './TabBar.js';

const MAX_WIDTHS = { narrow: 480, readable: sizes.readableWidth, wide: sizes.wideWidth, full: '100%' };
const FLOATING_ACTION_HEIGHT = 56;
const HERO_TITLE_HEIGHT = 40;

/** Applies the document title and status bar style while the screen is focused. */
function ScreenChrome({ title, hasHero }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused && Platform.OS === 'web') document.title = [title, t('appName')].filter(Boolean).join(' · ');
  }, [isFocused, t, title]);
  return isFocused ? <StatusBar style={hasHero || isDark ? 'light' : 'dark'} /> : null;
}

function ScreenList({ renderItem, gap = spacing.md, empty, footer, header, columnStyle, paddingBottom, ...listProps }) {
  return (
    <FlatList
      initialNumToRender={10}
      windowSize={7}
      // Android would detach a row that the keyboard covers, which dismisses the row's open sheet.
      removeClippedSubviews={false}
      {...SCROLL_PROPS}
      ListHeaderComponent={header}
      ListEmptyComponent={empty ? <View style={columnStyle}>{empty}</View> : null}
      ListFooterComponent={footer ? <View style={columnStyle}>{footer}</View> : null}
      renderItem={(row) => <View style={[columnStyle, { paddingBottom: gap }]}>{renderItem(row)}</View>}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}

/**
 * The shell of every screen.
 *
 * - `hero`: true, or content, draws the header as a Hero that scrolls with the body.
 * - `list`: FlatList props plus `empty`, `footer` and `gap`; `children` then precede the rows.
 * - `scroll={false}`: `children` fill the body, with no padding.
 * - `backHref`: where Back leads when there is no history. A tab has a back button only when it sets this.
 * - `banner` and `footer` stay fixed. `floatingAction` holds the props of a Button.
 */
export function Screen({
  title,
  subtitle,
  actions,
  backHref,
  hasBack,
  onBack = () => goBack(backHref),
  hero,
  banner,
  list,
  scroll = true,
  footer,
  floatingAction,
  width = 'readable',
  documentTitle = title,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isDesktop = useIsDesktop();
  const bottomClearance = useBottomClearance();
  const [isHeroTitleHidden, setIsHeroTitleHidden] = useState(false);

  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const headerProps = { title, subtitle, actions, onBack: (hasBack ?? (!isTab || backHref)) ? onBack : undefined };
  const bodyClearance = footer ? 0 : bottomClearance;
  const paddingBottom = bodyClearance + spacing.xl + (floatingAction ? FLOATING_ACTION_HEIGHT + spacing.sm : 0);
  // A hero's toolbar stays in view when it has the back button, and takes over the title that scrolls away.
  const isToolbarFixed = Boolean(hero && headerProps.onBack);
  const heroToolbar = (
    <HeroToolbar
      {...headerProps}
      title={isHeroTitleHidden && title}
      hasWordmark={!(isTab && isDesktop)}
      style={columnStyle}
    />
  );
  const heroHeader = hero ? (
    <Hero title={title} subtitle={subtitle} toolbar={!isToolbarFixed && heroToolbar} contentStyle={columnStyle}>
      {hero}
    </Hero>
  ) : null;
  const scrollProps = isToolbarFixed && {
    scrollEventThrottle: 50,
    onScroll: (event) => setIsHeroTitleHidden(event.nativeEvent.contentOffset.y > HERO_TITLE_HEIGHT),
  };

  function renderBody() {
    if (!scroll)
      return (
        <View style={styles.body}>
          {heroHeader}
          {children}
        </View>
      );
    const content = (
      <>
        {heroHeader}
        <View style={[columnStyle, styles.content, list && Children.toArray(children).length > 0 && styles.listHeader]}>
          {children}
        </View>
      </>
    );
    if (list)
      return (
        <ScreenList
          {...scrollProps}
          {...list}
          header={content}
          columnStyle={columnStyle}
          paddingBottom={paddingBottom}
        />
      );
    return (
      <ScrollArea {...scrollProps} contentStyle={{ paddingBottom }}>
        {content}
      </ScrollArea>
    );
  }

  return (
    <KeyboardArea role="main" style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenChrome title={documentTitle} hasHero={Boolean(hero)} />
      <View style={[{ paddingTop: insets.top }, hero && styles.heroTop]}>{isToolbarFixed && heroToolbar}</View>
      {!hero && <ScreenHeader {...headerProps} style={columnStyle} />}
      {banner ? <View style={columnStyle}>{banner}</View> : null}
      <View style={styles.body}>
        {renderBody()}
        {floatingAction ? (
          <View style={[columnStyle, styles.floatingArea, { bottom: bodyClearance + spacing.lg }]}>
            <Button icon="plus" {...floatingAction} style={styles.floatingAction} />
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomClearance }]}>
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardArea>
  );
}

const createStyles = ({ colors, radius, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  heroTop: { backgroundColor: colors.heroStart },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  listHeader: { paddingBottom: spacing.md },
  floatingArea: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  floatingAction: { minHeight: FLOATING_ACTION_HEIGHT, borderRadius: radius.pill, ...shadows.floating },
  footer: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
