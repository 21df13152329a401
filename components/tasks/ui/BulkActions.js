import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../styles/tokens.js';
import { FormDateInput, FormSegmentedControl, FormSelect, FormSheet, FormStepper } from '../../forms/index.js';
import { useMemberOptions } from '../../members/hooks/useMemberOptions.js';
import { useCatalogOptions } from '../../resources/hooks/useCatalogOptions.js';
import { Button, Icon, Row, SelectionBar, Text, Touchable, useIsDesktop } from '../../ui/index.js';
import { MAX_POSTPONED_DAYS, UNCHANGED, useAssignForm, useRescheduleForm } from '../hooks/useBulkForms.js';
import { useCancelTasks } from '../hooks/useCancelTasks.js';

function RescheduleSheet({ tasks, today, onSaved, onClose }) {
  const { t } = useTranslation('tasks');
  const form = useRescheduleForm({ tasks, today, onSaved });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const modeOptions = ['date', 'offset'].map((value) => ({ value, label: t(`reschedule.modes.${value}`) }));
  return (
    <FormSheet form={form} title={t('reschedule.title', { count: tasks.length })} onClose={onClose}>
      <FormSegmentedControl name="mode" aria-label={t('reschedule.action')} options={modeOptions} />
      {mode === 'date' ? (
        <FormDateInput name="dueDate" label={t('form.dueDate')} />
      ) : (
        <FormStepper
          name="dayCount"
          label={t('reschedule.dayCount')}
          hint={t('reschedule.dayCountHint')}
          min={1}
          max={MAX_POSTPONED_DAYS}
        />
      )}
    </FormSheet>
  );
}

function AssignSheet({ tasks, onSaved, onClose }) {
  const { t } = useTranslation('tasks');
  const form = useAssignForm({ tasks, onSaved });
  const fixedOptions = [
    { value: UNCHANGED, label: t('assign.unchanged') },
    { value: null, label: t('assign.unassigned') },
  ];
  const crewOptions = useCatalogOptions('crew');
  const memberOptions = useMemberOptions();
  return (
    <FormSheet form={form} title={t('assign.title', { count: tasks.length })} onClose={onClose}>
      <FormSelect name="crewId" label={t('form.crewId')} options={[...fixedOptions, ...crewOptions]} />
      <FormSelect name="assigneeId" label={t('form.assigneeId')} options={[...fixedOptions, ...memberOptions]} />
    </FormSheet>
  );
}

/** The footer of the task list while `selection` (see useSelection) is active. */
export function BulkActions({ selection, today }) {
  const { selectedItems: tasks, stopSelecting } = selection;
  const { t } = useTranslation('tasks');
  const cancelTasks = useCancelTasks();
  const [sheetName, setSheetName] = useState(null);
  const hasSelection = tasks.length > 0;
  const isDesktop = useIsDesktop();
  const sheetProps = { tasks, onSaved: stopSelecting, onClose: () => setSheetName(null) };

  async function cancelSelection() {
    if (await cancelTasks(tasks)) stopSelecting();
  }

  const actions = [
    { labelKey: 'reschedule.action', icon: 'calendar-arrow-right', onPress: () => setSheetName('reschedule') },
    { labelKey: 'assign.action', icon: 'account-group', onPress: () => setSheetName('assign') },
    { labelKey: 'cancel.bulkAction', icon: 'cancel', color: 'danger', onPress: cancelSelection },
  ];

  return (
    <>
      <SelectionBar selection={selection} countLabel={t('list.selectedCount', { count: tasks.length })} />
      {isDesktop ? (
        actions.map(({ labelKey, color, ...buttonProps }) => (
          <Button
            key={labelKey}
            compact
            variant={color === 'danger' ? 'dangerGhost' : 'secondary'}
            label={t(labelKey)}
            disabled={!hasSelection}
            {...buttonProps}
          />
        ))
      ) : (
        <Row gap={0} align="stretch">
          {actions.map(({ labelKey, icon, color = 'success', onPress }) => (
            <Touchable
              key={labelKey}
              aria-label={t(labelKey)}
              disabled={!hasSelection}
              onPress={onPress}
              style={styles.action}
            >
              <Icon name={icon} size={24} color={color} />
              <Text variant="small" color={color} align="center" maxFontSizeMultiplier={1.3}>
                {t(labelKey)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {hasSelection && sheetName === 'reschedule' && <RescheduleSheet {...sheetProps} today={today} />}
      {hasSelection && sheetName === 'assign' && <AssignSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
});
