import { TASK_TYPES } from '@zafral/domain/records/enums.js';
import { useTranslation } from 'react-i18next';
import { TASK_TYPE_APPEARANCE } from '../appearance.js';

export function useTaskTypeOptions() {
  const { t } = useTranslation('vocabulary');
  return TASK_TYPES.map((value) => ({ value, label: t(`taskType.${value}`), icon: TASK_TYPE_APPEARANCE[value].icon }));
}
