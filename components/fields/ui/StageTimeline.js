import { getFieldAgeDays, getFieldStage, GROWTH_STAGES } from '@zafral/domain/fields/cropCycle.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { Card, Column, Icon, Row, Text } from '../../ui/index.js';

const STAGE_ICONS = { establishment: 'seed', tillering: 'sprout', grand_growth: 'grass', maturation: 'barley' };
const NODE_SIZE = 36;

export function StageTimeline({ field, today }) {
  const { t } = useTranslation('fields');
  const styles = useStyles(createStyles);
  const stage = getFieldStage(field, today);
  const currentIndex = GROWTH_STAGES.findIndex((growthStage) => growthStage.stage === stage);
  const nextStage = currentIndex >= 0 && GROWTH_STAGES[currentIndex + 1];
  const note = nextStage
    ? t('stage.next', {
        stage: t(`vocabulary:stage.${nextStage.stage}`),
        count: nextStage.startDay - getFieldAgeDays(field, today),
      })
    : t(`stage.${stage}`);

  return (
    <Card>
      <Column gap={2}>
        <Text variant="heading" headingLevel={2}>
          {t(`vocabulary:stage.${stage}`)}
        </Text>
        <Text variant="caption" color="muted">
          {note}
        </Text>
      </Column>
      <Row aria-hidden gap={0} align="flex-start">
        {GROWTH_STAGES.map(({ stage: growthStage, startDay }, index) => (
          <Column key={growthStage} flex gap={6} align="center">
            {index < GROWTH_STAGES.length - 1 && (
              <View style={[styles.connector, index < currentIndex && styles.reached]} />
            )}
            <View
              style={[styles.node, index <= currentIndex && styles.reached, index === currentIndex && styles.current]}
            >
              <Icon name={STAGE_ICONS[growthStage]} size={20} color={index <= currentIndex ? 'onPrimary' : 'muted'} />
            </View>
            <Text variant="small" align="center" color={index === currentIndex ? 'text' : 'muted'}>
              {t('stage.startDay', { day: startDay })}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radius }) => ({
  connector: {
    position: 'absolute',
    top: NODE_SIZE / 2 - 2,
    left: '50%',
    width: '100%',
    height: 4,
    backgroundColor: colors.track,
  },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.primary },
  current: { outlineColor: colors.tones.success.soft, outlineStyle: 'solid', outlineWidth: 4 },
});
