import { useTranslation } from 'react-i18next';
import { FormFieldPicker } from '../../fieldPicker/index.js';
import { FormTextField } from '../../forms/index.js';
import { Banner, Column } from '../../ui/index.js';

export function FrontInputs({ farmId, sharedFieldCount }) {
  const { t } = useTranslation('harvest');
  return (
    <Column gap="lg">
      <FormTextField name="name" label={t('front.name')} selectTextOnFocus />
      <FormFieldPicker name="fieldIds" isMultiple farmId={farmId} hint={t('front.fieldsHint')} />
      {sharedFieldCount > 0 && <Banner tone="warning" message={t('front.sharedFields', { count: sharedFieldCount })} />}
    </Column>
  );
}
