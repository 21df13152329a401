import { sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { AlertBell } from '../../alerts/ui/AlertBell.js';
import { useCurrentField } from '../../fieldPicker/index.js';
import { SearchButton } from '../../search/ui/SearchButton.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { useTodayLists } from '../../today/hooks/useTodayLists.js';
import { ROLE_LAYOUTS } from '../../today/todayLists.js';
import { LocationCard } from '../../today/ui/LocationCard.js';
import { TodayFigures } from '../../today/ui/TodayFigures.js';
import { TodaySections } from '../../today/ui/TodaySections.js';
import { Screen, useIsDesktop } from '../../ui/index.js';
import { FarmList } from './FarmList.js';
import { NoFarms } from './NoFarms.js';
import { SetupCard } from './SetupCard.js';

/** Returns the Button props of the role's most frequent entry. An owner has none. */
function getFloatingAction({ role, lists, currentField }, t) {
  const createAction = (labelKey, href) => ({ label: t(labelKey), onPress: () => router.push(href) });
  if (role === 'owner') return null;
  // In a field, the LocationCard has this action.
  if (role === 'technician') return currentField ? null : createAction('today:newInspection', '/inspections/new');
  return lists.harvest.some(({ front }) => front.status === 'open')
    ? createAction('harvest:delivery.add', '/deliveries/new')
    : createAction('today:newTask', '/tasks/new');
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatLongDate } = useFormat();
  const { member, organization } = useSession();
  const isDesktop = useIsDesktop();
  const storedFarms = useRecords('farm');
  const farms = useMemo(() => sortByName(storedFarms), [storedFarms]);
  const fields = useRecords('field');
  const emptyFarm = useMemo(() => farms.find(({ id }) => !fields.some(({ farmId }) => farmId === id)), [farms, fields]);
  const hasFields = fields.length > 0;
  const date = useToday(farms[0]?.timeZone);
  const gps = useCurrentField({ shouldPrompt: false, isEnabled: hasFields });
  const today = useTodayLists(gps.position);
  const { listNames, figureNames } = ROLE_LAYOUTS[member.role];
  const greeting = t(member.name ? 'greetingWithName' : 'greeting', { name: member.name });

  return (
    <Screen
      title={hasFields ? t('today:title') : organization.name}
      subtitle={hasFields ? `${organization.name} · ${formatLongDate(date)}` : greeting}
      documentTitle={t('title')}
      hasBack={false}
      width={isDesktop && hasFields ? 'wide' : 'readable'}
      actions={
        <>
          {farms.length > 0 && !isDesktop && <SearchButton />}
          <AlertBell />
        </>
      }
      hero={!hasFields || <TodayFigures today={today} figureNames={figureNames} />}
      floatingAction={
        hasFields && getFloatingAction({ role: member.role, lists: today.lists, currentField: gps.field }, t)
      }
    >
      <SyncBar />
      {hasFields && <LocationCard gps={gps} role={member.role} />}
      {emptyFarm && <SetupCard farm={emptyFarm} />}
      {farms.length > 0 ? <FarmList farms={farms} /> : <NoFarms />}
      {hasFields && <TodaySections lists={today.lists} listNames={listNames} />}
    </Screen>
  );
}
