import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { computeTicks } from '../charts/scales.js';
import { BarChart, DateInput, LineChart, NumberInput, Select, Stepper } from '../index.js';

/** Renders `Input` with its value in state, and returns the mock that receives each change. */
async function renderInput(Input, { initialValue = null, language, ...inputProps }) {
  const onChange = jest.fn();
  function StatefulInput() {
    const [value, setValue] = useState(initialValue);
    return <Input label="Value" {...inputProps} value={value} onChange={onChange.mockImplementation(setValue)} />;
  }
  await renderWithProviders(<StatefulInput />, { language });
  return onChange;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function pickDate(date) {
  pressButton(/^Value/);
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type: 'set' }, date));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, date);
    pressButton('Done');
  }
}

test('NumberInput keeps the typed text and shows the value that it understood', async () => {
  const onChange = await renderInput(NumberInput, { unit: 'kg', language: 'es' });
  fireEvent.changeText(screen.getByLabelText('Value'), '30.000');
  expect(onChange).toHaveBeenLastCalledWith(30000);
  expect(screen.getByDisplayValue('30.000')).toBeOnTheScreen();
  expect(screen.getByText('Se leyó como 30000 kg')).toBeOnTheScreen();
});

test("the only separator key of an iPhone's keypad is decimal in any language", async () => {
  const onChange = await renderInput(NumberInput, { language: 'es' });
  for (const key of '1.125') {
    const input = screen.getByLabelText('Value');
    fireEvent.changeText(input, input.props.value + key);
  }
  expect(onChange).toHaveBeenLastCalledWith(Platform.OS === 'ios' ? 1.125 : 1125);
});

test('NumberInput reports unparsable text after it loses focus', async () => {
  const onChange = await renderInput(NumberInput, {});
  fireEvent(screen.getByLabelText('Value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Value'), '1,2,3');
  expect(onChange).toHaveBeenLastCalledWith('1,2,3');
  expect(screen.queryByText(/not a number/)).toBeNull();
  fireEvent(screen.getByLabelText('Value'), 'blur');
  expect(screen.getByText(/not a number/)).toBeOnTheScreen();
});

test('Stepper adds decimal steps exactly and stops at its maximum', async () => {
  const onChange = await renderInput(Stepper, { initialValue: 0.2, step: 0.1, max: 0.35 });
  pressButton('Increase Value');
  pressButton('Increase Value');
  expect(onChange.mock.calls).toEqual([[0.3], [0.35]]);
  expect(screen.getByRole('button', { name: 'Increase Value' })).toBeDisabled();
});

test('DateInput returns the picked calendar day', async () => {
  const onChange = await renderInput(DateInput, {});
  pickDate(new Date(2026, 2, 10, 23, 30));
  expect(onChange).toHaveBeenLastCalledWith('2026-03-10');
  expect(screen.getByText('Mar 10, 2026')).toBeOnTheScreen();
});

test('DateInput edits an instant in the given time zone', async () => {
  const onChange = await renderInput(DateInput, {
    mode: 'datetime',
    timeZone: 'America/Bogota',
    initialValue: '2026-03-10T02:00:00.000Z',
  });
  expect(screen.getByText('Mar 9, 2026')).toBeOnTheScreen();
  pickDate(new Date(2026, 2, 5, 12));
  expect(onChange).toHaveBeenLastCalledWith('2026-03-06T02:00:00.000Z');
});

test('Select renders a window of 2,000 options and searches them without accents', async () => {
  const options = Array.from({ length: 2000 }, (_item, index) => ({ value: index, label: `Tablón ${index}` }));
  const onChange = await renderInput(Select, { options });
  pressButton(/^Value/);
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  fireEvent.changeText(screen.getByLabelText('Search'), 'tablon 1999');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenLastCalledWith(1999);
});

test('Select accepts free text', async () => {
  const onChange = await renderInput(Select, { options: [], allowFreeText: true });
  pressButton(/^Value/);
  fireEvent.changeText(screen.getByLabelText('Search or type your own'), ' V99-236 ');
  fireEvent.press(screen.getByText('Use “V99-236”'));
  expect(onChange).toHaveBeenLastCalledWith('V99-236');
});

test.each([
  ['BarChart', <BarChart key="bar" title="Hours" unit="h" data={[{ label: '1', value: 0 }]} />],
  ['LineChart', <LineChart key="line" title="Hours" unit="h" series={[{ points: [{ x: 1, y: 0 }] }]} />],
])('%s summarises its data and draws a single zero value', async (_name, chart) => {
  await renderWithProviders(chart);
  fireEvent(screen.getByLabelText('Hours. 1: 0 h'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const coordinates = screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props.x, props.y, props.cx, props.cy])
    .filter((value) => typeof value === 'number');
  expect(coordinates.length).toBeGreaterThan(0);
  expect(coordinates.every(Number.isFinite)).toBe(true);
});

test('chart ticks are round and include zero', () => {
  expect(computeTicks([37, 96])).toEqual([0, 50, 100]);
  expect(computeTicks([-3, 4])).toEqual([-4, -2, 0, 2, 4]);
});
