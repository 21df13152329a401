import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { joinDetails } from '@zafral/domain/text.js';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useIsDesktop, useTheme } from '../../services/theme/index.js';
import { sizes } from '../../styles/tokens.js';
import { DesktopScreen } from './DesktopScreen.js';
import { goBack, useIsScreenFocused } from './navigation.js';
import { PhoneScreen } from './PhoneScreen.js';

const MAX_WIDTHS = { narrow: 480, readable: sizes.readableWidth, wide: sizes.wideWidth, full: '100%' };

/** Applies the document title and status bar style while the screen is focused. */
function ScreenChrome({ title, hasHero }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused && Platform.OS === 'web') document.title = joinDetails([title, t('appName')]);
  }, [isFocused, t, title]);
  return isFocused ? <StatusBar style={hasHero || isDark ? 'light' : 'dark'} /> : null;
}

/**
 * The shell of every screen.
 *
 * - `hero`: true, or content, draws the header as a hero.
 * - `list`: FlatList props plus `empty`, `footer` and `gap`; `children` then precede the rows.
 * - `scroll={false}`: `children` fill the body, with no padding.
 * - `backHref`: where Back leads when there is no history. A tab has a back button only when it sets this.
 * - `banner` and `footer` stay fixed. `floatingAction` holds the props of the main Button.
 * - Desktops only: `table` takes the place of `list`, and `aside` is a second column. Either makes the screen wide.
 */
export function Screen({
  title,
  subtitle,
  actions,
  backHref,
  hasBack,
  onBack = () => goBack(backHref),
  width = 'readable',
  documentTitle = title,
  table,
  aside,
  ...layoutProps
}) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isDesktop = useIsDesktop();
  const headerProps = { title, subtitle, actions, onBack: (hasBack ?? (!isTab || backHref)) ? onBack : undefined };
  return (
    <>
      <ScreenChrome title={documentTitle} hasHero={Boolean(layoutProps.hero)} />
      {isDesktop ? (
        <DesktopScreen
          {...layoutProps}
          headerProps={headerProps}
          table={table}
          aside={aside}
          maxWidth={MAX_WIDTHS[table || aside ? 'wide' : width]}
        />
      ) : (
        <PhoneScreen {...layoutProps} headerProps={headerProps} maxWidth={MAX_WIDTHS[width]} />
      )}
    </>
  );
}
