import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../../services/preferences/selectLanguage.js';
import { OrganizationNameInput } from '../../auth/ui/inputs.js';
import { FormSegmentedControl, FormSheet } from '../../forms/index.js';
import { useOrganizationForm } from '../hooks/useOrganizationForm.js';

export function OrganizationSheet({ onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'organization' });
  const form = useOrganizationForm({ onSaved: onClose });
  return (
    <FormSheet form={form} title={t('title')} onClose={onClose}>
      <OrganizationNameInput name="name" onSubmitEditing={form.submit} />
      <FormSegmentedControl name="language" label={t('language')} hint={t('languageHint')} options={LANGUAGE_OPTIONS} />
    </FormSheet>
  );
}
