import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField } from '../../forms/index.js';
import { useProfileForm } from '../hooks/useProfileForm.js';

export function ProfileSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const form = useProfileForm({ onSaved: onClose });
  return (
    <FormSheet form={form} title={t('profile.title')} needsNetwork onClose={onClose}>
      <FormTextField
        name="name"
        label={t('auth:name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
