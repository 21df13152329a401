import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/index.js';
import { useInspectionReport } from '../hooks/useInspectionReport.js';

export function InspectionReportButton({ inspection, field, photos }) {
  const { t } = useTranslation('reports');
  const action = useInspectionReport({ inspection, field, photos });
  return <Button icon="file-document-outline" label={t('createPdf')} {...action} />;
}
