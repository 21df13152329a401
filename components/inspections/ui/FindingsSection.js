import { FINDING_LISTS } from '@zafral/domain/inspections/findingLists.js';
import { getPickListLabel } from '@zafral/domain/vocabulary/pickLists.js';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { FormSegmentedControl, FormStepper } from '../../forms/index.js';
import { Column, Divider, IconButton, Row, Text } from '../../ui/index.js';
import { FindingPickerSheet } from './FindingPickerSheet.js';
import { SectionCard } from './SectionCard.js';

const SEVERITIES = [0, 1, 2, 3];
const DEFAULT_SEVERITY = 1;

function FindingRow({ path, name, percentageProperty, onRemove }) {
  const { t } = useTranslation('inspections');
  const severityOptions = SEVERITIES.map((value) => ({ value, label: t(`vocabulary:severity.${value}`) }));
  return (
    <Column role="group" aria-label={name} gap="sm">
      <Divider />
      <Row>
        <Column flex>
          <Text variant="heading">{name}</Text>
        </Column>
        <IconButton icon="trash-can-outline" color="danger" label={t('findings.remove', { name })} onPress={onRemove} />
      </Row>
      <FormSegmentedControl name={`${path}.severity`} label={t('findings.severity')} options={severityOptions} />
      {percentageProperty && (
        <FormStepper
          name={`${path}.${percentageProperty}`}
          label={t(`findings.${percentageProperty}`)}
          unit="%"
          step={5}
          max={100}
          isInteger={false}
        />
      )}
    </Column>
  );
}

/** The weeds, pests or diseases of the form, by `listProperty`. */
export function FindingsSection({ listProperty, recentInspections }) {
  const { t } = useTranslation('inspections');
  const { language } = useFormat();
  const { fields: rows, append, remove } = useFieldArray({ name: listProperty });
  const [isPicking, setIsPicking] = useState(false);
  const { pickList, nameProperty, percentageProperty } = FINDING_LISTS[listProperty];

  function addRow(name) {
    const row = { [nameProperty]: name, severity: DEFAULT_SEVERITY };
    append(percentageProperty ? { ...row, [percentageProperty]: null } : row, { shouldFocus: false });
  }

  return (
    <>
      <SectionCard
        section={listProperty}
        subtitle={t(`${listProperty}.prompt`)}
        actionIcon="plus-circle"
        onPress={() => setIsPicking(true)}
      >
        {rows.length > 0 &&
          rows.map((row, index) => (
            <FindingRow
              key={row.id}
              path={`${listProperty}.${index}`}
              name={getPickListLabel(pickList, row[nameProperty], language)}
              percentageProperty={percentageProperty}
              onRemove={() => remove(index)}
            />
          ))}
      </SectionCard>
      {isPicking && (
        <FindingPickerSheet
          listProperty={listProperty}
          recentInspections={recentInspections}
          usedNames={rows.map((row) => row[nameProperty])}
          onPick={addRow}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
