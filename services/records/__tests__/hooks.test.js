import { NavigationContext } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { useRecordQuery, useRecords, useSyncStatus } from '../hooks.js';

function createNavigation() {
  const focusListeners = new Set();
  let isFocused = true;
  return {
    isFocused: () => isFocused,
    addListener(_eventName, listener) {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
    setFocused(value) {
      isFocused = value;
      if (value) focusListeners.forEach((listener) => listener());
    },
  };
}

function CrewCounts({ onRender }) {
  onRender();
  const counts = [useRecords('crew').length, useRecordQuery('crew', {}).records.length, useSyncStatus().pendingCount];
  return <Text>{counts.join()}</Text>;
}

test('a covered screen does not render for a save, and shows it once it is focused', async () => {
  const navigation = createNavigation();
  const onRender = jest.fn();
  const { store } = await renderWithProviders(
    <NavigationContext value={navigation}>
      <CrewCounts onRender={onRender} />
    </NavigationContext>,
  );
  const saveCrew = (name) => act(() => store.save([createRecord('crew', { name })]));
  await saveCrew('Crew 1');
  expect(screen.getByText('1,1,1')).toBeOnTheScreen();

  navigation.setFocused(false);
  onRender.mockClear();
  await saveCrew('Crew 2');
  await saveCrew('Crew 3');
  expect(onRender).not.toHaveBeenCalled();

  await act(async () => navigation.setFocused(true));
  expect(screen.getByText('3,3,3')).toBeOnTheScreen();
});
