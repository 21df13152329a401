import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTabNavigatorProps } from '../../../components/ui/index.js';

export default function RootTabsLayout() {
  const { t } = useTranslation('settings');
  return (
    <Tabs {...useTabNavigatorProps()}>
      <Tabs.Screen name="index" options={{ title: t('tabs.home'), tabBarIconName: 'home-variant' }} />
      <Tabs.Screen name="resources" options={{ title: t('resources:title'), tabBarIconName: 'tractor' }} />
      <Tabs.Screen name="settings" options={{ title: t('tabs.settings'), tabBarIconName: 'cog' }} />
    </Tabs>
  );
}
