import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Button, EmptyState, ErrorState, Skeleton } from '../../ui/index.js';

/** The end of the history list: its loading, error or empty state, and the button that loads an earlier period. */
export function HistoryFooter({ history: { entries, from, isLoading, error, hasEarlier, loadEarlier, reload } }) {
  const { t } = useTranslation('fields');
  const date = useFormat().formatDate(from);
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (isLoading && entries.length === 0) return <Skeleton count={2} />;

  const action = {
    variant: 'ghost',
    icon: 'history',
    label: t('history.loadEarlier', { date }),
    loading: isLoading,
    onPress: loadEarlier,
  };
  if (entries.length > 0) return hasEarlier ? <Button {...action} /> : null;
  return (
    <EmptyState
      icon="timeline-text-outline"
      tone="neutral"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={hasEarlier ? action : undefined}
    />
  );
}
