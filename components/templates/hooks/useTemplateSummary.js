import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';

export function useTemplateSummary(template) {
  const { t } = useTranslation('calendar');
  const fieldCount = useRecords('fieldPlan', { templateId: template.id }).length;
  const summary = [
    t('templates.activityCount', { count: template.items.length }),
    fieldCount > 0 ? t('templates.fieldCount', { count: fieldCount }) : t('templates.unused'),
  ].join(' · ');
  return { fieldCount, summary };
}
