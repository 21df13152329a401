import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { Row, Text } from '../../ui/index.js';
import { CheckMark } from '../../ui/Toggles.js';
import { AddProgressButton } from './AddProgressButton.js';
import { TaskCard } from './TaskCard.js';

export function TaskGroupHeading({ groupName, taskCount, isFirst }) {
  const { t } = useTranslation('tasks');
  const { formatNumber } = useFormat();
  return (
    <Row align="baseline" style={!isFirst && { marginTop: spacing.md }}>
      <Text variant="heading" headingLevel={2} color={groupName === 'overdue' ? 'danger' : 'text'}>
        {t(`list.groups.${groupName}`)}
      </Text>
      <Text variant="label" color="muted">
        {formatNumber(taskCount)}
      </Text>
    </Row>
  );
}

/** A task's card. While `isSelecting`, an open task is a checkbox; otherwise a long press starts the selection. */
export const TaskListRow = memo(function TaskListRow({ task, isSelecting, isSelected, onToggle }) {
  const toggleTask = () => onToggle(task.id);
  const openProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        hasChevron: false,
        trailing: <CheckMark isChecked={isSelected} />,
        onPress: toggleTask,
      }
    : { action: <AddProgressButton task={task} />, onLongPress: toggleTask };
  return <TaskCard task={task} {...(isTaskOpen(task) ? openProps : { disabled: isSelecting })} />;
});
