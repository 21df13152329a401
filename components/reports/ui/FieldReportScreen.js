import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { HISTORY_ENTRY_TYPES } from '../../fields/historyEntryTypes.js';
import { FieldMiniMap } from '../../map/index.js';
import { getPeriodRange } from '../../periods/periods.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { Button, ErrorState, ListGroup, ListRow, Screen, Section, Skeleton } from '../../ui/index.js';
import { buildFieldReport } from '../documents/fieldReport.js';
import { useFieldReport } from '../hooks/useFieldReport.js';
import { usePeriodLabel } from '../hooks/usePeriodLabel.js';
import { useReportContext } from '../hooks/useReportContext.js';
import { useShareAction } from '../hooks/useShareAction.js';
import { PartialHistoryBanner } from './PartialHistoryBanner.js';
import { ReportPeriod } from './ReportPeriod.js';

function ReportContents({ isLoading, error, reload, countRecords, context: { t, format } }) {
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (isLoading) return <Skeleton count={2} />;
  return (
    <ListGroup>
      {Object.entries(HISTORY_ENTRY_TYPES).map(([typeName, { icon, tone }]) => (
        <ListRow
          key={typeName}
          icon={icon}
          tone={tone}
          title={t(`history.filters.${typeName}`)}
          value={format.formatNumber(countRecords(typeName))}
        />
      ))}
    </ListGroup>
  );
}

function FieldReport({ field }) {
  const { t } = useTranslation('reports');
  const context = useReportContext('fields');
  const { printing } = useDevice();
  const today = useToday(field.timeZone);
  const [dates, setDates] = useState({ period: 'any' });
  const range = getPeriodRange(dates, today);
  const periodLabel = usePeriodLabel(range);
  const { report, ...contents } = useFieldReport(field, { ...range, today }, context);
  const action = useShareAction(() => printing.createPdf(buildFieldReport({ ...report, periodLabel }, context)));

  return (
    <Screen
      title={t('field.title')}
      subtitle={field.name}
      backHref={`/fields/${field.id}`}
      footer={
        <Button
          icon="file-document-outline"
          label={t('createPdf')}
          disabled={contents.isLoading || Boolean(contents.error)}
          {...action}
        />
      }
    >
      <PartialHistoryBanner />
      <ReportPeriod value={dates} today={today} onChange={setDates} />
      <Section title={t('field.contents')}>
        <FieldMiniMap field={field} />
        <ReportContents {...contents} context={context} />
      </Section>
    </Screen>
  );
}

export function FieldReportScreen({ fieldId }) {
  const field = useRecord('field', fieldId);
  return field ? <FieldReport field={field} /> : <MissingRecordScreen typeName="field" />;
}
