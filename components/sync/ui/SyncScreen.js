import { useTranslation } from 'react-i18next';
import { useStyles } from '../../../services/theme/index.js';
import { Badge, Screen, Section } from '../../ui/index.js';
import { useSyncItems } from '../hooks/useSyncItems.js';
import { ConflictCard } from './ConflictCard.js';
import { PendingRow } from './PendingRow.js';
import { RejectedCard } from './RejectedCard.js';
import { SupersededCard } from './SupersededCard.js';
import { SyncNowButton, SyncStatusCard } from './SyncStatusCard.js';

function SectionHeading({ section, count }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  return <Section title={t(`section.${section}`)} action={<Badge label={String(count)} />} style={styles.heading} />;
}

const ITEM_COMPONENTS = {
  heading: SectionHeading,
  rejected: RejectedCard,
  conflict: ConflictCard,
  superseded: SupersededCard,
  pending: PendingRow,
};

function renderItem({ item: { kind, ...itemProps } }) {
  const Item = ITEM_COMPONENTS[kind];
  return <Item {...itemProps} />;
}

const getItemKey = ({ section, entry, conflict }) => section ?? (entry ?? conflict).id;

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const items = useSyncItems();
  return (
    <Screen
      title={t('title')}
      backHref="/settings"
      list={{ data: items, keyExtractor: getItemKey, renderItem }}
      footer={<SyncNowButton />}
    >
      <SyncStatusCard />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({ heading: { paddingTop: spacing.md } });
