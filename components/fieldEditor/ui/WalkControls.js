import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useFormat } from '../../../services/i18n/index.js';
import { Banner, Button } from '../../ui/index.js';

/** Keeps the screen on while it is mounted: the app has no background location, so a locked screen ends the fixes. */
function RecordingStatus({ walk: { fix, isSignalWeak } }) {
  const { t } = useTranslation('map');
  const { formatQuantity } = useFormat();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!fix) return <Banner tone="neutral" icon="crosshairs-question" message={t('location.searching')} />;
  const accuracy = formatQuantity(fix.accuracyM, 'm', { maxDecimals: 0 });
  if (isSignalWeak) return <Banner tone="warning" message={t('boundary.walk.weak', { accuracy })} />;
  return <Banner tone="success" icon="record-circle" message={t('boundary.walk.recording', { accuracy })} />;
}

export function WalkStatus({ walk }) {
  const { t } = useTranslation('map');
  const { openSettings } = useDevice();
  if (walk.isRecording) return <RecordingStatus walk={walk} />;
  if (!walk.isDenied) return <Banner tone="neutral" message={t('boundary.walk.instructions')} />;
  const action = openSettings && { label: t('boundary.walk.openSettings'), onPress: () => openSettings() };
  return <Banner tone="warning" message={t('boundary.walk.denied')} action={action} />;
}

export function WalkButton({ walk, hasVertices }) {
  const { t } = useTranslation('map');
  if (walk.isRecording)
    return <Button compact variant="danger" icon="stop" label={t('boundary.walk.stop')} onPress={walk.stop} />;
  const label = t(hasVertices ? 'boundary.walk.resume' : 'boundary.walk.start');
  return <Button compact variant="secondary" icon="play" label={label} disabled={walk.isDenied} onPress={walk.start} />;
}
