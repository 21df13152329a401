import { useTranslation } from 'react-i18next';
import { useStyles } from '../../../services/theme/index.js';
import { FormTextField } from '../../forms/index.js';

export function EmailInput(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordInput({ isNew = false, ...props }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="password"
      label={t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      icon="lock-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}

export function OrganizationNameInput(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="organizationName"
      label={t('organizationName')}
      hint={t('organizationNameHint')}
      icon="domain"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function CodeInput(props) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  return (
    <FormTextField
      name="code"
      label={t('code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      inputStyle={styles.code}
      {...props}
    />
  );
}

const createStyles = ({ typography }) => ({ code: { ...typography.figure, letterSpacing: 8, textAlign: 'center' } });
