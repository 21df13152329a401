import { MAX_NOTE_LENGTH } from '@zafral/domain/records/schemaParts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { Banner, Button, Column, IconButton, Row, TextField } from '../../ui/index.js';
import { PhotoTags } from './PhotoTags.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';
import { PhotoViewer } from './PhotoViewer.js';

function PhotoRow({ photo, number, timeZone, onOpen, onCaptionChange, onRemove }) {
  const { t } = useTranslation('inspections');
  // A photo whose file is still on this device is the member's own.
  const canEdit = useCanWrite('photo', 'update', photo) || Boolean(photo.fileKey);
  return (
    <Column gap={0}>
      <Row gap="md" align="flex-end">
        <PhotoThumbnail photo={photo} number={number} onPress={onOpen} style={styles.thumbnail} />
        <TextField
          label={t('photos.caption', { number })}
          value={photo.caption}
          maxLength={MAX_NOTE_LENGTH}
          disabled={!canEdit}
          onChange={onCaptionChange}
          style={styles.flexible}
        />
      </Row>
      <Row>
        <PhotoTags photo={photo} timeZone={timeZone} style={styles.flexible} />
        {canEdit && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('photos.remove', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Column>
  );
}

/** The photos of a form. `capture` is the result of usePhotoCapture. */
export function PhotoEditor({ photos, capture, timeZone, onCaptionChange, onRemove }) {
  const { t } = useTranslation('inspections');
  const { openSettings } = useDevice();
  const getErrorMessage = useErrorMessage();
  const [openIndex, setOpenIndex] = useState(null);
  const { capturePhotos, isCameraDenied, importCount, error } = capture;

  return (
    <Column>
      {photos.map((photo, index) => (
        <PhotoRow
          key={photo.id}
          photo={photo}
          number={index + 1}
          timeZone={timeZone}
          onOpen={() => setOpenIndex(index)}
          onCaptionChange={(caption) => onCaptionChange(photo.id, caption)}
          onRemove={() => onRemove(photo.id)}
        />
      ))}
      {importCount > 0 && <Banner icon="progress-clock" message={t('photos.preparing', { count: importCount })} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {isCameraDenied && (
        <Banner
          tone="neutral"
          icon="camera-off-outline"
          message={t('photos.cameraDenied')}
          action={openSettings && { label: t('openSettings'), onPress: openSettings }}
        />
      )}
      <Row wrap>
        {!isCameraDenied && (
          <Button
            variant="secondary"
            icon="camera"
            label={t('photos.camera')}
            onPress={() => capturePhotos('camera')}
            style={styles.source}
          />
        )}
        <Button
          variant="secondary"
          icon="image-multiple"
          label={t('photos.gallery')}
          onPress={() => capturePhotos('gallery')}
          style={styles.source}
        />
      </Row>
      <PhotoViewer photos={photos} index={openIndex} timeZone={timeZone} onIndexChange={setOpenIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 78, height: 78 },
  flexible: { flex: 1, minWidth: 0 },
  source: { flexGrow: 1 },
});
