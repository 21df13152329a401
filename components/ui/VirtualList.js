import { memo, useCallback } from 'react';
import { FlatList } from 'react-native';

const ListItem = memo(function ListItem({ renderItem, item, index }) {
  return renderItem({ item, index });
});

/**
 * A FlatList that renders one viewport ahead. Its rows are memoised, because react-native-web renders every mounted
 * row again for each batch and scroll step. `renderItem` receives `{item, index}`.
 */
export function VirtualList({ renderItem, ...listProps }) {
  const renderListItem = useCallback(
    ({ item, index }) => <ListItem renderItem={renderItem} item={item} index={index} />,
    [renderItem],
  );
  return <FlatList windowSize={3} {...listProps} renderItem={renderListItem} />;
}
