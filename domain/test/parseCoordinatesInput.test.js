import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinateLines, parseCoordinatesInput } from '../input/parseCoordinatesInput.js';

test('parses each usual notation of one position', () => {
  const inputs = [
    '14.25, -90.75',
    ' (14.25,-90.75) ',
    '14.25\t−90.75',
    '14,25 -90,75',
    '14,25; -90,75',
    '14,25, -90,75',
    '14,25,-90,75',
    '14.25N 90.75W',
    '14,25° N, 90,75° O',
    '14.25 norte 90.75 oeste',
    '90.75 W 14.25 N',
    '14.25 N, -90.75 W',
    `14°15'00.0"N 90°45'00.0"W`,
    '14º15′0″, -90º45′0″',
    'N 14 15.000 W 090 45.000',
    'lat: 14.25 lng: -90.75',
    'Longitud -90,75 Latitud 14,25',
    'Lat. 14.25 N, Long. 90.75 W',
    'geo:14.25,-90.75?z=15',
    'https://maps.example/maps/@14.25,-90.75,15z',
    'https://maps.example/?q=14.25%2C-90.75',
    'https://maps.example/place/x/@14.1,-90.1,15z/data=!3d14.25!4d-90.75',
  ];
  for (const input of inputs) assert.deepEqual(parseCoordinatesInput(input), { position: [-90.75, 14.25] }, input);
});

test('reads three commas as two decimal values, and keeps the sign of zero degrees', () => {
  assert.deepEqual(parseCoordinatesInput('14,25,100,5').position, [100.5, 14.25]);
  assert.deepEqual(parseCoordinatesInput(`-0°30', 34°15'`).position, [34.25, -0.5]);
});

test('names the cause of invalid input', () => {
  const unreadable = [
    '',
    '14.25',
    '14,25',
    'farm',
    '14.25, -90.75, 30',
    '14N 15S',
    `14°75'N 90°W`,
    '-14N 90W',
    '1.2.3 4',
  ];
  for (const input of unreadable) assert.equal(parseCoordinatesInput(input).error, 'coordinates_unreadable', input);
  assert.equal(parseCoordinatesInput('-90.75, 14.25').error, 'latitude_out_of_range');
  assert.equal(parseCoordinatesInput('14.25, 190').error, 'longitude_out_of_range');
});

test('parses a position per line and reports the number of an invalid line', () => {
  assert.equal(parseCoordinateLines('1.5, 2\r\n\n3, 4.5\n').positions.join(' '), '2,1.5 4.5,3');
  assert.deepEqual(parseCoordinateLines('1.5, 2\n\nx'), { error: 'coordinates_unreadable', lineNumber: 3 });
});

test('parses its own output', () => {
  assert.deepEqual(parseCoordinatesInput(formatCoordinates([-47.123456, -21.5])).position, [-47.123456, -21.5]);
});
