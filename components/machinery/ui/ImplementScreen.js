import { sumBy } from '@zafral/domain/numbers.js';
import { getRemainingHa } from '@zafral/domain/tasks/taskStatus.js';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useAssignedTasks } from '../../resources/hooks/useAssignedTasks.js';
import { useFigureStats } from '../../resources/hooks/useFigureStats.js';
import { usePeriod } from '../../resources/hooks/usePeriod.js';
import { ResourcePage } from '../../resources/ui/ResourcePage.js';
import { TaskCard } from '../../tasks/index.js';
import { Section, Text } from '../../ui/index.js';
import { useImplementWork } from '../hooks/useImplementWork.js';
import { UsageSection } from './UsageSection.js';

const FIGURE_NAMES = ['hours', 'haWorked', 'haPerHour', 'fuelLPerHa'];

const renderTask = ({ item }) => <TaskCard task={item} />;

function ImplementPage({ implement }) {
  const { t } = useTranslation('resources');
  const buildStats = useFigureStats();
  const period = usePeriod('last30Days');
  const { workedTasks, logs, isLoading, error } = useImplementWork(implement.id, period.range);
  const { openTasks, listedTasks } = useAssignedTasks({ implementId: implement.id }, workedTasks, period.range.today);
  return (
    <ResourcePage
      typeName="implement"
      record={implement}
      subtitle={implement.kind}
      stats={buildStats({ openTaskCount: openTasks.length, remainingHa: sumBy(openTasks, getRemainingHa) })}
      list={{ data: listedTasks, renderItem: renderTask, empty: <Text color="muted">{t('implement.noTasks')}</Text> }}
      overview={
        <UsageSection
          logs={logs}
          figureNames={FIGURE_NAMES}
          period={period}
          isLoading={isLoading}
          error={error}
          emptyMessage={t('implement.noUsage')}
        />
      }
    >
      <Section title={t('tasks.title')} description={t('tasks.description')} />
    </ResourcePage>
  );
}

export function ImplementScreen({ implementId }) {
  const implement = useRecord('implement', implementId);
  if (!implement) return <MissingRecordScreen typeName="implement" />;
  return <ImplementPage key={implementId} implement={implement} />;
}
