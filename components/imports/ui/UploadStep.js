import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { Button, Card, EmptyState, ProgressBar } from '../../ui/index.js';
import { StepScreen } from './StepScreen.js';

export function UploadStep({ flow }) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const { progress, isDryRun } = flow.upload;
  const percent = Math.floor(progress * 100);
  const isSent = percent === 100;
  const message = isSent
    ? t(isDryRun ? 'upload.checking' : 'upload.saving')
    : t('upload.sending', { percent: formatPercent(percent) });
  return (
    <StepScreen
      flow={flow}
      step={flow.preview ? 'review' : 'file'}
      footer={<Button variant="secondary" label={t('common:actions.cancel')} onPress={flow.cancelUpload} />}
    >
      <Card feature>
        <EmptyState icon="file-upload-outline" title={flow.file.name} message={message}>
          {isSent ? (
            <ActivityIndicator accessibilityLabel={message} color={colors.primary} />
          ) : (
            <ProgressBar percent={percent} label={t('upload.label')} style={{ alignSelf: 'stretch' }} />
          )}
        </EmptyState>
      </Card>
    </StepScreen>
  );
}
