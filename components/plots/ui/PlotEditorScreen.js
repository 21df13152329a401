import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord } from '../../../services/records/hooks.js';
import { FormScreen, FormTextField } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { OwnerOnlyScreen } from '../../records/ui/OwnerOnlyScreen.js';
import { usePlotForm } from '../hooks/usePlotForm.js';

function PlotForm({ title, farm, plot }) {
  const { t } = useTranslation('farms');
  const form = usePlotForm({ farm, plot });
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={farm.name}
      backHref={plot ? `/plots/${plot.id}` : `/farms/${farm.id}/plots`}
    >
      <FormTextField
        name="name"
        label={t('plotForm.name')}
        autoFocus={!plot}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormTextField
        optional
        name="code"
        label={t('plotForm.code')}
        hint={t('plotForm.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

/** Edits the plot `plotId`, or creates one on the farm `farmId`. */
export function PlotEditorScreen({ farmId, plotId }) {
  const { t } = useTranslation('farms');
  const plot = useRecord('plot', plotId);
  const farm = useRecord('farm', plot?.farmId ?? farmId);
  const canWrite = useCanWrite('plot', plot ? 'update' : 'create', plot);
  const title = t(plotId ? 'editPlot' : 'plotForm.newTitle');
  if (!farm) return <MissingRecordScreen typeName={plotId ? 'plot' : 'farm'} />;
  if (!canWrite) return <OwnerOnlyScreen title={title} />;
  return <PlotForm key={plotId ?? farmId} title={title} farm={farm} plot={plot} />;
}
