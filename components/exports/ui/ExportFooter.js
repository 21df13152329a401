import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormat } from '../../../services/i18n/index.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { Banner, Button, Text } from '../../ui/index.js';
import { useExportDownload } from '../hooks/useExportDownload.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportFooter({ farm, today, request }) {
  const { t } = useTranslation('reports');
  const { formatQuantity } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { isOnline, pendingCount } = useSyncStatus();
  const { isDownloading, byteCount, error, startDownload, cancelDownload } = useExportDownload(farm, today);
  const size = formatQuantity(byteCount / BYTES_PER_MEGABYTE, 'MB', { decimals: 1 });

  function renderStatus() {
    if (isDownloading)
      return <Button compact variant="ghost" label={t('common:actions.cancel')} onPress={cancelDownload} />;
    if (!isOnline) return <Banner tone="warning" icon="cloud-off-outline" message={t('export.offline')} />;
    if (error) return <Banner tone="danger" title={t('export.failed')} message={getErrorMessage(error)} />;
    return (
      <Text variant="caption" color="muted" align="center">
        {t('export.needsNetwork')}
      </Text>
    );
  }

  return (
    <>
      {renderStatus()}
      <Button
        icon="tray-arrow-down"
        label={isDownloading ? t('export.downloading', { size }) : t('export.submit')}
        loading={isDownloading}
        disabled={!isOnline}
        onPress={() => startDownload(request, { shouldSync: pendingCount > 0 })}
      />
    </>
  );
}
