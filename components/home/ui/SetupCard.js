import { sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecords, useSyncStatus } from '../../../services/records/hooks.js';
import { Banner, Button, Card, Column, ProgressBar, Row, Text } from '../../ui/index.js';

const STEP_COUNT = 3;

/** The next step for a `farm` that has no field: its first plot, then its first field. */
export function SetupCard({ farm }) {
  const { t } = useTranslation('home');
  const canCreate = useCanWrite('field', 'create');
  const [plot] = sortByName(useRecords('plot', { farmId: farm.id }));
  if (useSyncStatus().isDownloading) return null;
  if (!canCreate) return <Banner tone="neutral" message={t('setup.memberMessage', { name: farm.name })} />;

  const step = plot
    ? { name: 'field', number: 3, label: t('farms:addField'), href: `/fields/new?plotId=${plot.id}` }
    : { name: 'plot', number: 2, label: t('farms:addPlot'), href: `/plots/new?farmId=${farm.id}` };
  const progressLabel = t('setup.step', { number: step.number, total: STEP_COUNT });
  return (
    <Card feature>
      <Column gap="xs">
        <Text variant="label" color="success">
          {progressLabel}
        </Text>
        <ProgressBar percent={(100 * (step.number - 1)) / STEP_COUNT} label={progressLabel} height={6} />
      </Column>
      <Column gap="xs">
        <Text variant="title" headingLevel={2}>
          {t(`setup.${step.name}.title`, { name: (plot ?? farm).name })}
        </Text>
        <Text color="muted">{t(`setup.${step.name}.message`)}</Text>
      </Column>
      <Row wrap>
        <Button icon="plus" label={step.label} onPress={() => router.push(step.href)} style={styles.action} />
        <Button
          variant="secondary"
          icon="map-plus"
          label={t('imports:fields.title')}
          onPress={() => router.push(`/farms/${farm.id}/import`)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
