import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { SyncBadge } from '../../sync/ui/SyncBadge.js';
import { Badge, Card, Column, Icon, IconTile, Row, Text } from '../../ui/index.js';
import { HISTORY_ENTRY_TYPES } from '../historyEntryTypes.js';

const MARKER_SIZE = 36;

export function HistoryEntry({ entry: { typeName, record, date, isFirstOfDay }, today, findRecord }) {
  const { t } = useTranslation('fields');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { icon, tone, describe, getHref } = HISTORY_ENTRY_TYPES[typeName];
  const { title, details, badge } = describe(record, { t, format, today, findRecord });

  return (
    <View style={styles.entry}>
      <View style={styles.line} />
      {isFirstOfDay && (
        <Text variant="label" color="muted" headingLevel={3} style={styles.date}>
          {format.formatDate(date)}
        </Text>
      )}
      <Row gap="md" align="flex-start">
        <View style={styles.marker}>
          <IconTile name={icon} tone={tone} size={MARKER_SIZE} />
        </View>
        <Card onPress={getHref && (() => router.push(getHref(record)))} style={styles.card}>
          <Column flex gap="xs">
            <Row wrap gap={6} justify="space-between">
              <Text variant="bodyStrong" style={styles.title}>
                {title}
              </Text>
              {badge ? <Badge {...badge} /> : null}
            </Row>
            <Text variant="caption" color="muted" numberOfLines={3} testID="excerpt">
              {joinDetails(details)}
            </Text>
            <SyncBadge typeName={typeName} id={record.id} />
          </Column>
          {getHref && <Icon name="chevron-right" color="muted" />}
        </Card>
      </Row>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  entry: { paddingBottom: spacing.sm },
  line: { position: 'absolute', top: 0, bottom: 0, left: MARKER_SIZE / 2 - 1, width: 2, backgroundColor: colors.track },
  date: { marginLeft: MARKER_SIZE + spacing.md, paddingVertical: spacing.sm },
  marker: { marginTop: spacing.sm },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  title: { flexShrink: 1 },
});
