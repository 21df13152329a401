import { View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { Button } from './Button.js';
import { HeroBackground } from './Hero.js';
import { IconButtonVariantContext } from './IconButton.js';
import { BackButton } from './ScreenHeader.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** The title bar of a desktop screen. With `hero`, it is a deep-green band that lays the hero's content in a row. */
export function DesktopHeader({ title, subtitle, actions, primaryAction, hero, onBack, columnStyle }) {
  const styles = useStyles(createStyles);
  return (
    <View style={hero && styles.hero}>
      {hero ? <HeroBackground /> : null}
      <Column gap="lg" style={[columnStyle, styles.content, hero && styles.heroContent]}>
        <IconButtonVariantContext value={hero ? 'hero' : 'plain'}>
          <Row gap="md" style={styles.titleRow}>
            {onBack && <BackButton onPress={onBack} style={!hero && styles.plainBack} />}
            <Column flex gap={0}>
              <Text variant="pageTitle" color={hero ? 'onHero' : 'text'} headingLevel={1} numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color={hero ? 'onHeroMuted' : 'muted'} numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <Row gap={hero ? 'sm' : 'xs'}>
              {actions}
              {primaryAction ? (
                <Button
                  compact
                  icon="plus"
                  variant={hero ? 'hero' : 'primary'}
                  {...primaryAction}
                  style={styles.primaryAction}
                />
              ) : null}
            </Row>
          </Row>
        </IconButtonVariantContext>
        {hero && hero !== true ? <View style={styles.summary}>{hero}</View> : null}
      </Column>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  hero: { backgroundColor: colors.heroStart },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  heroContent: { paddingBottom: spacing.lg },
  titleRow: { minHeight: sizes.control },
  plainBack: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  primaryAction: { paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.md, columnGap: spacing.xxl },
});
