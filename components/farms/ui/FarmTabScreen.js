import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { IconButton, Screen } from '../../ui/index.js';
import { useFarm } from '../hooks/useFarm.js';

/** The Screen of the farm tab named `tab`: the farm's name, the way back to Home, its edit button and the sync bar. */
export function FarmTabScreen({ tab, actions, children, ...screenProps }) {
  const { t } = useTranslation('farms');
  const farm = useFarm();
  const canEdit = useCanWrite('farm', 'update', farm);
  const tabTitle = t(`tabs.${tab}`);
  return (
    <Screen
      hasBack
      title={farm.name}
      subtitle={tabTitle}
      documentTitle={`${tabTitle} · ${farm.name}`}
      onBack={() => router.dismissTo('/')}
      actions={
        <>
          {actions}
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label={t('editFarm')}
              onPress={() => router.push(`/farms/${farm.id}/edit`)}
            />
          )}
        </>
      }
      {...screenProps}
    >
      <SyncBar />
      {children}
    </Screen>
  );
}
