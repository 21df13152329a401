import { summarizeCrewOutput } from '@zafral/domain/crews/crewOutput.js';
import { sortWorkers } from '@zafral/domain/crews/workers.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { getRemainingHa } from '@zafral/domain/tasks/taskStatus.js';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useAssignedTasks } from '../../resources/hooks/useAssignedTasks.js';
import { useFigureStats } from '../../resources/hooks/useFigureStats.js';
import { usePeriod } from '../../resources/hooks/usePeriod.js';
import { PeriodSection } from '../../resources/ui/PeriodSection.js';
import { ResourcePage } from '../../resources/ui/ResourcePage.js';
import { TaskCard } from '../../tasks/index.js';
import { EmptyState, Section, SegmentedControl, Text } from '../../ui/index.js';
import { useCrewWork } from '../hooks/useCrewWork.js';
import { NewWorkersSheet } from './NewWorkersSheet.js';
import { WorkerRow } from './WorkerRow.js';

const OUTPUT_FIGURES = ['totalHa', 'haPerWorkerDay', 'workedDayCount', 'haPerWorkedDay'];

const renderWorker = ({ item }) => <WorkerRow worker={item} />;
const renderTask = ({ item }) => <TaskCard task={item} showsCrew={false} />;

function CrewOutput({ period, workedTasks, isLoading, error }) {
  const { t } = useTranslation('resources');
  const buildStats = useFigureStats();
  const output = useMemo(() => summarizeCrewOutput(workedTasks, period.range), [workedTasks, period.range]);
  return (
    <PeriodSection
      title={t('crew.output')}
      period={period}
      isLoading={isLoading}
      error={error}
      emptyMessage={t('crew.noOutput')}
      series={output.series}
      quantityName={t('chart.hectares')}
      unit="ha"
      stats={buildStats(output, OUTPUT_FIGURES)}
    />
  );
}

function CrewPage({ crew }) {
  const { t } = useTranslation('resources');
  const buildStats = useFigureStats();
  const period = usePeriod('last30Days');
  const work = useCrewWork(crew.id, period.range);
  const { openTasks, listedTasks } = useAssignedTasks({ crewId: crew.id }, work.workedTasks, period.range.today);
  const workers = sortWorkers(useRecords('worker', { crewId: crew.id }));
  const canAddWorkers = useCanWrite('worker', 'create');
  const [showsWorkers, setShowsWorkers] = useState(false);
  const [isAddingWorkers, setIsAddingWorkers] = useState(false);

  const workView = {
    list: { data: listedTasks, renderItem: renderTask, empty: <Text color="muted">{t('crew.noTasks')}</Text> },
    floatingAction: !crew.isArchived && {
      label: t('crew.assignTask'),
      onPress: () => router.push({ pathname: '/tasks/new', params: { crewId: crew.id } }),
    },
  };
  const emptyMessage = t(canAddWorkers ? 'worker.emptyMessage' : 'catalog.emptyForMember');
  const workersView = {
    list: {
      data: workers,
      renderItem: renderWorker,
      empty: <EmptyState icon="account-outline" title={t('worker.emptyTitle')} message={emptyMessage} />,
    },
    floatingAction: canAddWorkers && { label: t('worker.add'), onPress: () => setIsAddingWorkers(true) },
  };

  return (
    <ResourcePage
      typeName="crew"
      record={crew}
      subtitle={crew.leaderName && t('crew.ledBy', { name: crew.leaderName })}
      stats={buildStats({
        workerCount: workers.filter((worker) => worker.active).length,
        openTaskCount: openTasks.length,
        remainingHa: sumBy(openTasks, getRemainingHa),
      })}
      {...(showsWorkers ? workersView : workView)}
      controls={
        <SegmentedControl
          aria-label={t('catalog.show')}
          options={[
            { value: false, label: t('crew.work') },
            { value: true, label: t('worker.title') },
          ]}
          value={showsWorkers}
          onChange={setShowsWorkers}
        />
      }
      overview={<CrewOutput period={period} {...work} />}
      hidesPhoneOverview={showsWorkers}
    >
      {!showsWorkers && <Section title={t('tasks.title')} description={t('tasks.description')} />}
      {isAddingWorkers && <NewWorkersSheet crewId={crew.id} onClose={() => setIsAddingWorkers(false)} />}
    </ResourcePage>
  );
}

export function CrewScreen({ crewId }) {
  const crew = useRecord('crew', crewId);
  return crew ? <CrewPage key={crewId} crew={crew} /> : <MissingRecordScreen typeName="crew" />;
}
