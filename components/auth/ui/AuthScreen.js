import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { LANGUAGE_OPTIONS } from '../../../services/preferences/selectLanguage.js';
import { useIsDesktop, useStyles, useTheme } from '../../../services/theme/index.js';
import { Form } from '../../forms/index.js';
import { Chip, Column, Screen, Text, Wordmark } from '../../ui/index.js';
import { FieldMosaic } from './FieldMosaic.js';

const TALLEST_FORM_HEIGHT = 640;

function LanguageSwitch() {
  const { language, setLanguage } = usePreferences();
  const { value, label } = LANGUAGE_OPTIONS.find((option) => option.value !== language);
  return <Chip icon="translate" label={label} onPress={() => setLanguage(value)} />;
}

function BrandPanel() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <LinearGradient role="banner" colors={[colors.heroStart, colors.heroEnd]} style={styles.brandPanel}>
      <Wordmark color="onHero" />
      <FieldMosaic style={styles.mosaic} />
      <Column gap="sm">
        <Text variant="display" color="onHero">
          {t('brand.headline')}
        </Text>
        <Text color="onHeroMuted">{t('brand.message')}</Text>
      </Column>
    </LinearGradient>
  );
}

/** The frame of a signed-out form: under the hero on a phone, and beside the brand panel on a desktop. */
export function AuthScreen({ form, title, subtitle, backHref, children }) {
  const styles = useStyles(createStyles);
  const isDesktop = useIsDesktop();
  const paddingTop = Math.max(0, (useWindowDimensions().height - TALLEST_FORM_HEIGHT) / 2);
  return (
    <View style={styles.frame}>
      {isDesktop && <BrandPanel />}
      <View style={[styles.formPanel, isDesktop && { paddingTop }]}>
        <Screen
          hero={!isDesktop}
          width="narrow"
          title={title}
          subtitle={isDesktop ? undefined : subtitle}
          backHref={backHref}
          hasBack={Boolean(backHref)}
          actions={<LanguageSwitch />}
        >
          {isDesktop && <Text color="muted">{subtitle}</Text>}
          <Form form={form}>{children}</Form>
        </Screen>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  formPanel: { flex: 1 },
  brandPanel: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    margin: spacing.lg,
    padding: spacing.xxl + spacing.lg,
    borderRadius: radius.sheet,
  },
  mosaic: { flex: 1, maxHeight: 420 },
});
