import { getFieldStage, getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { listFieldsToIrrigate } from '@zafral/domain/fields/fieldLists.js';
import { useTranslation } from 'react-i18next';
import { Badge, IconBadge, Row } from '../../ui/index.js';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'sprout' },
  harvesting: { tone: 'warning', icon: 'truck' },
  idle: { tone: 'neutral', icon: 'pause' },
};

/** Status and warnings. The compact form, for lists, adds the stage and omits the usual status, `active`. */
export function FieldBadges({ field, today, isCompact = true, hasLabels = true, style }) {
  const { t } = useTranslation('fields');
  const status = getFieldStatus(field, today);
  const Marker = hasLabels ? Badge : IconBadge;
  return (
    <Row wrap={hasLabels} flex={!hasLabels} gap={6} style={style}>
      {isCompact && <Badge label={t(`vocabulary:stage.${getFieldStage(field, today)}`)} />}
      {(!isCompact || status !== 'active') && (
        <Marker {...STATUS_BADGES[status]} label={t(`vocabulary:fieldStatus.${status}`)} />
      )}
      {field.pestHigh && <Marker tone="danger" icon="bug" label={t('pestHigh')} />}
      {listFieldsToIrrigate([field]).length > 0 && (
        <Marker tone="info" icon="water" label={t(`waterPriority.${field.irrigationPriority}`)} />
      )}
    </Row>
  );
}
