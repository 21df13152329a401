import { Card } from '../../ui/index.js';
import { TaskRow } from './TaskRow.js';

/** A TaskRow in a card of its own. */
export function TaskCard(rowProps) {
  return (
    <Card padded={false}>
      <TaskRow {...rowProps} />
    </Card>
  );
}
