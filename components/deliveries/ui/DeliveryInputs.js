import { listRecentTrucks, isNetWeightUnusual, SAVE_TIME } from '@zafral/domain/harvest/deliveryEntry.js';
import { normalizeName } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useNow } from '../../../services/time/hooks.js';
import { FormFieldPicker } from '../../fieldPicker/index.js';
import { bindInput, FormNumberInput, FormSwitchRow, FormTextField } from '../../forms/index.js';
import { Button, Card, ChipGroup, DateInput, InputPair, ResultCard } from '../../ui/index.js';
import { useDuplicateMessage } from '../hooks/useDuplicateMessage.js';

// Two inputs fit side by side on a screen 320 wide, which keeps the gross weight in view.
const MIN_INPUT_WIDTH = 120;

const FormDeliveryDate = bindInput(function DeliveryDate({ value, onChange, isNew, ...inputProps }) {
  const { t } = useTranslation('harvest');
  const now = useNow();
  const followsClock = value === SAVE_TIME;
  return (
    <>
      <DateInput
        {...inputProps}
        mode="datetime"
        label={t('delivery.date')}
        value={followsClock ? new Date(now).toISOString() : value}
        onChange={onChange}
      />
      {isNew && !followsClock && (
        <Button
          compact
          variant="ghost"
          icon="clock-outline"
          label={t('delivery.useNow')}
          onPress={() => onChange(SAVE_TIME)}
        />
      )}
    </>
  );
});

function TicketInput({ frontId, deliveryId }) {
  const { t } = useTranslation('harvest');
  const error = useDuplicateMessage({ frontId, deliveryId, ticket: useWatch({ name: 'ticket' }) });
  return (
    <FormTextField
      name="ticket"
      label={t('delivery.ticket')}
      error={error}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}

function RecentTrucks({ deliveries }) {
  const { t } = useTranslation('harvest');
  const { setValue, formState } = useFormContext();
  const trucks = useMemo(() => listRecentTrucks(deliveries), [deliveries]);
  const typedKey = normalizeName(useWatch({ name: 'truck' }));
  if (trucks.length === 0) return null;

  function selectTruck(index) {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('truck', trucks[index].truck, options);
    setValue('tareKg', trucks[index].tareKg || null, options);
  }

  return (
    <ChipGroup
      scroll
      aria-label={t('delivery.recentTrucks')}
      hint={t('delivery.recentTrucksHint')}
      options={trucks.map(({ truck }, index) => ({ value: index, label: truck }))}
      value={trucks.findIndex(({ truck }) => normalizeName(truck) === typedKey)}
      onChange={selectTruck}
    />
  );
}

function NetWeight() {
  const { t } = useTranslation('harvest');
  const { formatNumber } = useFormat();
  const [grossKg, tareKg] = useWatch({ name: ['grossKg', 'tareKg'] });
  const netKg = typeof grossKg === 'number' && typeof tareKg !== 'string' ? grossKg - (tareKg ?? 0) : 0;
  return (
    <ResultCard
      tone={isNetWeightUnusual(netKg) ? 'warning' : 'success'}
      stats={[{ label: t('delivery.net'), value: formatNumber(netKg > 0 ? toTonnes(netKg) : null), unit: 't' }]}
    />
  );
}

/** `fieldProps` go to the field picker; `children` follow it. */
export function DeliveryInputs({ front, timeZone, deliveryId, recentDeliveries, isNew = false, fieldProps, children }) {
  const { t } = useTranslation('harvest');
  const weightProps = { isInteger: true, unit: 'kg', selectTextOnFocus: true };
  return (
    <>
      <Card>
        <FormFieldPicker name="fieldId" farmId={front.farmId} fieldIds={front.fieldIds} {...fieldProps} />
        {children}
        <InputPair minInputWidth={MIN_INPUT_WIDTH}>
          <TicketInput frontId={front.id} deliveryId={deliveryId} />
          <FormTextField
            name="truck"
            label={t('delivery.truck')}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </InputPair>
        <RecentTrucks deliveries={recentDeliveries} />
        <InputPair minInputWidth={MIN_INPUT_WIDTH}>
          <FormNumberInput name="grossKg" label={t('delivery.gross')} {...weightProps} />
          <FormNumberInput name="tareKg" label={t('delivery.tare')} optional {...weightProps} />
        </InputPair>
        <NetWeight />
      </Card>
      <Card>
        <FormDeliveryDate name="date" timeZone={timeZone} isNew={isNew} />
        <FormSwitchRow name="isPartialCut" label={t('delivery.partialCut')} hint={t('delivery.partialCutHint')} />
      </Card>
    </>
  );
}
