import { formatCoordinates } from '@zafral/domain/input/parseCoordinatesInput.js';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { Badge, Card, Column, Icon, Row, Text } from '../../ui/index.js';

export const ACTION_APPEARANCE = {
  create: { icon: 'plus', tone: 'success' },
  update: { icon: 'pencil-outline', tone: 'info' },
  unchanged: { icon: 'check', tone: 'neutral' },
  rejected: { icon: 'close', tone: 'danger' },
};

function DetailLine({ detail, tone }) {
  const { t, i18n } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  const { code, path, params } = detail;
  // A message that was written for a form does not name its input.
  const prefix = i18n.exists(`imports:properties.${path}`) && path ? `${t(`properties.${path}`)}: ` : '';
  const message = i18n.exists(`imports:details.${code}`, { ...params })
    ? t(`details.${code}`, { ...params, coordinates: params?.position && formatCoordinates(params.position) })
    : prefix + getErrorMessage(detail);
  return (
    <Row align="flex-start" gap="xs">
      <Icon name={tone === 'danger' ? 'alert-circle' : 'alert'} size={18} color={tone} />
      <Column flex>
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** One row of an import's reply. `describeRow` is needed only for a row that has a record. */
export function OutcomeRow({ row, describeRow }) {
  const { t } = useTranslation('imports');
  const { action, record, label, rowNumber, errors, warnings } = row;
  const position = t('rowNumber', { rowNumber });
  const {
    title,
    subtitle,
    changes = [],
  } = record ? describeRow(row) : { title: label ?? position, subtitle: label && position };
  return (
    <Card>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="bodyStrong" style={{ flexShrink: 1 }}>
            {title}
          </Text>
          <Badge {...ACTION_APPEARANCE[action]} label={t(`actions.${action}`)} />
        </Row>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {changes.map(({ label: changeLabel, from, to }) => (
          <Text key={changeLabel} variant="caption">
            {from ? `${changeLabel}: ${from} → ` : `${changeLabel}: `}
            <Text variant="label">{to}</Text>
          </Text>
        ))}
        {action === 'update' && changes.length === 0 && <Text variant="caption">{t('minorChange')}</Text>}
        {[...errors, ...warnings].map((detail, index) => (
          <DetailLine key={index} detail={detail} tone={index < errors.length ? 'danger' : 'warning'} />
        ))}
      </Column>
    </Card>
  );
}
