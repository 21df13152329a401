import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { usePosition } from '../../../services/device/usePosition.js';
import { spacing } from '../../../styles/tokens.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Card, EmptyState, Screen, Text } from '../../ui/index.js';
import { useIsScreenFocused } from '../../ui/navigation.js';
import { useTodayLists } from '../hooks/useTodayLists.js';
import { ROLE_LAYOUTS, TODAY_LISTS } from '../todayLists.js';

const ItemCard = memo(function ItemCard({ listName, item }) {
  const ItemRow = TODAY_LISTS[listName];
  return (
    <Card padded={false}>
      <ItemRow item={item} />
    </Card>
  );
});

/** One whole list of Today. An unknown `listName` gives the first list of the member's role. */
export function TodayListScreen({ listName: requestedName }) {
  const { t } = useTranslation('today');
  const { member, organization } = useSession();
  const listName =
    Object.keys(TODAY_LISTS).find((name) => name === requestedName) ?? ROLE_LAYOUTS[member.role].listNames[0];
  const isFocused = useIsScreenFocused();
  const { position } = usePosition({ shouldPrompt: false, isEnabled: isFocused && listName === 'inspections' });
  const items = useTodayLists(position).lists[listName];
  const textOptions = { days: organization.inspectionGapDays, context: member.role };

  return (
    <Screen
      title={t(`lists.${listName}.title`)}
      subtitle={items.length > 0 && t(`lists.${listName}.count`, { count: items.length })}
      list={{
        data: items,
        gap: spacing.sm,
        renderItem: ({ item }) => <ItemCard listName={listName} item={item} />,
        empty: (
          <EmptyState
            icon={listName === 'harvest' ? 'truck-outline' : 'check-circle-outline'}
            title={t(`lists.${listName}.empty`)}
            message={t(`lists.${listName}.description`, textOptions)}
            action={{ label: t('common:actions.goHome'), variant: 'secondary', onPress: () => router.dismissTo('/') }}
          />
        ),
      }}
    >
      <SyncBar />
      {items.length > 0 && (
        <Text variant="caption" color="muted">
          {t(`lists.${listName}.description`, textOptions)}
        </Text>
      )}
    </Screen>
  );
}
