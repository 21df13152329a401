import { EXPORTS } from '@zafral/domain/exports/catalog.js';
import { useTranslation } from 'react-i18next';
import { useRecord, useSyncStatus } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { ReportPeriod } from '../../reports/ui/ReportPeriod.js';
import { Banner, ChipGroup, Screen, SegmentedControl } from '../../ui/index.js';
import { useExportOptions } from '../hooks/useExportOptions.js';
import { ExportFooter } from './ExportFooter.js';

const FORMAT_LABELS = { xlsx: 'Excel', csv: 'CSV', kml: 'KML', geojson: 'GeoJSON' };

function ExportForm({ farm }) {
  const { t } = useTranslation('reports');
  const today = useToday(farm.timeZone);
  const { unsyncedCount } = useSyncStatus();
  const { name, format, formats, dates, isDated, decimalSeparator, updateChoices, request } = useExportOptions(today);

  return (
    <Screen
      title={t('export.title')}
      subtitle={farm.name}
      backHref={`/farms/${farm.id}/plots`}
      footer={<ExportFooter farm={farm} today={today} request={request} />}
    >
      {unsyncedCount > 0 && (
        <Banner icon="cloud-upload-outline" message={t('export.unsynced', { count: unsyncedCount })} />
      )}
      <ChipGroup
        label={t('export.content')}
        hint={t(`export.contentHints.${name}`)}
        options={Object.entries(EXPORTS).map(([value, { titles }]) => ({ value, label: titles[request.language] }))}
        value={name}
        onChange={(value) => updateChoices({ name: value })}
      />
      {formats.length > 1 && (
        <SegmentedControl
          label={t('export.format')}
          hint={t(`export.formatHints.${format}`)}
          options={formats.map((value) => ({ value, label: FORMAT_LABELS[value] }))}
          value={format}
          onChange={(value) => updateChoices({ format: value })}
        />
      )}
      {format === 'csv' && (
        <SegmentedControl
          label={t('export.decimals')}
          options={[
            { value: ',', label: t('export.decimalComma') },
            { value: '.', label: t('export.decimalPoint') },
          ]}
          value={decimalSeparator}
          onChange={(value) => updateChoices({ decimalSeparator: value })}
        />
      )}
      {isDated && <ReportPeriod value={dates} today={today} onChange={(value) => updateChoices({ dates: value })} />}
    </Screen>
  );
}

export function ExportScreen({ farmId }) {
  const farm = useRecord('farm', farmId);
  return farm ? <ExportForm farm={farm} /> : <MissingRecordScreen typeName="farm" />;
}
