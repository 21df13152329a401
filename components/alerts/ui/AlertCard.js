import { countUnmonitoredDays } from '@zafral/domain/alerts/alertCauses.js';
import { countDaysBetween } from '@zafral/domain/dates.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { getTaskTitle } from '../../tasks/index.js';
import { Badge, Button, Card, Divider, ListRow, Row, Text, useIsDesktop } from '../../ui/index.js';
import { CheckMark } from '../../ui/Toggles.js';
import { useAcknowledgeAlerts } from '../hooks/useAcknowledgeAlerts.js';

const KIND_APPEARANCE = {
  no_monitoring: { icon: 'eye-off-outline', tone: 'warning' },
  overdue_task: { icon: 'clock-alert-outline', tone: 'danger' },
};

function useReason({ kind, state, taskId }, field) {
  const { t } = useTranslation('alerts');
  const { formatDayOffset } = useFormat();
  const task = useRecord('task', taskId);
  const today = useToday(field?.timeZone);
  if (state === 'resolved') return t('reason.resolved');
  if (task) {
    const when = formatDayOffset(countDaysBetween(today, task.dueDate));
    return t('reason.overdue', { title: getTaskTitle(task, t), when });
  }
  const count = kind === 'no_monitoring' && field && countUnmonitoredDays(field, today);
  return count ? t(field.lastInspectionAt ? 'reason.gap' : 'reason.neverInspected', { count }) : null;
}

function AlertActions({ alert, fieldName, isInline = false }) {
  const { t } = useTranslation('alerts');
  const acknowledgeAlerts = useAcknowledgeAlerts();
  const actions = [
    alert.taskId
      ? { label: t('openTask'), onPress: () => router.push(`/tasks/${alert.taskId}`) }
      : { label: t('inspect'), onPress: () => router.push(`/inspections/new?fieldId=${alert.fieldId}`) },
    alert.state === 'open' && { label: t('acknowledge'), icon: 'check', onPress: () => acknowledgeAlerts([alert]) },
  ];
  return (
    <Row wrap={!isInline} gap={0}>
      {actions.filter(Boolean).map((action) => (
        <Button
          key={action.label}
          compact
          variant="ghost"
          aria-label={`${action.label}: ${fieldName}`}
          style={!isInline && styles.action}
          {...action}
        />
      ))}
    </Row>
  );
}

/** Opens the alert's field. While `isSelecting` it is a checkbox; with `onToggle`, a long press starts the selection. */
export const AlertCard = memo(function AlertCard({ alert, showsFarm, isSelecting, isSelected, onToggle }) {
  const { t } = useTranslation('vocabulary');
  const isDesktop = useIsDesktop();
  const field = useRecord('field', alert.fieldId);
  const plot = useRecord('plot', field?.plotId);
  const farm = useRecord('farm', alert.farmId);
  const reason = useReason(alert, field);
  const { icon, tone: kindTone } = KIND_APPEARANCE[alert.kind];
  const tone = alert.state === 'open' ? kindTone : 'neutral';
  const fieldName = field?.name ?? t('recordType.field');
  const toggleAlert = onToggle && (() => onToggle(alert.id));
  const pressProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        trailing: <CheckMark isChecked={isSelected} />,
        onPress: toggleAlert,
      }
    : { onPress: () => router.push(`/fields/${alert.fieldId}`), onLongPress: toggleAlert };
  const actions = !isSelecting && <AlertActions alert={alert} fieldName={fieldName} isInline={isDesktop} />;

  return (
    <Card padded={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={fieldName}
        subtitle={joinDetails([plot?.name, showsFarm && farm?.name])}
        hasChevron={!isSelecting && !isDesktop}
        action={isDesktop && actions}
        {...pressProps}
      >
        {reason && <Text variant="caption">{reason}</Text>}
        <Badge tone={tone} label={t(`alertKind.${alert.kind}`)} style={styles.badge} />
      </ListRow>
      {!isDesktop && actions && (
        <>
          <Divider />
          {actions}
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '40%', outlineOffset: -2 },
});
