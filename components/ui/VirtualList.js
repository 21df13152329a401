import { memo, useCallback, useDeferredValue } from 'react';
import { FlatList } from 'react-native';

const ListItem = memo(function ListItem({ renderItem, item, index }) {
  return renderItem({ item, index });
});

function DeferredListItem({ item, ...itemProps }) {
  return <ListItem {...itemProps} item={useDeferredValue(item)} />;
}

const getIndexKey = (_item, index) => String(index);

/**
 * A FlatList that renders one viewport ahead. Its rows are memoised, because react-native-web renders every mounted
 * row again for each batch and scroll step. `renderItem` receives `{item, index}`.
 *
 * `recyclesRows` suits a list whose items are replaced on each keystroke: mounted rows take the new items, those past
 * `initialNumToRender` after the first paint. `renderItem` must then be memoised, and a row must key its state by item.
 */
export function VirtualList({ renderItem, recyclesRows = false, ...listProps }) {
  const firstDeferredIndex = recyclesRows ? listProps.initialNumToRender : Infinity;
  const renderListItem = useCallback(
    ({ item, index }) => {
      const Item = index >= firstDeferredIndex ? DeferredListItem : ListItem;
      return <Item renderItem={renderItem} item={item} index={index} />;
    },
    [firstDeferredIndex, renderItem],
  );
  return (
    <FlatList
      windowSize={3}
      {...(recyclesRows && { keyExtractor: getIndexKey })}
      {...listProps}
      renderItem={renderListItem}
    />
  );
}
