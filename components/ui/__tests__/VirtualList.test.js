import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { VirtualList } from '../VirtualList.js';

test('recycled rows show new items without mounting again', () => {
  const onMount = jest.fn();
  function Row({ item }) {
    useLayoutEffect(() => onMount(), []);
    return <Text>{item.id}</Text>;
  }
  const renderItem = ({ item }) => <Row item={item} />;
  const buildList = (ids) => (
    <VirtualList recyclesRows initialNumToRender={3} data={ids.map((id) => ({ id }))} renderItem={renderItem} />
  );
  render(buildList(['a', 'b', 'c']));
  screen.rerender(buildList(['d', 'a']));
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['d', 'a']);
  expect(onMount).toHaveBeenCalledTimes(3);
});
