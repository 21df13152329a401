import { sumExpectedTonnes } from '@zafral/domain/harvest/cuttingPlan.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { FormDateInput, FormSheet } from '../../forms/index.js';
import { useFrontForm } from '../../harvest/hooks/useFrontForm.js';
import { FrontInputs } from '../../harvest/ui/FrontInputs.js';
import { Button, Row, SelectionBar } from '../../ui/index.js';
import { useCutDateForm } from '../hooks/useCutDateForm.js';

function CutDateSheet({ entries, today, onSaved, onClose }) {
  const { t } = useTranslation('harvest');
  const form = useCutDateForm({ entries, today, onSaved });
  return (
    <FormSheet form={form} title={t('plan.dateTitle', { count: entries.length })} onClose={onClose}>
      <FormDateInput name="plannedCutDate" label={t('plan.date')} hint={t('plan.dateHint')} optional />
    </FormSheet>
  );
}

function FrontSheet({ entries, onSaved, onClose }) {
  const { t } = useTranslation('harvest');
  const { farmId } = entries[0].field;
  const { form, sharedFieldCount } = useFrontForm({
    farmId,
    fieldIds: entries.map(({ field }) => field.id),
    onSaved({ id }) {
      onSaved();
      router.push(`/fronts/${id}`);
    },
  });
  return (
    <FormSheet form={form} title={t('front.new')} onClose={onClose}>
      <FrontInputs farmId={farmId} sharedFieldCount={sharedFieldCount} />
    </FormSheet>
  );
}

/** The footer of the cutting plan while `selection` (see useSelection) has entries. */
export function PlanActions({ selection, today }) {
  const { t } = useTranslation('harvest');
  const { formatTonnes } = useFormat();
  const [sheetName, setSheetName] = useState(null);
  const entries = selection.selectedItems;
  const tonnes = formatTonnes(sumExpectedTonnes(entries), { maxDecimals: 0 });
  const sheetProps = { entries, onSaved: selection.stopSelecting, onClose: () => setSheetName(null) };
  return (
    <>
      <SelectionBar selection={selection} countLabel={`${t('fieldCount', { count: entries.length })} · ${tonnes}`} />
      <Row wrap>
        <Button
          variant="secondary"
          label={t('plan.setDate')}
          onPress={() => setSheetName('date')}
          style={styles.button}
        />
        <Button label={t('plan.makeFront')} onPress={() => setSheetName('front')} style={styles.button} />
      </Row>
      {sheetName === 'date' && <CutDateSheet {...sheetProps} today={today} />}
      {sheetName === 'front' && <FrontSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
