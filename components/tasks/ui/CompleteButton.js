import { isAreaComplete } from '@zafral/domain/tasks/taskStatus.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/index.js';

/** Submits `form` with the intent 'complete'. `doneHa` and `plannedHa` are the areas as the form would save them. */
export function CompleteButton({ form, doneHa, plannedHa }) {
  const { t } = useTranslation('tasks');
  return (
    <Button
      variant="secondary"
      icon="check"
      label={t(isAreaComplete({ doneHa, plannedHa }) ? 'close.saveAsDone' : 'close.action')}
      disabled={form.isSubmitting || !form.isReady}
      onPress={() => form.submit('complete')}
    />
  );
}
