import { countDaysBetween, getLocalDate } from '@zafral/domain/dates.js';
import { isTaskOpen, isTaskOverdue } from '@zafral/domain/tasks/taskStatus.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { ListGroup, ListRow, Section } from '../../ui/index.js';

/** Where and when the task is done, by whom and with what. Each row opens its record. */
export function TaskFacts({ task, field, today }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatDayOffset, formatHectares } = useFormat();
  const assignee = useRecord('member', task.assigneeId);
  const resources = [
    { record: useRecord('crew', task.crewId), property: 'crewId', icon: 'account-group', path: 'crews' },
    { record: useRecord('machine', task.machineId), property: 'machineId', icon: 'tractor', path: 'machines' },
    { record: useRecord('implement', task.implementId), property: 'implementId', icon: 'rake', path: 'implements' },
  ].filter(({ record }) => record);
  const dueOffset = isTaskOpen(task) && formatDayOffset(countDaysBetween(today, task.dueDate));

  return (
    <Section title={t('detail.facts')}>
      <ListGroup>
        <ListRow
          icon="vector-polygon"
          title={field.name}
          subtitle={`${t('vocabulary:recordType.field')} · ${formatHectares(field.areaHa)}`}
          onPress={() => router.navigate(`/fields/${field.id}`)}
        />
        <ListRow
          icon="calendar-blank-outline"
          tone={isTaskOverdue(task, today) ? 'danger' : 'neutral'}
          title={formatDate(task.dueDate)}
          subtitle={joinDetails([t('form.dueDate'), dueOffset])}
        />
        {task.completedAt && (
          <ListRow
            icon="calendar-check-outline"
            title={formatDate(getLocalDate(task.completedAt, field.timeZone))}
            subtitle={t('detail.completedOn')}
          />
        )}
        {assignee && (
          <ListRow icon="account" tone="neutral" title={getMemberLabel(assignee)} subtitle={t('form.assigneeId')} />
        )}
        {resources.map(({ record, property, icon, path }) => (
          <ListRow
            key={property}
            icon={icon}
            tone="neutral"
            title={record.name}
            subtitle={t(`form.${property}`)}
            onPress={() => router.navigate(`/${path}/${record.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
