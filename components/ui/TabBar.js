import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesktop, useStyles, useTheme } from '../../services/theme/index.js';
import { sizes, spacing } from '../../styles/tokens.js';
import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useSpring } from './useSpring.js';

const MAX_TAB_WIDTH = 96;
const PILL_PADDING = 4;

const getPillOffset = (insets) => Math.max(insets.bottom, spacing.md);

/** The height at the bottom of the screen that the home indicator and the floating tab bar cover. */
export function useBottomClearance() {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isDesktop = useIsDesktop();
  return isTab && !isDesktop ? getPillOffset(insets) + sizes.tabBar : insets.bottom;
}

/** Props for a bottom-tab navigator. Its screens set the options `title`, `tabBarIconName` and `tabBarBadge`. */
export function useTabNavigatorProps() {
  // A desktop has the side navigation instead.
  const isDesktop = useIsDesktop();
  return { tabBar: (props) => !isDesktop && <TabBar {...props} />, screenOptions: { headerShown: false } };
}

function Tab({ options, isSelected, onPress, style }) {
  const styles = useStyles(createStyles);
  const { title, tabBarIconName, tabBarBadge } = options;
  const color = isSelected ? 'success' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
      onPress={onPress}
      style={style}
    >
      <View>
        <Icon name={tabBarIconName} size={24} color={color} />
        <CountBadge count={tabBarBadge} style={styles.badge} />
      </View>
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
    </Touchable>
  );
}

function Pill({ tabs, selectedIndex }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - 2 * (spacing.sm + PILL_PADDING);
  const tabWidth = Math.min(MAX_TAB_WIDTH, availableWidth / tabs.length);
  const translateX = useSpring(selectedIndex * tabWidth);
  return (
    <View role="navigation" aria-label={t('navigation')} style={[styles.pill, { bottom: getPillOffset(insets) }]}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
      <View style={styles.glass} />
      <Animated.View style={[styles.highlight, styles.selected, { width: tabWidth, transform: [{ translateX }] }]} />
      <View role="tablist" style={styles.pillTabs}>
        {tabs.map(({ key, ...tab }) => (
          <Tab key={key} {...tab} style={[styles.pillTab, { width: tabWidth }]} />
        ))}
      </View>
    </View>
  );
}

function TabBar({ state, descriptors, navigation }) {
  const tabs = state.routes.map((route, index) => ({
    key: route.key,
    options: descriptors[route.key].options,
    isSelected: index === state.index,
    onPress() {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    },
  }));
  return <Pill tabs={tabs} selectedIndex={state.index} />;
}

const createStyles = ({ colors, radius, shadows }) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    height: sizes.tabBar,
    padding: PILL_PADDING,
    borderRadius: radius.sheet,
    ...shadows.floating,
  },
  blur: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', borderRadius: radius.sheet },
  glass: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
  highlight: {
    position: 'absolute',
    top: PILL_PADDING,
    bottom: PILL_PADDING,
    left: PILL_PADDING,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.tones.success.soft },
  pillTabs: { flex: 1, flexDirection: 'row' },
  pillTab: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -4, left: 16 },
});
