import { sortByName } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useIsDownloadRunning, useRecords } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Button, Card, EmptyState, ListRow, Screen, Skeleton } from '../../ui/index.js';
import { TEMPLATE_APPEARANCE } from '../appearance.js';
import { useTemplateSummary } from '../hooks/useTemplateSummary.js';

function TemplateRow({ template }) {
  const { summary } = useTemplateSummary(template);
  return (
    <Card padded={false}>
      <ListRow
        {...TEMPLATE_APPEARANCE}
        title={template.name}
        subtitle={summary}
        onPress={() => router.push(`/templates/${template.id}`)}
      />
    </Card>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation('calendar');
  const templates = useRecords('planTemplate');
  const isDownloadRunning = useIsDownloadRunning();
  if (!useCanWrite('planTemplate', 'create')) return <OwnerOnlyScreen title={t('templates.title')} />;

  const hasTemplates = templates.length > 0;
  const addAction = { label: t('templates.add'), onPress: () => router.push('/templates/new') };
  const exampleAction = {
    label: t('example.action'),
    icon: 'lightbulb-on-outline',
    onPress: () => router.push('/templates/new?source=example'),
  };
  const emptyState = (
    <EmptyState
      {...TEMPLATE_APPEARANCE}
      title={t('templates.emptyTitle')}
      message={t('templates.emptyMessage')}
      action={exampleAction}
    >
      <Button variant="ghost" {...addAction} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('templates.title')}
      backHref="/resources"
      floatingAction={hasTemplates && addAction}
      list={{
        data: sortByName(templates),
        gap: spacing.sm,
        renderItem: ({ item }) => <TemplateRow template={item} />,
        empty: isDownloadRunning ? <Skeleton /> : emptyState,
        footer: hasTemplates && <Button variant="ghost" {...exampleAction} />,
      }}
    >
      <SyncBar />
    </Screen>
  );
}
