import { FINDING_LISTS, hasFindings } from '@zafral/domain/inspections/findingLists.js';
import { getPickListLabel } from '@zafral/domain/vocabulary/pickLists.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { Badge, Banner, Column, Row, Text } from '../../ui/index.js';
import { SEVERITY_TONES } from '../appearance.js';
import { describeCandelilla, describeWaterStress } from '../readings.js';
import { CandelillaResult } from './CandelillaResult.js';
import { SectionCard } from './SectionCard.js';
import { WaterPriority } from './WaterPriority.js';

/** `readings` maps a label's key under `section` in the locale to its text. Empty ones are left out. */
function ReadingList({ section, readings }) {
  const { t } = useTranslation('inspections');
  return Object.entries(readings)
    .filter(([, text]) => text)
    .map(([key, text]) => (
      <Row key={key} wrap gap={0} justify="space-between" style={styles.reading}>
        <Text color="muted">{t(`${section}.${key}`)}</Text>
        <Text variant="bodyStrong" style={styles.wrapping}>
          {text}
        </Text>
      </Row>
    ));
}

function CandelillaCard({ sample }) {
  const { t } = useTranslation('vocabulary');
  const readings = describeCandelilla(sample, { t, format: useFormat() });
  return (
    <SectionCard section="candelilla">
      <CandelillaResult sample={sample} />
      <ReadingList section="candelilla" readings={readings} />
    </SectionCard>
  );
}

function WaterStressCard({ reading }) {
  const { t } = useTranslation('vocabulary');
  const readings = describeWaterStress(reading, { t });
  return (
    <SectionCard section="waterStress">
      <WaterPriority reading={reading} />
      <ReadingList section="waterStress" readings={readings} />
    </SectionCard>
  );
}

function FindingsCard({ listProperty, rows }) {
  const { t } = useTranslation('inspections');
  const { formatPercent, language } = useFormat();
  const { pickList, nameProperty, percentageProperty } = FINDING_LISTS[listProperty];
  if (rows.length === 0) return null;
  return (
    <SectionCard section={listProperty}>
      {rows.map((row, index) => (
        <Row key={index} wrap justify="space-between">
          <Column gap={0} style={styles.wrapping}>
            <Text variant="bodyStrong">{getPickListLabel(pickList, row[nameProperty], language)}</Text>
            {percentageProperty && (
              <Text variant="caption" color="muted">
                {t(`findings.${percentageProperty}`)} {formatPercent(row[percentageProperty])}
              </Text>
            )}
          </Column>
          <Badge
            tone={SEVERITY_TONES[row.severity]}
            label={`${t('findings.severity')}: ${t(`vocabulary:severity.${row.severity}`)}`}
          />
        </Row>
      ))}
    </SectionCard>
  );
}

export function InspectionFindings({ inspection }) {
  const { t } = useTranslation('inspections');
  if (!hasFindings(inspection))
    return <Banner tone="success" title={t('detail.nothingFound')} message={t('detail.nothingFoundMessage')} />;
  return (
    <>
      {inspection.candelilla && <CandelillaCard sample={inspection.candelilla} />}
      {inspection.waterStress && <WaterStressCard reading={inspection.waterStress} />}
      {Object.keys(FINDING_LISTS).map((listProperty) => (
        <FindingsCard key={listProperty} listProperty={listProperty} rows={inspection[listProperty]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ reading: { columnGap: spacing.lg }, wrapping: { flexShrink: 1 } });
