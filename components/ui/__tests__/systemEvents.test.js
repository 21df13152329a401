import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { SelectionBar, SwitchRow } from '../index.js';
import { KeyboardArea } from '../KeyboardArea.js';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

const emitEvent = (name, event) => act(async () => DeviceEventEmitter.emit(name, event));
const emitKeyboardEvent = (change, endCoordinates) =>
  emitEvent(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, { endCoordinates });

test('KeyboardArea keeps no padding after the keyboard closes', async () => {
  await renderWithProviders(<KeyboardArea testID="area" />);
  const layout = { x: 0, y: 0, width: 400, height: WINDOW_HEIGHT };
  await act(() => fireEvent(screen.getByTestId('area'), 'layout', { persist: jest.fn(), nativeEvent: { layout } }));

  await emitKeyboardEvent('Show', { screenY: WINDOW_HEIGHT - 300, height: 300 });
  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: 300 });
  await emitKeyboardEvent('Hide', { screenY: WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT, height: 0 });
  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: 0 });
});

test("Android's Back ends a selection", async () => {
  const stopSelecting = jest.fn();
  await renderWithProviders(<SelectionBar selection={{ stopSelecting }} countLabel="2 selected" />);
  await emitEvent('hardwareBackPress');
  expect(stopSelecting).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a switch has a native accessible name', async () => {
  await renderWithProviders(<SwitchRow label="Partial cut" value />);
  expect(screen.getByLabelText('Partial cut')).toHaveProp('accessibilityLabel', 'Partial cut');
});
