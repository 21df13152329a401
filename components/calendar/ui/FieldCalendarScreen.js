import { getCycleStartDate } from '@zafral/domain/fields/cropCycle.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Button, Card, EmptyState, ErrorState, Icon, ListRow, Screen, Skeleton } from '../../ui/index.js';
import { groupRows } from '../groupRows.js';
import { useDecisions } from '../hooks/useDecisions.js';
import { useFieldCalendar } from '../hooks/useFieldCalendar.js';
import { GroupHeading } from './GroupHeading.js';
import { AcceptedCard, DismissedCard, SuggestedCard } from './ItemCards.js';
import { PlanCard } from './PlanCard.js';
import { PlanSheet } from './PlanSheet.js';

const CARDS_BY_STATE = { suggested: SuggestedCard, accepted: AcceptedCard, dismissed: DismissedCard };

const getMonth = ({ dueDate }) => dueDate.slice(0, 7);

/** Names the first thing that keeps the calendar empty, and offers its remedy to a role that can apply it. */
function EmptyCalendar({ field, template, onChooseTemplate }) {
  const { t } = useTranslation('calendar');
  const hasTemplates = useRecords('planTemplate').length > 0;
  const isOwner = useCanWrite('planTemplate', 'create');

  function findCause() {
    const getOwnerAction = (href) => isOwner && (() => router.push(href));
    if (!getCycleStartDate(field)) return ['noDates', getOwnerAction(`/fields/${field.id}/edit`)];
    if (template) return ['nothingAhead'];
    if (hasTemplates) return ['noTemplate', onChooseTemplate];
    return ['noTemplates', getOwnerAction('/templates')];
  }

  const [cause, onPress] = findCause();
  return (
    <EmptyState
      icon="calendar-month-outline"
      title={t(`field.${cause}.title`)}
      message={t(`field.${cause}.message`)}
      action={onPress && { label: t(`field.${cause}.action`), onPress }}
    />
  );
}

function FieldCalendar({ field }) {
  const { t } = useTranslation('calendar');
  const { formatLongDate, formatMonth } = useFormat();
  const plot = useRecord('plot', field.plotId);
  const calendar = useFieldCalendar(field);
  const { today, plan, template, pastItems, currentItems, suggestionCount } = calendar;
  const decisions = useDecisions();
  const [isPastShown, setIsPastShown] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  function renderRow({ item }) {
    if (item.groupKey) return <GroupHeading title={formatMonth(item.groupKey)} />;
    const ItemCard = CARDS_BY_STATE[item.state];
    return <ItemCard item={item} subtitle={formatLongDate(item.dueDate)} today={today} decisions={decisions} />;
  }

  function renderListFooter() {
    if (calendar.error) return <ErrorState error={calendar.error} />;
    if (calendar.isLoading) return <Skeleton />;
    return (
      currentItems.length === 0 && <EmptyCalendar field={field} template={template} onChooseTemplate={openSheet} />
    );
  }

  return (
    <Screen
      title={t('field.title')}
      subtitle={joinDetails([field.name, plot?.name])}
      backHref={`/fields/${field.id}`}
      footer={
        suggestionCount > 0 && (
          <Button
            icon="check-all"
            label={t('accept.allCounted', { count: suggestionCount })}
            loading={decisions.isAcceptingAll}
            onPress={() => decisions.acceptAll(calendar.currentOccurrences)}
          />
        )
      }
      list={{
        data: [...groupRows(isPastShown ? pastItems : [], getMonth, 'past'), ...groupRows(currentItems, getMonth)],
        gap: spacing.sm,
        renderItem: renderRow,
        footer: renderListFooter(),
      }}
    >
      <SyncBar />
      <PlanCard field={field} plan={plan} template={template} onPress={openSheet} />
      {pastItems.length > 0 && (
        <Card padded={false}>
          <ListRow
            icon="history"
            tone="neutral"
            title={t('field.past')}
            subtitle={t('field.pastCount', { count: pastItems.length })}
            aria-expanded={isPastShown}
            hasChevron={false}
            trailing={<Icon name={isPastShown ? 'chevron-up' : 'chevron-down'} color="muted" />}
            onPress={() => setIsPastShown(!isPastShown)}
          />
        </Card>
      )}
      {isSheetOpen && <PlanSheet field={field} plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

export function FieldCalendarScreen({ fieldId }) {
  const field = useRecord('field', fieldId);
  return field ? <FieldCalendar field={field} /> : <MissingRecordScreen typeName="field" />;
}
