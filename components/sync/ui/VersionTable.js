import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { listReferencedIds } from '@zafral/domain/records/references.js';
import { compareNames } from '@zafral/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordQuery } from '../../../services/records/hooks.js';
import { useStyles } from '../../../services/theme/index.js';
import { Button, Column, Row, Text } from '../../ui/index.js';
import { formatValue, getRecordName, listShownProperties } from '../formatValues.js';

function ReferenceNames({ typeName, ids }) {
  const { t } = useTranslation('sync');
  const { records, isLoading } = useRecordQuery(typeName, { where: { id: ids } });
  if (isLoading) return t('common:loading');
  return (
    records
      .map((record) => getRecordName(record, t))
      .sort(compareNames)
      .join(', ') || t('value.deleted')
  );
}

/** Shows the values of one version of a record, or the differences of two side by side. A version is `{label, values}`. */
export function VersionTable({ typeName, versions, timeZone }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const format = useFormat();
  // A whole record is long, and would push the card's actions off the screen.
  const [isExpanded, setIsExpanded] = useState(false);
  if (versions.length === 1 && !isExpanded) {
    return (
      <Button
        compact
        variant="ghost"
        icon="chevron-down"
        label={t('version.show')}
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
    );
  }

  const { references } = getRecordType(typeName);
  const properties = listShownProperties(
    typeName,
    versions.map(({ values }) => values),
  );
  if (properties.length === 0)
    return (
      <Text variant="caption" color="muted">
        {t('version.identical')}
      </Text>
    );

  function renderValue(property, value) {
    const ids = references[property] ? listReferencedIds(value) : [];
    if (ids.length > 0) return <ReferenceNames typeName={references[property].recordType} ids={ids} />;
    return formatValue(typeName, property, value, { t, format, timeZone });
  }

  return (
    <Column gap="sm" style={styles.table}>
      <Row gap="md" align="flex-start">
        {versions.map(({ label }) => (
          <Text key={label} variant="label" style={styles.cell}>
            {label}
          </Text>
        ))}
      </Row>
      {properties.map((property) => (
        <Column key={property} gap={2} style={styles.row}>
          <Text variant="small" color="muted">
            {t(`property.${property}`)}
          </Text>
          <Row gap="md" align="flex-start">
            {versions.map(({ label, values }) => (
              <Text key={label} variant="caption" style={styles.cell}>
                {renderValue(property, values[property])}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  table: { padding: spacing.md, borderRadius: radius.input, backgroundColor: colors.inset },
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.separator },
  expandButton: { backgroundColor: colors.inset },
  cell: { flex: 1, minWidth: 0 },
});
