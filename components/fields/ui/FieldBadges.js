import { getFieldStage, getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { listFieldsToIrrigate } from '@zafral/domain/fields/fieldLists.js';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../ui/index.js';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'sprout' },
  harvesting: { tone: 'warning', icon: 'truck' },
  idle: { tone: 'neutral', icon: 'pause' },
};

/** Status and warnings. The compact form, for lists, adds the stage and omits the usual status, `active`. */
export function FieldBadges({ field, today, isCompact = true, style }) {
  const { t } = useTranslation('fields');
  const status = getFieldStatus(field, today);
  return (
    <Row wrap gap={6} style={style}>
      {isCompact && <Badge label={t(`vocabulary:stage.${getFieldStage(field, today)}`)} />}
      {(!isCompact || status !== 'active') && (
        <Badge {...STATUS_BADGES[status]} label={t(`vocabulary:fieldStatus.${status}`)} />
      )}
      {field.pestHigh && <Badge tone="danger" icon="bug" label={t('pestHigh')} />}
      {listFieldsToIrrigate([field]).length > 0 && (
        <Badge tone="info" icon="water" label={t(`waterPriority.${field.irrigationPriority}`)} />
      )}
    </Row>
  );
}
