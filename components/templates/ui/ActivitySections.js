import { ANCHORS } from '@zafral/domain/records/enums.js';
import { useTranslation } from 'react-i18next';
import { getTaskTitle, TASK_TYPE_APPEARANCE } from '../../tasks/index.js';
import { ListGroup, ListRow, Section } from '../../ui/index.js';

function describeOffset({ anchor, offsetDays }, t) {
  const direction = offsetDays < 0 ? 'before' : 'after';
  const event = anchor === 'planting' ? 'planting' : 'cut';
  return t(`offsets.${event}.${offsetDays === 0 ? 'sameDay' : direction}`, { count: Math.abs(offsetDays) });
}

/**
 * A template's `items` by anchor, in date order. An editor passes `getRowProps(item, title)`, and
 * `renderLastRow(anchor)`, which also keeps the sections without items.
 */
export function ActivitySections({ items, getRowProps, renderLastRow }) {
  const { t } = useTranslation('calendar');

  function renderRow(item) {
    const title = getTaskTitle({ title: item.title, type: item.taskType }, t);
    return (
      <ListRow
        key={item.itemId}
        {...TASK_TYPE_APPEARANCE[item.taskType]}
        title={title}
        subtitle={describeOffset(item, t)}
        {...getRowProps?.(item, title)}
      />
    );
  }

  return ANCHORS.map((anchor) => {
    const anchorItems = items
      .filter((item) => item.anchor === anchor)
      .sort((first, second) => first.offsetDays - second.offsetDays);
    if (anchorItems.length === 0 && !renderLastRow) return null;
    return (
      <Section key={anchor} title={t(`sections.${anchor}.title`)} description={t(`sections.${anchor}.description`)}>
        <ListGroup>
          {anchorItems.map(renderRow)}
          {renderLastRow?.(anchor)}
        </ListGroup>
      </Section>
    );
  });
}
