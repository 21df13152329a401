import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';

const farmId = randomUUID();
const plotIds = [randomUUID(), randomUUID()];

/** Three fields in a row, 330 m apart; the first two share a plot. `center` is inside each. */
export const FIELDS = ['12', '2', 'Cañaveral'].map((name, index) => ({
  id: randomUUID(),
  name,
  plotId: plotIds[Math.floor(index / 2)],
  center: { lat: 3.5, lng: -76.3 + index * 0.003 },
}));

const createBoundary = ({ lat, lng }) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([east, north]) => [lng + east * 0.001, lat + north * 0.001]);

export const FARM_CHANGES = [
  createRecord('farm', { id: farmId, name: 'La Vega', centerLat: 3.5, centerLng: -76.3, timeZone: 'America/Bogota' }),
  createRecord('plot', { id: plotIds[0], farmId, name: 'Norte' }),
  createRecord('plot', { id: plotIds[1], farmId, name: 'Sur' }),
  ...FIELDS.map(({ center, ...field }) =>
    createRecord('field', { ...field, boundary: createBoundary(center), rowSpacingM: 1.5, plantingDate: '2025-11-01' }),
  ),
];

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
