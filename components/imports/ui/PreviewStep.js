import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { Banner, Button, ChipGroup, Text } from '../../ui/index.js';
import { OutcomeRow } from './OutcomeRow.js';
import { StepScreen } from './StepScreen.js';

// What needs the user's attention comes first.
const ACTION_ORDER = ['rejected', 'update', 'create', 'unchanged'];

function groupRows(rows) {
  const groups = Object.fromEntries(
    ACTION_ORDER.map((action) => [action, rows.filter((row) => row.action === action)]),
  );
  return { all: Object.values(groups).flat(), ...groups, warning: rows.filter(({ warnings }) => warnings.length > 0) };
}

/** The outcome of each of `rows` under `children`, and the button that confirms the import. */
export function PreviewStep({ flow, rows, describeRow, onImported, children }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const [selectedFilter, setSelectedFilter] = useState('all');
  const groups = useMemo(() => groupRows(rows), [rows]);
  const filter = groups[selectedFilter].length > 0 ? selectedFilter : 'all';
  const filterOptions = Object.entries(groups)
    .filter(([, group]) => group.length > 0)
    .map(([value, group]) => ({ value, label: `${t(`filters.${value}`)} · ${formatNumber(group.length)}` }));
  const writeCount = groups.create.length + groups.update.length;
  const summary = ACTION_ORDER.filter((action) => groups[action].length > 0)
    .map((action) => `${t(`filters.${action}`)}: ${formatNumber(groups[action].length)}`)
    .join(' · ');
  const hasRejections = groups.rejected.length > 0;

  return (
    <StepScreen
      flow={flow}
      step="review"
      list={{
        data: groups[filter],
        gap: spacing.sm,
        keyExtractor: ({ index }) => String(index),
        renderItem: ({ item }) => <OutcomeRow row={item} describeRow={describeRow} />,
      }}
      footer={
        writeCount > 0 ? (
          <>
            <Text variant="caption" color={hasRejections ? 'warning' : 'muted'} align="center">
              {summary}
            </Text>
            <Button
              icon="check"
              label={t(`${flow.kind}.confirm`, { count: writeCount })}
              onPress={() => flow.confirmImport(onImported)}
            />
          </>
        ) : (
          <Button variant="secondary" label={t('chooseAnother')} onPress={flow.pickFile} />
        )
      }
    >
      {writeCount === 0 && (
        <Banner
          tone={hasRejections ? 'warning' : 'success'}
          message={t(hasRejections ? 'nothingValid' : 'nothingNew')}
        />
      )}
      {children}
      <ChipGroup aria-label={t('filters.label')} options={filterOptions} value={filter} onChange={setSelectedFilter} />
    </StepScreen>
  );
}
