import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../services/records/hooks.js';
import { Banner, Sheet } from '../ui/index.js';
import { Form, SubmitButton } from './Form.js';

/** A short form in a sheet. With `needsNetwork`, it says so while the device is offline. */
export function FormSheet({
  form,
  title,
  submitLabel,
  needsNetwork = false,
  isDestructive = false,
  onClose,
  children,
}) {
  const { t } = useTranslation('settings');
  const { isOnline } = useSyncStatus();
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} variant={isDestructive ? 'danger' : 'primary'} />}
    >
      {needsNetwork && !isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t('needsNetwork')} />}
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
