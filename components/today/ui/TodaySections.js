import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Button, Card, Column, EmptyState, ListGroup, Row, Section, Skeleton, useIsDesktop } from '../../ui/index.js';
import { getListHref, TODAY_LISTS } from '../todayLists.js';

const PREVIEW_COUNT = 3;

const ListPreview = memo(function ListPreview({ listName, items }) {
  const { t } = useTranslation('today');
  const ItemRow = TODAY_LISTS[listName];
  const title = t(`lists.${listName}.title`);
  const label = items.length > PREVIEW_COUNT ? t('seeAllCount', { total: items.length }) : t('seeAll');
  return (
    <Section
      title={title}
      style={styles.section}
      action={
        <Button
          compact
          variant="ghost"
          label={label}
          aria-label={`${label}: ${title}`}
          onPress={() => router.push(getListHref(listName))}
        />
      }
    >
      <ListGroup>
        {items.slice(0, PREVIEW_COUNT).map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </Section>
  );
});

function NothingPending() {
  const { t } = useTranslation('today');
  // The sync bar reports an unfinished download, during which empty lists prove nothing.
  if (useSyncStatus().isDownloading) return null;
  return (
    <Card feature padded={false}>
      <EmptyState icon="check-circle-outline" title={t('clear.title')} message={t('clear.message')} />
    </Card>
  );
}

/**
 * Previews the non-empty lists among `listNames`, in two columns on a desktop. Only the first of each column is in
 * view at first, so the others mount after Home's first paint.
 */
export const TodaySections = memo(function TodaySections({ lists, listNames }) {
  const isDesktop = useIsDesktop();
  const isReady = useDeferredValue(true, false);
  const shownNames = listNames.filter((name) => lists[name].length > 0);
  if (shownNames.length === 0) return <NothingPending />;

  const columnCount = isDesktop ? Math.min(2, shownNames.length) : 1;
  const mountedNames = isReady ? shownNames : shownNames.slice(0, columnCount);
  return (
    <Row align="flex-start" gap="xl">
      {Array.from({ length: columnCount }, (_item, columnIndex) => (
        <Column key={columnIndex} flex gap="lg">
          {mountedNames
            .filter((_name, index) => index % columnCount === columnIndex)
            .map((name) => (
              <ListPreview key={name} listName={name} items={lists[name]} />
            ))}
          {mountedNames.length < shownNames.length && <Skeleton count={1} />}
        </Column>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
