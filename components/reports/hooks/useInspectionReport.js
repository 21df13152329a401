import { ApiError } from '../../../services/api/ApiError.js';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { usePhotoCache } from '../../../services/photos/hooks.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { useToast } from '../../ui/index.js';
import { buildInspectionReport } from '../documents/inspectionReport.js';
import { useReportContext } from './useReportContext.js';
import { useShareAction } from './useShareAction.js';

/** Returns the Button props that create the PDF of an inspection, with the best available copy of each photo. */
export function useInspectionReport({ inspection, field, photos }) {
  const context = useReportContext('inspections');
  const { files, printing } = useDevice();
  const photoCache = usePhotoCache();
  const { isOnline } = useSyncStatus();
  const showToast = useToast();

  async function findBestUri(photo) {
    try {
      if (isOnline) return await photoCache.loadUri(photo, 'full');
    } catch (error) {
      // A failed download leaves the same choices as being offline.
      if (!(error instanceof ApiError)) throw error;
    }
    return (await photoCache.findUri(photo, 'full')) ?? photoCache.findUri(photo, 'thumbnail');
  }

  async function embedPhoto(photo) {
    const uri = await findBestUri(photo);
    return { ...photo, dataUri: uri && (await printing.readDataUri(uri).finally(() => files.releaseUri(uri))) };
  }

  return useShareAction(async () => {
    const embeddedPhotos = await Promise.all(photos.map(embedPhoto));
    await printing.createPdf(buildInspectionReport({ inspection, field, photos: embeddedPhotos }, context));
    const count = embeddedPhotos.filter(({ dataUri }) => !dataUri).length;
    if (count > 0) showToast(context.t('reports:inspection.photosMissing', { count }), { tone: 'warning' });
  });
}
