import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

export function BackButton({ onPress, style }) {
  const { t } = useTranslation();
  return <IconButton icon="arrow-left" label={t('actions.back')} onPress={onPress} style={style} />;
}

export function ScreenHeader({ title, subtitle, actions, onBack, style }) {
  return (
    <Row gap="xs" style={[styles.header, style]}>
      {onBack && <BackButton onPress={onBack} style={styles.back} />}
      <Column flex gap={0}>
        <Text variant={onBack ? 'title' : 'display'} headingLevel={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions ? (
        <Row gap={0} style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: spacing.sm },
  back: { marginLeft: -spacing.md },
  actions: { marginRight: -spacing.sm },
});
