import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useDeleteRecord } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { ActionMenu, Banner, Button, EmptyState, IconButton, Screen } from '../../ui/index.js';
import { TEMPLATE_APPEARANCE } from '../appearance.js';
import { useTemplateSummary } from '../hooks/useTemplateSummary.js';
import { ActivitySections } from './ActivitySections.js';
import { ApplySheet } from './ApplySheet.js';

function TemplateDetail({ template }) {
  const { t } = useTranslation('calendar');
  const { id, name, items } = template;
  const { fieldCount, summary } = useTemplateSummary(template);
  const hasFields = useRecords('field').length > 0;
  const confirmDeletion = useDeleteRecord();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const editAction = {
    icon: 'pencil-outline',
    label: t('templates.edit'),
    onPress: () => router.push(`/templates/${id}/edit`),
  };

  async function deleteTemplate() {
    const isDeleted = await confirmDeletion('planTemplate', id, {
      title: t('templates.deleteTitle', { name }),
      message:
        fieldCount > 0 ? t('templates.deleteMessage', { count: fieldCount }) : t('templates.deleteUnusedMessage'),
      successMessage: t('templates.deleted'),
    });
    if (isDeleted) router.dismissTo('/templates');
  }

  const menuActions = [
    {
      label: t('templates.duplicate'),
      icon: 'content-copy',
      onPress: () => router.push(`/templates/new?source=${id}`),
    },
    { label: t('templates.delete'), icon: 'trash-can-outline', tone: 'danger', onPress: deleteTemplate },
  ];

  return (
    <Screen
      hero
      title={name}
      subtitle={summary}
      backHref="/templates"
      actions={
        <>
          <IconButton {...editAction} />
          <ActionMenu title={name} actions={menuActions} />
        </>
      }
      footer={
        hasFields && <Button icon="calendar-check" label={t('apply.title')} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <SyncBar />
      {!hasFields && <Banner message={t('apply.noFields')} />}
      <ActivitySections items={items} />
      {items.length === 0 && (
        <EmptyState
          {...TEMPLATE_APPEARANCE}
          title={t('templates.noActivitiesTitle')}
          message={t('templates.noActivitiesMessage')}
          action={{ ...editAction, variant: 'secondary' }}
        />
      )}
      {isSheetOpen && <ApplySheet template={template} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

export function TemplateScreen({ templateId }) {
  const { t } = useTranslation('calendar');
  const template = useRecord('planTemplate', templateId);
  if (!useCanWrite('planTemplate', 'create')) return <OwnerOnlyScreen title={t('templates.title')} />;
  return template ? <TemplateDetail template={template} /> : <MissingRecordScreen typeName="planTemplate" />;
}
