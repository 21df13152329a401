import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord } from '../../../services/records/hooks.js';
import { FormScreen, FormTextField } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { Banner } from '../../ui/index.js';
import { useTemplateForm } from '../hooks/useTemplateForm.js';
import { FormActivitiesInput } from './ActivitiesInput.js';

function TemplateForm({ title, template, original, isExample }) {
  const { t } = useTranslation('calendar');
  const form = useTemplateForm({ template, original, isExample });
  return (
    <FormScreen form={form} title={title} backHref={template ? `/templates/${template.id}` : '/templates'}>
      {isExample && <Banner title={t('example.noticeTitle')} message={t('example.notice')} />}
      <FormTextField name="name" label={t('templates.name')} />
      <FormActivitiesInput name="items" />
    </FormScreen>
  );
}

/** Edits the template `templateId`, or creates one from `source`: 'example', or the id of a template to copy. */
export function TemplateEditorScreen({ templateId, source }) {
  const { t } = useTranslation('calendar');
  const template = useRecord('planTemplate', templateId);
  const original = useRecord('planTemplate', source);
  const isOwner = useCanWrite('planTemplate', 'create');
  const isExample = source === 'example';
  const title = t(templateId ? 'templates.edit' : 'templates.add');
  if (!isOwner) return <OwnerOnlyScreen title={title} />;
  if ((templateId && !template) || (source && !isExample && !original))
    return <MissingRecordScreen typeName="planTemplate" />;
  return (
    <TemplateForm
      key={templateId ?? source}
      title={title}
      template={template}
      original={original}
      isExample={isExample}
    />
  );
}
