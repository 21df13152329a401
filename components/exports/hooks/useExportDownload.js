import { buildExportFileName, MEDIA_TYPES } from '@zafral/domain/exports/catalog.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadExport } from '../../../services/api/exportApi.js';
import { useHttpClient } from '../../../services/auth/hooks.js';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useSyncEngine } from '../../../services/records/hooks.js';
import { useToast } from '../../ui/index.js';

/** Downloads an export of `farm` and hands it to the device. Leaving the screen cancels the download. */
export function useExportDownload(farm, today) {
  const { t } = useTranslation('reports');
  const httpClient = useHttpClient();
  const syncEngine = useSyncEngine();
  const { sharing } = useDevice();
  const showToast = useToast();
  const controllerRef = useRef(null);
  const [isDownloading, setIsDownloading] = useState(false);
  const [byteCount, setByteCount] = useState(0);
  const [error, setError] = useState(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startDownload(request, { shouldSync }) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(null);
    setByteCount(0);
    setIsDownloading(true);
    try {
      if (shouldSync) await syncEngine.syncNow();
      const bytes = await downloadExport(httpClient, farm.id, request, { signal, onProgress: setByteCount });
      const fileName = buildExportFileName(farm, request, today);
      await sharing.saveFile({ fileName, mediaType: MEDIA_TYPES[request.format], bytes });
      showToast(t('export.done'));
    } catch (failure) {
      if (signal.aborted) return;
      setError(failure);
    }
    setIsDownloading(false);
  }

  function cancelDownload() {
    controllerRef.current.abort();
    setIsDownloading(false);
  }

  return { isDownloading, byteCount, error, startDownload, cancelDownload };
}
