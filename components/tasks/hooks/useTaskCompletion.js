import { getFieldToday } from '@zafral/domain/fields/cropCycle.js';
import { completeTask } from '@zafral/domain/tasks/taskAggregate.js';
import { isAreaComplete } from '@zafral/domain/tasks/taskStatus.js';
import { useState } from 'react';
import { useDevice } from '../../../services/device/DeviceProvider.js';

/**
 * `requestCompletion(aggregate, field)` resolves to the completed aggregate. Short of the planned area it first sets
 * `closeRequest`, the props of a CloseSheet, and resolves to null if the user declines there.
 */
export function useTaskCompletion() {
  const { clock } = useDevice();
  const [closeRequest, setCloseRequest] = useState(null);

  async function requestCompletion(aggregate, field) {
    const totals = isAreaComplete(aggregate.task)
      ? aggregate.inputs.map(({ totalQty }) => totalQty)
      : await new Promise((onAnswer) => setCloseRequest({ aggregate, onAnswer }));
    setCloseRequest(null);
    return (
      totals && completeTask(aggregate, { totals, today: getFieldToday(field, clock.now()), timeZone: field.timeZone })
    );
  }

  return { requestCompletion, closeRequest };
}
