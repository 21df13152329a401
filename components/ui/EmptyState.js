import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../services/i18n/index.js';
import { spacing } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { IconTile } from './Icon.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

/** `action` holds the props of a Button. */
export function EmptyState({ icon = 'sprout', tone, title, message, action, children, style }) {
  return (
    <Column align="center" gap="lg" style={[styles.container, style]}>
      <IconTile name={icon} tone={tone} size={72} />
      <Column gap="xs">
        <Text variant="heading" align="center" headingLevel={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action ? <Button {...action} /> : null}
      {children}
    </Column>
  );
}

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('failure.title')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), variant: 'secondary', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
