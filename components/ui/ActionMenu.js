import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../services/theme/index.js';
import { radius, sizes, spacing } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { ListRow } from './ListRow.js';
import { Popover } from './Popover.js';
import { ScrollArea } from './ScrollArea.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function PopoverMenu({ title, actions, ...popoverProps }) {
  return (
    <Popover label={title} {...popoverProps}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.item}>
          <Icon name={icon} size={20} color={tone ?? 'muted'} />
          <Text variant="label" color={tone === 'danger' ? tone : 'text'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Popover>
  );
}

function SheetMenu({ title, actions, onClose }) {
  return (
    <Sheet visible scroll={false} title={title} onClose={onClose}>
      <ScrollArea>
        {actions.map(({ label, icon, tone, onPress }) => (
          <ListRow key={label} title={label} icon={icon} tone={tone} hasChevron={false} onPress={onPress} />
        ))}
      </ScrollArea>
    </Sheet>
  );
}

/** An overflow button for `actions` (`{label, icon, tone, onPress}`). Falsy entries are skipped. */
export function ActionMenu({ title, label, actions }) {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const buttonRef = useRef(null);
  const [openMenu, setOpenMenu] = useState(null);
  const closeMenu = () => setOpenMenu(null);
  const menuActions = actions.filter(Boolean).map((action) => ({
    ...action,
    onPress() {
      closeMenu();
      action.onPress();
    },
  }));
  if (menuActions.length === 0) return null;

  const openPopover = () =>
    buttonRef.current.measureInWindow((left, top, width, height) =>
      setOpenMenu({ anchor: { right: left + width, top, bottom: top + height } }),
    );
  const Menu = openMenu?.anchor ? PopoverMenu : SheetMenu;
  return (
    <View ref={buttonRef} collapsable={false}>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('actions.more')}
        onPress={isDesktop ? openPopover : () => setOpenMenu({})}
      />
      {openMenu && <Menu {...openMenu} title={title ?? t('actions.more')} actions={menuActions} onClose={closeMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    outlineOffset: -2,
  },
});
