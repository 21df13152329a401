import { findPreviousDelivery, proposeNextTicket } from '@zafral/domain/harvest/deliveryEntry.js';
import { computeFrontProgress } from '@zafral/domain/harvest/frontProgress.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { DraftNotice, Form, FormError } from '../../forms/index.js';
import { HarvestProgress } from '../../harvest/ui/HarvestProgress.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { Button, goBack, Row, Screen, Skeleton } from '../../ui/index.js';
import { useNewDeliveryForm } from '../hooks/useDeliveryForms.js';
import { useRecentDeliveries } from '../hooks/useRecentDeliveries.js';
import { DeliveryInputs } from './DeliveryInputs.js';

function FieldProgress({ front, timeZone }) {
  const today = useToday(timeZone);
  const field = useRecord('field', useWatch({ name: 'fieldId' }));
  return (
    field && <HarvestProgress name={field.name} progress={computeFrontProgress(front, [field], today)} barHeight={6} />
  );
}

function SaveButtons({ form }) {
  const { t } = useTranslation('harvest');
  const disabled = !form.isReady || form.isSubmitting;
  return (
    <>
      <FormError form={form} />
      <Row wrap>
        <Button
          variant="secondary"
          label={t('common:actions.save')}
          disabled={disabled}
          onPress={form.submit}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={t('delivery.saveAndNext')}
          disabled={disabled}
          onPress={() => form.submit('next')}
          style={{ flexGrow: 3 }}
        />
      </Row>
    </>
  );
}

function DeliveryEntry({ front, timeZone, recentDeliveries, onNext, ...formOptions }) {
  const { t } = useTranslation('harvest');
  const backHref = `/fronts/${front.id}`;
  const { form, deliveryId } = useNewDeliveryForm({
    ...formOptions,
    front,
    onSaved: (delivery, intent) => (intent === 'next' ? onNext(delivery, form.getValues('date')) : goBack(backHref)),
  });
  const inputProps = { front, timeZone, deliveryId, recentDeliveries };
  return (
    <Form form={form} onEnter={() => form.submit('next')}>
      <Screen title={t('delivery.add')} subtitle={front.name} backHref={backHref} footer={<SaveButtons form={form} />}>
        <DraftNotice form={form} />
        {form.isReady ? (
          <DeliveryInputs isNew {...inputProps}>
            <FieldProgress front={front} timeZone={timeZone} />
          </DeliveryInputs>
        ) : (
          <Skeleton />
        )}
      </Screen>
    </Form>
  );
}

/** One delivery after another on `front`. Each "Save and next" mounts a new form that follows the saved delivery. */
export function NewDeliveryForm({ front, fieldId }) {
  const { member } = useSession();
  const timeZone = useRecord('farm', front.farmId)?.timeZone;
  const { records: recentDeliveries, isLoading, error } = useRecentDeliveries(front);
  const [lastEntry, setLastEntry] = useState(null);
  if (isLoading || error) return <MissingRecordScreen typeName="delivery" isLoading={isLoading} error={error} />;

  const previous = lastEntry?.delivery ?? findPreviousDelivery(recentDeliveries, member.id);
  const candidateIds = [!lastEntry && fieldId, previous?.fieldId, front.fieldIds.length === 1 && front.fieldIds[0]];
  const proposedValues = {
    fieldId: candidateIds.find((id) => front.fieldIds.includes(id)) ?? null,
    ticket: proposeNextTicket(previous?.ticket ?? '', recentDeliveries),
    ...(lastEntry && { date: lastEntry.typedDate, isPartialCut: previous.isPartialCut }),
  };
  return (
    <DeliveryEntry
      key={lastEntry?.delivery.id}
      draftKey={`delivery:new:${front.id}:${fieldId ?? ''}`}
      front={front}
      timeZone={timeZone}
      recentDeliveries={recentDeliveries}
      proposedValues={proposedValues}
      onNext={(delivery, typedDate) => setLastEntry({ delivery, typedDate })}
    />
  );
}
