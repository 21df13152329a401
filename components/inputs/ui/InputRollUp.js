import { QUANTITY_DECIMAL_COUNT } from '@zafral/domain/tasks/inputQuantity.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { getPeriodRange } from '../../periods/periods.js';
import { PeriodFilter } from '../../periods/ui/PeriodFilter.js';
import { Card, Column, EmptyState, ErrorState, Icon, Row, Skeleton, Stat, Text } from '../../ui/index.js';
import { useInputRollUp } from '../hooks/useInputRollUp.js';
import { useProduct } from '../hooks/useProduct.js';
import { ProductUseSheet } from './ProductUseSheet.js';

const PERIODS = ['since30Days', 'since90Days', 'since365Days', 'next30Days'];

function ProductCard({ row, onPress }) {
  const { t } = useTranslation('tasks');
  const { formatNumber } = useFormat();
  const { name, unit, category } = useProduct(row.productId);
  return (
    <Card onPress={onPress}>
      <Row>
        <Column flex gap={0}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="muted">
            {t(`vocabulary:productCategory.${category}`)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Row wrap gap={0} align="flex-start">
        {['appliedQty', 'plannedQty'].map((property) => (
          <Stat
            key={property}
            label={t(`rollUp.${property}`)}
            value={formatNumber(row[property], { maxDecimals: QUANTITY_DECIMAL_COUNT })}
            unit={unit}
            color={row[property] > 0 ? 'text' : 'muted'}
            style={{ minWidth: '50%' }}
          />
        ))}
      </Row>
    </Card>
  );
}

/** What a plot was given, and what its open tasks still plan, by product and for a date range. */
export function InputRollUp({ plotId, timeZone }) {
  const { t } = useTranslation('tasks');
  const today = useToday(timeZone);
  const [periodFilter, setPeriodFilter] = useState({ period: 'since90Days' });
  const [openProductId, setOpenProductId] = useState(null);
  const { rows, isLoading, error } = useInputRollUp(plotId, getPeriodRange(periodFilter, today));
  const openRow = rows.find(({ productId }) => productId === openProductId);

  function renderRows() {
    if (error) return <ErrorState error={error} />;
    if (isLoading) return <Skeleton />;
    if (rows.length === 0)
      return <EmptyState icon="flask-outline" title={t('rollUp.emptyTitle')} message={t('rollUp.emptyMessage')} />;
    return rows.map((row) => (
      <ProductCard key={row.productId} row={row} onPress={() => setOpenProductId(row.productId)} />
    ));
  }

  return (
    <Column>
      <Row>
        <PeriodFilter
          name={t('rollUp.period')}
          periods={PERIODS}
          value={periodFilter}
          today={today}
          onChange={setPeriodFilter}
        />
      </Row>
      {renderRows()}
      {openRow && <ProductUseSheet row={openRow} onClose={() => setOpenProductId(null)} />}
    </Column>
  );
}
