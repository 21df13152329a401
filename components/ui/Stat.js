import { useWindowDimensions, View } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

const MIN_TILE_WIDTH = 130;

/** A formatted figure with its unit beside it and its label below. */
export function Stat({ label, value, unit, caption, color = 'text', large = false, style }) {
  const secondaryColor = color === 'onHero' ? 'onHeroMuted' : 'muted';
  return (
    <View accessible style={style}>
      <Text variant={large ? 'figureLarge' : 'figure'} color={color}>
        {value}
        {unit ? <Text variant="label" color={secondaryColor} style={{ letterSpacing: 0 }}>{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="caption" color={secondaryColor}>
        {label}
      </Text>
      {caption ? (
        <Text variant="small" color={secondaryColor}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** A wrapping grid of cards; each of `stats` holds the props of a Stat. */
export function StatTiles({ stats }) {
  const styles = useStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="stretch">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} style={[styles.tile, { flexBasis }]} />
      ))}
    </Row>
  );
}

/** A row of `stats` for the content of a Hero. */
export function HeroStats({ stats }) {
  return (
    <Row wrap align="flex-start" gap="xl">
      {stats.map((stat) => (
        <Stat key={stat.label} color="onHero" {...stat} />
      ))}
    </Row>
  );
}

/** The live result of a form: large `stats` on a tinted card. */
export function ResultCard({ title, stats, tone = 'success', children }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Column aria-live="polite" style={[styles.result, { backgroundColor: colors.tones[tone].soft }]}>
      {title ? (
        <Text variant="label" color={tone}>
          {title}
        </Text>
      ) : null}
      <Row wrap gap="lg" align="flex-start">
        {stats.map((stat) => (
          <Stat key={stat.label} large color={tone} {...stat} style={styles.resultStat} />
        ))}
      </Row>
      {children}
    </Column>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  result: { padding: spacing.lg, borderRadius: radius.card },
  resultStat: { flexGrow: 1, flexShrink: 1 },
});
