import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { FormScreen } from '../../forms/index.js';
import { BoundarySketch } from '../../map/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { Card, Column, goBack } from '../../ui/index.js';
import { useFrontForm } from '../hooks/useFrontForm.js';
import { FrontInputs } from './FrontInputs.js';

function FrontForm({ farm, front }) {
  const { t } = useTranslation('harvest');
  const backHref = front ? `/fronts/${front.id}` : `/farms/${farm.id}/harvest`;
  const { form, fields, sharedFieldCount } = useFrontForm({
    farmId: farm.id,
    front,
    draftKey: `harvestFront:${front?.id ?? `new:${farm.id}`}`,
    onSaved: ({ id }) => (front ? goBack(backHref) : router.replace(`/fronts/${id}`)),
  });
  return (
    <FormScreen form={form} title={t(front ? 'front.edit' : 'front.new')} subtitle={farm.name} backHref={backHref}>
      <Card>
        <FrontInputs farmId={farm.id} sharedFieldCount={sharedFieldCount} />
      </Card>
      <Column align="center">{fields.length > 0 && <BoundarySketch fields={fields} size={220} />}</Column>
    </FormScreen>
  );
}

/** Edits the front `frontId`, or creates one on `farmId`. */
export function FrontEditorScreen({ farmId, frontId }) {
  const front = useRecord('harvestFront', frontId);
  const farm = useRecord('farm', frontId ? front?.farmId : farmId);
  if (!farm) return <MissingRecordScreen typeName={frontId ? 'harvestFront' : 'farm'} />;
  return <FrontForm key={frontId ?? farmId} farm={farm} front={front} />;
}
