import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { IconButtonVariantContext } from './IconButton.js';
import { Wordmark } from './Logo.js';
import { BackButton } from './ScreenHeader.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

const CANE_ROW_COUNT = 15;

// Tapering rows that curve from the bottom edge to a vanishing point beyond the top right corner.
const CANE_ROWS_PATH = Array.from({ length: CANE_ROW_COUNT }, (_item, index) => {
  const left = index * 52 - 300;
  const controlX = 190 + left * 0.42;
  return `M${left} 240Q${controlX} 70 450 10Q${controlX + 8} 70 ${left + 24} 240Z`;
}).join('');

/** The row above a Hero's title: the back button or the wordmark, an optional compact `title`, and `actions`. */
export function HeroToolbar({ title, actions, onBack, style }) {
  const styles = useStyles(createStyles);
  return (
    <IconButtonVariantContext value="hero">
      <Row gap="md" style={[styles.toolbar, style]}>
        {onBack ? <BackButton onPress={onBack} /> : <Wordmark color="onHero" />}
        <Column flex aria-hidden>
          {title ? (
            <Text variant="heading" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : null}
        </Column>
        <Row>{actions}</Row>
      </Row>
    </IconButtonVariantContext>
  );
}

export function HeroBackground() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={StyleSheet.absoluteFill} />
      <Svg width="100%" height="100%" viewBox="0 0 400 240" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
        <Path d={CANE_ROWS_PATH} fill={colors.accent} fillOpacity={0.11} />
      </Svg>
    </View>
  );
}

/** The deep-green header, ending in the rounded top edge of the sheet that overlaps it. */
export function Hero({ title, subtitle, toolbar, contentStyle, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.hero}>
      <HeroBackground />
      {toolbar}
      <Column gap="lg" style={[styles.content, contentStyle]}>
        <Column gap={2}>
          <Text variant="display" color="onHero" headingLevel={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? <Text color="onHeroMuted">{subtitle}</Text> : null}
        </Column>
        {children}
      </Column>

      <View style={styles.sheetEdge} />
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  hero: { marginBottom: -spacing.md, backgroundColor: colors.heroStart },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  toolbar: { minHeight: sizes.touchTarget + spacing.lg },
  sheetEdge: {
    height: radius.sheet + 1,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
});
