import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { bindInput } from '../../forms/index.js';
import { Banner, SelectSheet } from '../../ui/index.js';
import { InputFrame, PickerButton } from '../../ui/InputFrame.js';
import { useLogTask } from '../hooks/useLogTask.js';
import { useTaskOptions } from '../hooks/useTaskOptions.js';

function TaskSheet({ machineId, today, ...sheetProps }) {
  const getErrorMessage = useErrorMessage();
  const { options, error } = useTaskOptions({ machineId, today });
  const footer = error && <Banner tone="danger" message={getErrorMessage(error)} />;
  return <SelectSheet visible options={options} footer={footer} {...sheetProps} />;
}

/** Unlike Select, it builds its options only while open, since an organisation can have thousands of open tasks. */
function TaskSelect({ value, onChange, error, machineId, today }) {
  const { t } = useTranslation('resources');
  const [isOpen, setIsOpen] = useState(false);
  const selectedTask = useLogTask(value);
  const label = t('vocabulary:recordType.task');
  return (
    <InputFrame optional label={label} error={error}>
      <PickerButton
        label={label}
        text={selectedTask.label || (value && !selectedTask.isLoading ? t('common:notFound.title') : '')}
        placeholder={t('common:select.placeholder')}
        icon="chevron-down"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <TaskSheet
          machineId={machineId}
          today={today}
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </InputFrame>
  );
}

export const FormTaskSelect = bindInput(TaskSelect);
