import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { EmptyState, Screen } from '../../ui/index.js';
import { useInspection } from '../hooks/useInspection.js';
import { InspectionForm } from './InspectionForm.js';

export function EditInspectionScreen({ inspectionId }) {
  const { t } = useTranslation('inspections');
  const { inspection, photos, isLoading, error } = useInspection(inspectionId);
  const canEdit = useCanWrite('inspection', 'update', inspection);
  const backHref = `/inspections/${inspectionId}`;

  if (!inspection || error) return <MissingRecordScreen typeName="inspection" isLoading={isLoading} error={error} />;
  if (!canEdit) {
    return (
      <Screen title={t('form.editTitle')} backHref={backHref}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('form.lockedTitle')}
          message={t('form.lockedMessage')}
        />
      </Screen>
    );
  }
  return <InspectionForm key={inspectionId} inspection={inspection} savedPhotos={photos} backHref={backHref} />;
}
