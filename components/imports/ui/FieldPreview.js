import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { computeDistanceM } from '@zafral/domain/geometry/distance.js';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { useFormatDistance } from '../../fieldPicker/index.js';
import { FarmMap } from '../../map/index.js';
import { Card, StatTiles, SwitchRow, TwoPane, useIsDesktop } from '../../ui/index.js';
import { useFieldPreview } from '../hooks/useFieldPreview.js';
import { useFieldDescriber } from '../hooks/useRowDescriptions.js';
import { ImportSettings } from './ImportSettings.js';
import { ACTION_APPEARANCE } from './OutcomeRow.js';
import { PreviewStep } from './PreviewStep.js';

const toPosition = ({ centerLng, centerLat }) => [centerLng, centerLat];

function PreviewMap({ fields, center, style }) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const position = useMemo(() => toPosition(center), [center]);
  const getFillColor = useCallback(({ action }) => colors.tones[ACTION_APPEARANCE[action].tone].fill, [colors]);
  const legend = [...new Set(fields.map(({ action }) => action))].map((action) => ({
    key: action,
    label: t(`filters.${action}`),
    color: getFillColor({ action }),
    areaHa: sumAreaHa(fields.filter((field) => field.action === action)),
  }));
  return <FarmMap fields={fields} center={position} getFillColor={getFillColor} legend={legend} style={style} />;
}

export function FieldPreview({ flow, isCenterAccepted, onCenterChoice }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const formatDistance = useFormatDistance();
  const isDesktop = useIsDesktop();
  const describeRow = useFieldDescriber();
  const { fields, rows, suggestedCenter, moveCenter } = useFieldPreview(flow.farm, flow.preview, isCenterAccepted);
  const mapProps = { fields, center: suggestedCenter ?? flow.farm };
  const undatedCount = fields.filter(({ plantingDate, lastCutDate }) => !plantingDate && !lastCutDate).length;

  return (
    <TwoPane asideLabel={t('fields.mapLabel')} aside={<PreviewMap {...mapProps} style={styles.desktopMap} />}>
      <PreviewStep flow={flow} rows={rows} describeRow={describeRow} onImported={moveCenter}>
        <StatTiles
          stats={[
            { label: t('fields.countLabel', { count: fields.length }), value: formatNumber(fields.length) },
            { label: t('properties.area'), value: formatNumber(sumAreaHa(fields), { decimals: 2 }), unit: 'ha' },
          ]}
        />
        {!isDesktop && fields.length > 0 && <PreviewMap {...mapProps} />}
        <ImportSettings flow={flow} notice={undatedCount > 0 && t('fields.undated', { count: undatedCount })} />
        {suggestedCenter && (
          <Card>
            <SwitchRow
              label={t('center.label')}
              hint={t('center.hint', {
                distance: formatDistance(computeDistanceM(toPosition(flow.farm), toPosition(suggestedCenter))),
              })}
              value={isCenterAccepted}
              onChange={onCenterChoice}
            />
          </Card>
        )}
      </PreviewStep>
    </TwoPane>
  );
}

const styles = StyleSheet.create({ desktopMap: { flex: 1, borderWidth: 0, borderRadius: 0 } });
