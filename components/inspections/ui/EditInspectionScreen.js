import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { LockedScreen } from '../../records/ui/LockedScreen.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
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
      <LockedScreen
        title={t('form.editTitle')}
        backHref={backHref}
        heading={t('form.lockedTitle')}
        message={t('form.lockedMessage')}
      />
    );
  }
  return <InspectionForm key={inspectionId} inspection={inspection} savedPhotos={photos} backHref={backHref} />;
}
