import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { TaskForm } from './TaskForm.js';

const { shape } = RECORD_TYPES.task.schema;

/** Starts from a field, all the fields of a plot, or a farm. `type`, `crewId` and `dueDate` preset their inputs. */
export function NewTaskScreen({ fieldId, plotId, farmId, type, crewId, dueDate }) {
  const [parentTypeName = 'farm', parentId] =
    Object.entries({ field: fieldId, plot: plotId, farm: farmId }).find(([, id]) => id) ?? [];
  const parent = useRecord(parentTypeName, parentId);
  const farm = useRecord('farm', parent?.farmId ?? parentId);
  const [firstFarm] = useRecords('farm');
  const plotFields = useRecords('field', { plotId: parentId });
  const crew = useRecord('crew', crewId);
  const today = useToday((farm ?? firstFarm)?.timeZone);
  if (parentId && !parent) return <MissingRecordScreen typeName={parentTypeName} />;

  const fields = parentTypeName === 'field' ? [parent] : plotFields;
  const draftKey = ['task', 'new', parentId, type, crewId, dueDate].filter(Boolean).join(':');
  const initialValues = {
    fieldIds: fields.map(({ id }) => id),
    plannedHa: fields[0]?.areaHa ?? null,
    type: shape.type.catch(null).parse(type),
    dueDate: shape.dueDate.catch(today).parse(dueDate),
    crewId: crew?.id ?? null,
  };
  const listHref = farm ? `/farms/${farm.id}/tasks` : '/';
  const backHref = fieldId ? `/fields/${fieldId}` : listHref;
  return (
    <TaskForm
      key={draftKey}
      draftKey={draftKey}
      initialValues={initialValues}
      farm={farm}
      today={today}
      backHref={backHref}
    />
  );
}
