import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.js';
import { ListRow } from './ListRow.js';
import { ScrollArea } from './ScrollArea.js';
import { Sheet } from './Sheet.js';

/** An overflow button for `actions` (`{label, icon, tone, onPress}`). Falsy entries are skipped. */
export function ActionMenu({ title, label, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) return null;

  return (
    <>
      <IconButton icon="dots-horizontal" label={label ?? t('actions.more')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} scroll={false} title={title ?? t('actions.more')} onClose={() => setIsOpen(false)}>
        <ScrollArea>
          {availableActions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              tone={action.tone}
              hasChevron={false}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </ScrollArea>
      </Sheet>
    </>
  );
}
