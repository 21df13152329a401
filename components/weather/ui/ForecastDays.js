import { getApplicationRisk, isRainyDay, isWindyDay } from '@zafral/domain/weather/forecast.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { Column, Icon, IconTile, ListGroup, Row, Text } from '../../ui/index.js';
import { useWeatherFormat } from '../hooks/useWeatherFormat.js';

function Reading({ icon, value, isAdverse }) {
  const color = isAdverse ? 'warning' : 'muted';
  return (
    <Row gap="xs" style={styles.reading}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={isAdverse ? 'label' : 'caption'} color={color}>
        {value}
      </Text>
    </Row>
  );
}

function DayRow({ day, isToday }) {
  const { t } = useTranslation('weather');
  const { formatWeekday, formatDayMonth, formatLongDate } = useFormat();
  const { icon, tone, ...readings } = useWeatherFormat()(day);
  const warning = getApplicationRisk(day) && t('poorForSpraying');
  const description = t('dayDescription', { ...readings, date: formatLongDate(day.date) });
  return (
    <Row accessible role="group" aria-label={[description, warning].join(' ').trim()} gap="md" style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Column flex gap={2}>
        <Row wrap justify="space-between" gap={0}>
          <Row align="baseline">
            <Text variant="bodyStrong" style={styles.weekday}>
              {isToday ? t('common:time.today') : formatWeekday(day.date)}
            </Text>
            <Text variant="caption" color="muted">
              {formatDayMonth(day.date)}
            </Text>
          </Row>
          <Text variant="heading">
            {readings.high}
            <Text variant="bodyStrong" color="muted">{` / ${readings.low}`}</Text>
          </Text>
        </Row>
        <Row wrap gap={0}>
          <Reading icon="water" value={readings.rain} isAdverse={isRainyDay(day)} />
          <Reading icon="weather-windy" value={readings.wind} isAdverse={isWindyDay(day)} />
        </Row>
        {warning && <Reading isAdverse icon="spray" value={warning} />}
      </Column>
    </Row>
  );
}

export function ForecastDays({ days, today }) {
  return (
    <ListGroup>
      {days.map((day) => (
        <DayRow key={day.date} day={day} isToday={day.date === today} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  weekday: { textTransform: 'capitalize' },
  reading: { minWidth: 68, paddingRight: spacing.sm },
});
