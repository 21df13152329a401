import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordStore } from '../../../services/records/hooks.js';
import { SYNC_STATE_APPEARANCE } from '../../sync/appearance.js';
import { Badge, Button, Column, Row, Text, useErrorToast } from '../../ui/index.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';
import { PhotoViewer } from './PhotoViewer.js';

const UPLOAD_BADGES = {
  pending: SYNC_STATE_APPEARANCE.local,
  uploaded: SYNC_STATE_APPEARANCE.synced,
  failed: SYNC_STATE_APPEARANCE.failed,
};

function RetryButton({ photoId }) {
  const { t } = useTranslation('inspections');
  const store = useRecordStore();
  const showErrorToast = useErrorToast();
  const retryUpload = () => store.retryRecord('photo', photoId).catch(showErrorToast);
  return <Button compact variant="secondary" icon="refresh" label={t('photos.retry')} onPress={retryUpload} />;
}

/** Saved photos with their captions and upload states. The viewer starts open on `initialPhotoId`, if given. */
export function PhotoGrid({ photos, initialPhotoId, timeZone }) {
  const { t } = useTranslation('inspections');
  const initialIndex = photos.findIndex(({ id }) => id === initialPhotoId);
  const [openIndex, setOpenIndex] = useState(initialIndex === -1 ? null : initialIndex);
  return (
    <Row wrap gap="md" align="flex-start" justify="space-between">
      {photos.map((photo, index) => {
        const { uploadState = 'uploaded' } = photo;
        return (
          <Column key={photo.id} gap="sm" style={styles.tile}>
            <PhotoThumbnail
              photo={photo}
              number={index + 1}
              onPress={() => setOpenIndex(index)}
              style={styles.thumbnail}
            />
            <Badge label={t(`photos.uploadState.${uploadState}`)} {...UPLOAD_BADGES[uploadState]} />
            {photo.caption ? (
              <Text variant="caption" numberOfLines={3}>
                {photo.caption}
              </Text>
            ) : null}
            {uploadState === 'failed' && <RetryButton photoId={photo.id} />}
          </Column>
        );
      })}
      <PhotoViewer photos={photos} index={openIndex} timeZone={timeZone} onIndexChange={setOpenIndex} />
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { width: '47.5%' }, thumbnail: { aspectRatio: 4 / 3 } });
