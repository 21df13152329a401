import { useCallback } from 'react';
import { View } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { SCROLL_PROPS } from './ScrollArea.js';
import { VirtualList } from './VirtualList.js';

export function ScreenList({
  renderItem,
  gap = spacing.md,
  empty,
  footer,
  header,
  columnStyle,
  paddingBottom,
  ...listProps
}) {
  const renderRow = useCallback(
    (row) => <View style={[columnStyle, { paddingBottom: gap }]}>{renderItem(row)}</View>,
    [columnStyle, gap, renderItem],
  );
  return (
    <VirtualList
      initialNumToRender={10}
      // Android would detach a row that the keyboard covers, which dismisses the row's open sheet.
      removeClippedSubviews={false}
      {...SCROLL_PROPS}
      ListHeaderComponent={header}
      ListEmptyComponent={empty ? <View style={columnStyle}>{empty}</View> : null}
      ListFooterComponent={footer ? <View style={columnStyle}>{footer}</View> : null}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}
