import { Children, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../services/theme/index.js';
import { spacing } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { Hero, HeroToolbar } from './Hero.js';
import { KeyboardArea } from './KeyboardArea.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ScreenList } from './ScreenList.js';
import { ScrollArea } from './ScrollArea.js';
import { useBottomClearance } from './TabBar.js';

const FLOATING_ACTION_HEIGHT = 56;
const HERO_TITLE_HEIGHT = 40;

/** Screen's layout below the desktop breakpoint: one scrolling column. */
export function PhoneScreen({
  headerProps,
  hero,
  banner,
  list,
  scroll = true,
  footer,
  floatingAction,
  maxWidth,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [isHeroTitleHidden, setIsHeroTitleHidden] = useState(false);

  const columnStyle = useMemo(() => [styles.column, { maxWidth }], [maxWidth, styles]);
  const { title, subtitle } = headerProps;
  const bodyClearance = footer ? 0 : bottomClearance;
  const paddingBottom = bodyClearance + spacing.xl + (floatingAction ? FLOATING_ACTION_HEIGHT + spacing.sm : 0);
  // A hero's toolbar stays in view when it has the back button, and takes over the title that scrolls away.
  const isToolbarFixed = Boolean(hero && headerProps.onBack);
  const heroToolbar = <HeroToolbar {...headerProps} title={isHeroTitleHidden && title} style={columnStyle} />;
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
