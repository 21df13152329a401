import { getDoneFraction, getRemainingHa, isAreaComplete, isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useSyncState } from '../../../services/records/hooks.js';
import { useTheme } from '../../../services/theme/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { TaskInputs } from '../../inputs/ui/TaskInputs.js';
import { FieldMiniMap } from '../../map/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import {
  ActionMenu,
  Badge,
  Banner,
  Button,
  HeroStats,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  useIsDesktop,
} from '../../ui/index.js';
import { ForecastNote } from '../../weather/ui/ForecastNote.js';
import { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from '../appearance.js';
import { useTask } from '../hooks/useTask.js';
import { useTaskActions } from '../hooks/useTaskActions.js';
import { CloseSheet } from './CloseSheet.js';
import { TaskFacts } from './TaskFacts.js';
import { MachineLogSection, ProgressSection } from './TaskHistory.js';

function TaskSummary({ task, today }) {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const { formatDayMonth, formatNumber } = useFormat();
  const areas = {
    done: task.doneHa,
    planned: task.plannedHa,
    ...(isTaskOpen(task) && { remaining: getRemainingHa(task) }),
  };
  const toStat = ([name, ha]) => ({
    label: t(`detail.areas.${name}`),
    value: formatNumber(ha, { decimals: 2 }),
    unit: 'ha',
  });
  return (
    <>
      <Row wrap>
        <Badge {...getTaskBadge(task, { t, today })} />
        {isTaskOpen(task) && <Badge label={t('detail.dueOn', { date: formatDayMonth(task.dueDate) })} />}
        {task.title ? (
          <Badge icon={TASK_TYPE_APPEARANCE[task.type].icon} label={t(`vocabulary:taskType.${task.type}`)} />
        ) : null}
      </Row>
      <HeroStats stats={Object.entries(areas).map(toStat)} />
      <ProgressBar
        percent={getDoneFraction(task) * 100}
        label={t('progress.title')}
        style={{ flexGrow: 1, backgroundColor: colors.heroInset }}
      />
    </>
  );
}

function TaskDetail({ saved, field }) {
  const { t } = useTranslation('tasks');
  const isDesktop = useIsDesktop();
  const { task, inputs } = saved;
  const today = useToday(field.timeZone);
  const plot = useRecord('plot', field.plotId);
  const isRejected = useSyncState('task', task.id) === 'failed';
  const backHref = `/farms/${task.farmId}/tasks`;
  const { footerActions, menuActions, closeRequest } = useTaskActions(saved, field, backHref);
  const title = getTaskTitle(task, t);
  const facts = <TaskFacts task={task} field={field} today={today} />;

  return (
    <Screen
      title={title}
      subtitle={joinDetails([field.name, plot?.name])}
      backHref={backHref}
      hero={<TaskSummary task={task} today={today} />}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('form.editTitle')}
            onPress={() => router.push(`/tasks/${task.id}/edit`)}
          />
          <ActionMenu title={title} actions={menuActions} />
        </>
      }
      aside={
        <>
          {facts}
          <FieldMiniMap field={field} />
        </>
      }
      footer={footerActions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    >
      <SyncBar />
      {isRejected && (
        <Banner
          tone="danger"
          message={t('detail.rejected')}
          action={{ label: t('detail.review'), onPress: () => router.push('/sync') }}
        />
      )}
      {task.status === 'done' && !isAreaComplete(task) && <Banner tone="warning" message={t('detail.doneBelowPlan')} />}
      <ForecastNote isDetailed task={task} today={today} />
      <ProgressSection task={task} />
      {inputs.length > 0 && <TaskInputs task={task} inputs={inputs} />}
      <MachineLogSection task={task} />
      {!isDesktop && facts}
      {closeRequest && <CloseSheet {...closeRequest} />}
    </Screen>
  );
}

export function TaskScreen({ taskId }) {
  const { saved, field, isLoading, error } = useTask(taskId);
  if (!saved) return <MissingRecordScreen typeName="task" isLoading={isLoading} error={error} />;
  return <TaskDetail saved={saved} field={field} />;
}
