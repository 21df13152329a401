import { formatCoordinates } from '@zafral/domain/input/parseCoordinatesInput.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useSyncState } from '../../../services/records/hooks.js';
import { useFormatDistance } from '../../fieldPicker/index.js';
import { useDeleteRecord } from '../../forms/index.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { PhotoGrid } from '../../photos/ui/PhotoGrid.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { InspectionReportButton } from '../../reports/ui/InspectionReportButton.js';
import { SYNC_STATE_APPEARANCE } from '../../sync/appearance.js';
import {
  Badge,
  Banner,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
  goBack,
  useIsDesktop,
} from '../../ui/index.js';
import { useInspection } from '../hooks/useInspection.js';
import { InspectionFindings } from './InspectionFindings.js';
import { SectionCard } from './SectionCard.js';

function InspectionActions({ inspection }) {
  const { t } = useTranslation('inspections');
  const canEdit = useCanWrite('inspection', 'update', inspection);
  const canDelete = useCanWrite('inspection', 'delete', inspection);
  const confirmDeletion = useDeleteRecord();

  async function deleteInspection() {
    const isDeleted = await confirmDeletion('inspection', inspection.id, {
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      successMessage: t('detail.deleted'),
    });
    if (isDeleted) goBack(`/fields/${inspection.fieldId}`);
  }

  return (
    <>
      {canEdit && (
        <IconButton
          icon="pencil"
          label={t('form.editTitle')}
          onPress={() => router.push(`/inspections/${inspection.id}/edit`)}
        />
      )}
      {canDelete && <IconButton icon="trash-can-outline" label={t('detail.delete')} onPress={deleteInspection} />}
    </>
  );
}

function InspectionOrigin({ inspection, field }) {
  const { t } = useTranslation('inspections');
  const formatDistance = useFormatDistance();
  const plot = useRecord('plot', field.plotId);
  const { lat, lng, accuracyM } = inspection;
  return (
    <ListGroup>
      <ListRow
        icon="vector-polygon"
        title={field.name}
        subtitle={plot?.name}
        onPress={() => router.dismissTo(`/fields/${field.id}`)}
      />
      {lat !== null && (
        <ListRow
          icon="crosshairs-gps"
          tone="info"
          title={formatCoordinates([lng, lat])}
          subtitle={accuracyM !== null && t('gps.accuracy', { distance: formatDistance(accuracyM) })}
        />
      )}
    </ListGroup>
  );
}

export function InspectionScreen({ inspectionId, photoId }) {
  const { t } = useTranslation('inspections');
  const isDesktop = useIsDesktop();
  const { formatDateTime } = useFormat();
  const { inspection, field, photos, isLoading, error } = useInspection(inspectionId);
  const author = useRecord('member', inspection?.authorId);
  const syncState = useSyncState('inspection', inspectionId);
  if (!inspection || error) return <MissingRecordScreen typeName="inspection" isLoading={isLoading} error={error} />;

  const badges = (
    <Row wrap>
      <Badge icon="account" label={author ? getMemberLabel(author) : t('detail.formerMember')} />
      <Badge label={t(`detail.syncState.${syncState}`)} {...SYNC_STATE_APPEARANCE[syncState]} />
      {inspection.lat === null && <Badge icon="crosshairs-off" label={t('gps.none')} />}
    </Row>
  );
  const origin = <InspectionOrigin inspection={inspection} field={field} />;

  return (
    <Screen
      hero={badges}
      aside={origin}
      title={t('detail.title')}
      subtitle={`${field.name} · ${formatDateTime(inspection.at, field.timeZone)}`}
      actions={<InspectionActions inspection={inspection} />}
      backHref={`/fields/${field.id}`}
      footer={<InspectionReportButton inspection={inspection} field={field} photos={photos} />}
    >
      {syncState === 'failed' && (
        <Banner
          tone="danger"
          message={t('detail.rejected')}
          action={{ label: t('detail.review'), onPress: () => router.push('/sync') }}
        />
      )}
      <InspectionFindings inspection={inspection} />
      {photos.length > 0 && (
        <SectionCard section="photos">
          <PhotoGrid photos={photos} initialPhotoId={photoId} timeZone={field.timeZone} />
        </SectionCard>
      )}
      {inspection.notes ? (
        <SectionCard section="notes">
          <Text selectable>{inspection.notes}</Text>
        </SectionCard>
      ) : null}
      {!isDesktop && origin}
    </Screen>
  );
}
