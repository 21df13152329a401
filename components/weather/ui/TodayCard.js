import { getApplicationRisk } from '@zafral/domain/weather/forecast.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { radius, spacing } from '../../../styles/tokens.js';
import { Badge, Column, Icon, Row, Stat, Text } from '../../ui/index.js';
import { useWeatherFormat } from '../hooks/useWeatherFormat.js';

export function TodayCard({ day }) {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatLongDate } = useFormat();
  const { icon, outlook, high, low, rain, wind } = useWeatherFormat()(day);
  const statStyle = [styles.stat, { backgroundColor: colors.heroInset }];
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.card}>
      <Row>
        <Column flex gap="xs">
          <Text variant="label" color="onHeroMuted">
            {t('todayWithDate', { date: formatLongDate(day.date) })}
          </Text>
          <Text variant="figureLarge" color="onHero">
            {high}
            <Text variant="figure" color="onHeroMuted">{` / ${low}`}</Text>
          </Text>
          <Text variant="bodyStrong" color="onHero">
            {outlook}
          </Text>
        </Column>
        <Icon name={icon} size={64} color="onHero" />
      </Row>
      <Row wrap align="stretch">
        <Stat color="onHero" label={t('rainProbability')} value={rain} style={statStyle} />
        <Stat color="onHero" label={t('maxWind')} value={wind} style={statStyle} />
      </Row>
      {getApplicationRisk(day) && <Badge tone="warning" icon="spray" label={t('poorForSpraying')} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.feature },
  stat: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', padding: spacing.md, borderRadius: radius.card },
});
