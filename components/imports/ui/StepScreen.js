import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { useSyncStatus } from '../../../services/records/hooks.js';
import { useStyles } from '../../../services/theme/index.js';
import { Banner, Column, Row, Screen, Text } from '../../ui/index.js';

const STEPS = ['file', 'review', 'done'];

export const getReturnHref = ({ farm, kind }) => `/farms/${farm.id}/${kind === 'fields' ? 'plots' : 'harvest'}`;

function StepIndicator({ step }) {
  const { t } = useTranslation('imports');
  const styles = useStyles(createStyles);
  const currentIndex = STEPS.indexOf(step);
  const label = t('steps.position', { position: currentIndex + 1, total: STEPS.length, name: t(`steps.${step}`) });
  return (
    <Row accessible role="img" aria-label={label} align="flex-start">
      {STEPS.map((name, index) => (
        <Column key={name} flex gap="xs">
          <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
          <Text variant="small" color={index === currentIndex ? 'text' : 'muted'}>
            {t(`steps.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The Screen of one `step` of `flow`, with its network and error notices. */
export function StepScreen({ flow, step, children, ...screenProps }) {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  const { isOnline } = useSyncStatus();
  const { kind, farm, file, error, retry } = flow;
  return (
    <Screen title={t(`${kind}.title`)} subtitle={farm.name} backHref={getReturnHref(flow)} {...screenProps}>
      <StepIndicator step={step} />
      {!isOnline && !error && step !== 'done' && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />
      )}
      {error && (
        <Banner
          tone="danger"
          title={step === 'done' ? t('center.failed') : file?.name}
          message={getErrorMessage(error)}
          action={retry && { label: t('common:actions.retry'), onPress: retry }}
        />
      )}
      {children}
    </Screen>
  );
}

const createStyles = ({ colors, radius }) => ({
  segment: { height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.primary },
});
