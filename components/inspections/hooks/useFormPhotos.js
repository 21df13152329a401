import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftPhotos } from '../../../services/photos/hooks.js';
import { usePhotoCapture } from '../../photos/hooks/usePhotoCapture.js';
import { useConfirm } from '../../ui/index.js';
import { applyCaption } from '../formValues.js';

/** Returns the props of a PhotoEditor over the `newPhotos`, `removedPhotoIds` and `captions` of `form`. */
export function useFormPhotos({ form, draftKey, savedPhotos, timeZone, getFix }) {
  const { t } = useTranslation('inspections');
  const confirm = useConfirm();
  const draftPhotos = useDraftPhotos();
  const { control, getValues, setValue, flushDraft } = form;
  const [newPhotos, removedPhotoIds, captions] = useWatch({
    control,
    name: ['newPhotos', 'removedPhotoIds', 'captions'],
  });

  const capture = usePhotoCapture({
    draftKey,
    timeZone,
    getFix,
    onBeforeLaunch: flushDraft,
    onPhoto(photo) {
      setValue('newPhotos', [...getValues('newPhotos'), photo]);
      return flushDraft();
    },
  });

  // A photo leaves `newPhotos` when it is removed and when the draft is discarded. Its file goes with it.
  const previousPhotosRef = useRef(newPhotos);
  const [removalError, setRemovalError] = useState(null);
  useEffect(() => {
    const droppedPhotos = previousPhotosRef.current.filter(({ id }) => !newPhotos.some((photo) => photo.id === id));
    previousPhotosRef.current = newPhotos;
    Promise.all(droppedPhotos.map(draftPhotos.removeUnlessQueued)).catch(setRemovalError);
  }, [newPhotos, draftPhotos]);

  async function removePhoto(photoId) {
    if (
      !(await confirm({
        title: t('photos.removeTitle'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }))
    )
      return;
    if (savedPhotos.some(({ id }) => id === photoId)) setValue('removedPhotoIds', [...removedPhotoIds, photoId]);
    else
      setValue(
        'newPhotos',
        getValues('newPhotos').filter(({ id }) => id !== photoId),
      );
  }

  const keptPhotos = savedPhotos.filter(({ id }) => !removedPhotoIds.includes(id));
  return {
    photos: [...keptPhotos, ...newPhotos.filter(({ id }) => !savedPhotos.some((photo) => photo.id === id))].map(
      (photo) => applyCaption(photo, captions),
    ),
    capture: { ...capture, error: capture.error ?? removalError },
    timeZone,
    onCaptionChange: (photoId, caption) => setValue('captions', { ...captions, [photoId]: caption }),
    onRemove: removePhoto,
  };
}
