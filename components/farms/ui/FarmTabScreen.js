import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SearchButton } from '../../search/ui/SearchButton.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { ActionMenu, Screen, useIsDesktop } from '../../ui/index.js';
import { useFarm } from '../hooks/useFarm.js';
import { useFarmMenu } from '../hooks/useFarmMenu.js';

/** The Screen of the farm tab named `tab`: the farm's name, the way back to Home, its menu and the sync bar. */
export function FarmTabScreen({ tab, subtitle, actions, children, ...screenProps }) {
  const { t } = useTranslation('farms');
  const isDesktop = useIsDesktop();
  const farm = useFarm();
  const menuActions = useFarmMenu(farm, { hasFieldsLink: !isDesktop });
  const tabTitle = t(`tabs.${tab}`);
  return (
    <Screen
      hasBack={!isDesktop}
      title={isDesktop ? tabTitle : farm.name}
      subtitle={isDesktop ? joinDetails([farm.name, subtitle]) : (subtitle ?? tabTitle)}
      width={isDesktop ? 'wide' : 'readable'}
      documentTitle={`${tabTitle} · ${farm.name}`}
      onBack={() => router.dismissTo('/')}
      actions={
        <>
          {actions}
          {!isDesktop && <SearchButton farmId={farm.id} />}
          <ActionMenu title={farm.name} actions={menuActions} />
        </>
      }
      {...screenProps}
    >
      <SyncBar />
      {children}
    </Screen>
  );
}
