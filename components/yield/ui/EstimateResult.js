import { computeDifferencePct } from '@zafral/domain/harvest/seasonResults.js';
import { previewEstimate } from '@zafral/domain/yield/estimateForm.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useCropFormat } from '../../seasons/hooks/useCropFormat.js';
import { Column, ResultCard, Text } from '../../ui/index.js';
import { useYieldStats } from '../hooks/useYieldStats.js';

/** The live result of the form's samples. `basis` has the `areaHa` and `rowSpacingM` to use. */
export function EstimateResult({ basis, lastCut }) {
  const { t } = useTranslation('yield');
  const { formatHectares, formatNumber, formatQuantity } = useFormat();
  const { formatDifference, formatYield } = useCropFormat();
  const preview = previewEstimate(useWatch({ name: 'samples' }), basis);
  const tone = preview?.isUnusual ? 'warning' : 'success';
  const notes = [
    preview?.isUnusual && t('result.unusual'),
    preview &&
      lastCut &&
      t('result.againstLastCut', {
        difference: formatDifference(computeDifferencePct(preview.tPerHa, lastCut.tPerHa)),
        yield: formatYield(lastCut.tPerHa),
      }),
    preview?.sampleCount > 1 &&
      t('result.mean', {
        pointCount: preview.sampleCount,
        stalks: formatNumber(preview.stalksPerM),
        weight: formatQuantity(preview.stalkWeightKg, 'kg'),
      }),
    t('result.basis', { area: formatHectares(basis.areaHa), spacing: formatQuantity(basis.rowSpacingM, 'm') }),
  ];
  return (
    <ResultCard tone={tone} stats={useYieldStats(preview)}>
      <Column gap={2}>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" color={tone}>
            {note}
          </Text>
        ))}
      </Column>
    </ResultCard>
  );
}
