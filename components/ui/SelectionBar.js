import { useTranslation } from 'react-i18next';
import { useIsDesktop } from '../../services/theme/index.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useHardwareBack } from './useHardwareBack.js';

/** The first row of a list's footer while `selection` (see useSelection) is active. */
export function SelectionBar({ selection: { isAllSelected, toggleAll, stopSelecting }, countLabel }) {
  const { t } = useTranslation('common', { keyPrefix: 'selection' });
  useHardwareBack(stopSelecting);
  return (
    <Row wrap gap={0} flex={useIsDesktop()}>
      <IconButton icon="close" label={t('stop')} onPress={stopSelecting} />
      <Text aria-live="polite" variant="bodyStrong" style={{ flexGrow: 1 }}>
        {countLabel}
      </Text>
      <Button compact variant="ghost" label={t(isAllSelected ? 'none' : 'all')} onPress={toggleAll} />
    </Row>
  );
}
