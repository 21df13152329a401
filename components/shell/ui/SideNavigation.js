import { sortByName } from '@zafral/domain/text.js';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecords } from '../../../services/records/hooks.js';
import { useStyles } from '../../../services/theme/index.js';
import { useOpenAlertCount } from '../../farms/hooks/useOpenAlertCount.js';
import { FARM_TABS } from '../../farms/ui/FarmTabs.js';
import { useSyncSummary } from '../../sync/hooks/useSyncSummary.js';
import { Divider, Text, Wordmark } from '../../ui/index.js';
import { useHeldValue } from '../../ui/useHeldValue.js';
import { useRouteFarmId } from '../hooks/useRouteFarmId.js';
import { findSection } from '../navigationSections.js';
import { NavigationLink } from './NavigationLink.js';

const FIELDS_SECTION = { name: 'fields', icon: 'table-large' };
const FARM_SECTIONS = [FARM_TABS[0], FIELDS_SECTION, ...FARM_TABS.slice(1)];

/**
 * A link to a tab has `tabsRoute` (`{name, params}`), which is pushed as a new screen. The router would switch tabs
 * within the open navigator instead, which adds no history entry and ignores another farm's id.
 */
function SectionLink({ section, href = `/${section}`, tabsRoute, navigation, isInScope = true, ...linkProps }) {
  const pathname = usePathname();
  function handlePress(event) {
    if (tabsRoute || pathname === href) event.preventDefault();
    if (tabsRoute && pathname !== href) navigation.push(tabsRoute.name, tabsRoute.params);
  }
  const isCurrent = isInScope && findSection(pathname) === section;
  return <NavigationLink href={href} isCurrent={isCurrent} onPress={handlePress} {...linkProps} />;
}

function RootTabLink({ section, screen = section, ...linkProps }) {
  return <SectionLink section={section} tabsRoute={{ name: '(tabs)', params: { screen } }} {...linkProps} />;
}

function FarmLink({ farmId, section, ...linkProps }) {
  const tabsRoute = section !== FIELDS_SECTION.name && {
    name: 'farms/[farmId]/(tabs)',
    params: { farmId, screen: section, params: { farmId } },
  };
  return <SectionLink section={section} href={`/farms/${farmId}/${section}`} tabsRoute={tabsRoute} {...linkProps} />;
}

function LinkGroup({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={title}>
      <Text variant="small" color="muted" numberOfLines={2} style={styles.groupTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function FarmSections({ farm, ...linkProps }) {
  const { t } = useTranslation('farms');
  const badgesBySection = { alerts: useOpenAlertCount(farm.id) };
  return (
    <LinkGroup title={farm.name}>
      {FARM_SECTIONS.map(({ name, icon }) => (
        <FarmLink
          key={name}
          farmId={farm.id}
          section={name}
          icon={icon}
          label={t(`tabs.${name}`)}
          badgeCount={badgesBySection[name]}
          {...linkProps}
        />
      ))}
    </LinkGroup>
  );
}

function SyncLink() {
  const { icon, tone, title } = useSyncSummary();
  return <SectionLink section="sync" icon={icon} iconColor={tone} label={title} />;
}

/** The desktop's navigation. It shows the sections of the farm of `route`, or else of the last farm that was open. */
export function SideNavigation({ route, navigation }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const farms = sortByName(useRecords('farm'));
  const routeFarmId = useRouteFarmId(route.params);
  const lastFarmId = useHeldValue(routeFarmId, !routeFarmId);
  const openFarm = farms.find(({ id }) => id === lastFarmId) ?? farms[0];
  const otherFarms = farms.filter((farm) => farm !== openFarm);

  return (
    <View
      role="navigation"
      aria-label={t('common:navigation')}
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Wordmark style={styles.wordmark} />
      <ScrollView contentContainerStyle={styles.links}>
        <RootTabLink
          navigation={navigation}
          section="home"
          screen="index"
          href="/"
          icon="home-variant"
          label={t('tabs.home')}
        />
        {openFarm && <SectionLink section="search" icon="magnify" label={t('search:title')} />}
        <RootTabLink navigation={navigation} section="resources" icon="tractor" label={t('resources:title')} />
        {openFarm && <FarmSections farm={openFarm} navigation={navigation} isInScope={openFarm.id === routeFarmId} />}
        {otherFarms.length > 0 && (
          <LinkGroup title={t('farms:otherFarms')}>
            {otherFarms.map(({ id, name }) => (
              <FarmLink
                key={id}
                farmId={id}
                section="plots"
                icon="barn"
                label={name}
                navigation={navigation}
                isInScope={false}
              />
            ))}
          </LinkGroup>
        )}
      </ScrollView>
      <Divider />
      <View style={styles.links}>
        <RootTabLink navigation={navigation} section="settings" icon="cog" label={t('tabs.settings')} />
        <SyncLink />
      </View>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  rail: {
    width: sizes.sideRail,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
    backgroundColor: colors.card,
  },
  wordmark: { paddingHorizontal: 20, paddingTop: spacing.xl, paddingBottom: spacing.md },
  links: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.md, marginTop: spacing.lg, marginBottom: spacing.xs },
});
