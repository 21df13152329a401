import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useTabNavigatorProps } from '../../ui/index.js';
import { FarmContext } from '../hooks/useFarm.js';
import { useOpenAlertCount } from '../hooks/useOpenAlertCount.js';

// Each entry has a route file of its name, and a title under `tabs` in the farms locale.
export const FARM_TABS = [
  { name: 'plots', icon: 'map' },
  { name: 'tasks', icon: 'clipboard-check' },
  { name: 'harvest', icon: 'truck' },
  { name: 'weather', icon: 'cloud' },
  { name: 'alerts', icon: 'bell' },
];

export function FarmTabs({ farmId }) {
  const { t } = useTranslation('farms');
  const farm = useRecord('farm', farmId);
  const navigatorProps = useTabNavigatorProps();
  const badgesByTab = { alerts: useOpenAlertCount(farmId) };
  if (!farm) return <MissingRecordScreen typeName="farm" />;

  return (
    <FarmContext value={farm}>
      <Tabs {...navigatorProps}>
        {FARM_TABS.map(({ name, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            initialParams={{ farmId }}
            options={{ title: t(`tabs.${name}`), tabBarIconName: icon, tabBarBadge: badgesByTab[name] }}
          />
        ))}
      </Tabs>
    </FarmContext>
  );
}
