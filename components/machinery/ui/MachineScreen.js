import { sortLogsNewestFirst } from '@zafral/domain/machinery/machineUse.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordQuery } from '../../../services/records/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useFigureStats } from '../../resources/hooks/useFigureStats.js';
import { usePeriod } from '../../resources/hooks/usePeriod.js';
import { ResourcePage } from '../../resources/ui/ResourcePage.js';
import { Section, Text, useIsDesktop } from '../../ui/index.js';
import { LogRow } from './LogRow.js';
import { UsageSection } from './UsageSection.js';

const FIGURE_NAMES = ['hours', 'haWorked', 'haPerHour', 'fuelL', 'fuelLPerHour', 'fuelLPerHa'];

const renderLog = ({ item }) => <LogRow log={item} />;

function MachinePage({ machine }) {
  const { t } = useTranslation('resources');
  const { formatDate } = useFormat();
  const buildStats = useFigureStats();
  const isDesktop = useIsDesktop();
  const period = usePeriod('last90Days');
  const { from, to } = period.range;
  const where = { machineId: machine.id };
  const { records, isLoading, error } = useRecordQuery('machineLog', { where, from, to });
  const logs = useMemo(() => sortLogsNewestFirst(records), [records]);
  const { lastLog } = machine.summary;
  const lastLogStats = lastLog ? [{ label: t('machine.lastReading'), value: formatDate(lastLog.date) }] : [];

  return (
    <ResourcePage
      typeName="machine"
      record={machine}
      subtitle={machine.kind}
      stats={[...buildStats({ hourMeter: machine.hourMeter }), ...lastLogStats]}
      list={{
        data: logs,
        renderItem: renderLog,
        empty: isDesktop && !isLoading && !error && <Text color="muted">{t('log.empty')}</Text>,
      }}
      floatingAction={
        !machine.isArchived && {
          label: t('log.add'),
          onPress: () => router.push({ pathname: '/machine-logs/new', params: where }),
        }
      }
      overview={
        <UsageSection
          logs={logs}
          figureNames={FIGURE_NAMES}
          period={period}
          isLoading={isLoading}
          error={error}
          emptyMessage={t(lastLog ? 'machine.noUsage' : 'machine.noLogs')}
        />
      }
    >
      {(isDesktop || logs.length > 0) && <Section title={t('log.title')} />}
    </ResourcePage>
  );
}

export function MachineScreen({ machineId }) {
  const machine = useRecord('machine', machineId);
  return machine ? <MachinePage key={machineId} machine={machine} /> : <MissingRecordScreen typeName="machine" />;
}
