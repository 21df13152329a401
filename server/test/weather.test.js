import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, test } from 'node:test';

import { FORECAST_MAX_AGE_MS } from '@zafral/domain/weather/forecast.js';

import { createWeatherSource } from '../weather/createWeatherSource.js';
import { storeFarm } from './support/alertFixtures.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { startTestServer } from './support/startTestServer.js';

const CENTER = { centerLat: 9.5512347, centerLng: -69.1987653 };
const DAILY = {
  time: ['2024-03-11', '2024-03-12'],
  temperature_2m_max: [33.1, null],
  temperature_2m_min: [21.4, 0],
  precipitation_probability_max: [0, null],
  wind_speed_10m_max: [3.2, null],
};
const EXPECTED_DAYS = [
  { date: '2024-03-11', tMax: 33.1, tMin: 21.4, rainProbPct: 0, windMs: 3.2 },
  { date: '2024-03-12', tMax: null, tMin: 0, rainProbPct: null, windMs: null },
];

const createJsonHandler = (status, body) => (response) => response.writeHead(status).end(JSON.stringify(body));
const FAILURE_HANDLERS = {
  'status 400': createJsonHandler(400, { error: true, reason: `Invalid latitude ${CENTER.centerLat}` }),
  'status 429': createJsonHandler(429, { error: true, reason: 'Limit exceeded' }),
  'broken JSON': (response) => response.end(`{"latitude":${CENTER.centerLat},`),
  'no days': createJsonHandler(200, { daily: { ...DAILY, time: [] } }),
  'a reading of another type': createJsonHandler(200, { daily: { ...DAILY, wind_speed_10m_max: ['3.2', '1'] } }),
  'a closed connection': (response) => response.destroy(),
  'no answer': () => {},
  'a body that never ends': (response) => response.write('{'),
};

let handleRequest;
let queries;
const source = createServer((request, response) => {
  queries.push(Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams));
  handleRequest(response);
}).listen(0, '127.0.0.1');
await once(source, 'listening');

const { logger, ...log } = createRecordingLogger();
const weatherUrl = `http://127.0.0.1:${source.address().port}/v1/forecast?models=gfs`;
const server = await startTestServer({ logger, weatherSource: createWeatherSource({ weatherUrl, timeoutMs: 1500 }) });
after(async () => {
  source.close().closeAllConnections();
  await server.stop();
});
beforeEach(() => {
  handleRequest = createJsonHandler(200, { daily: DAILY });
  queries = [];
});

const owner = await server.signUpOwner();
const client = server.createClient(owner);
const createFarm = async () => (await storeFarm(server, owner, { farm: CENTER })).farm;
const getWeather = (farmId) => client.get(`/farms/${farmId}/weather`);

test("requests the farm's centre in metres per second, keeps nulls, and caches for three hours", async () => {
  const farmId = await createFarm();
  server.clock.advanceTime(0);
  const expectedForecast = { fetchedAt: new Date(server.clock.now()).toISOString(), days: EXPECTED_DAYS };
  await getWeather(farmId).expect(200, expectedForecast);
  server.clock.advanceTime(FORECAST_MAX_AGE_MS - 1);
  await getWeather(farmId).expect(200, expectedForecast);
  assert.deepEqual(queries, [
    {
      models: 'gfs',
      latitude: '9.5512347',
      longitude: '-69.1987653',
      timezone: 'America/Caracas',
      forecast_days: '7',
      wind_speed_unit: 'ms',
      daily: 'temperature_2m_max,temperature_2m_min,precipitation_probability_max,wind_speed_10m_max',
    },
  ]);

  server.clock.advanceTime(1);
  assert.equal(Date.parse((await getWeather(farmId)).body.fetchedAt), server.clock.now());
  await getWeather(farmId).expect(200);
  assert.equal(queries.length, 2);
});

for (const [failureName, failureHandler] of Object.entries(FAILURE_HANDLERS)) {
  test(`${failureName} gives the stale cache, or 503 with none, and logs no position`, async () => {
    const [cachedFarmId, uncachedFarmId] = [await createFarm(), await createFarm()];
    const { body: cachedForecast } = await getWeather(cachedFarmId).expect(200);
    server.clock.advanceTime(FORECAST_MAX_AGE_MS);
    handleRequest = failureHandler;

    const [{ body }] = await Promise.all([
      getWeather(uncachedFarmId).expect(503).expect('Retry-After', '60'),
      getWeather(cachedFarmId).expect(200, cachedForecast),
    ]);
    assert.equal(body.error.code, 'weather_unavailable');
    assert.match(JSON.stringify(log), /WEATHER_URL/);
    assert.doesNotMatch(JSON.stringify(log), /5512347|1987653/);
  });
}

test("moving the farm's centre discards the cache, and renaming the farm does not", async () => {
  const farmId = await createFarm();
  await getWeather(farmId).expect(200);
  handleRequest = FAILURE_HANDLERS['status 429'];
  await client.patch(`/farms/${farmId}`).send({ name: 'Renamed' }).expect(200);
  await getWeather(farmId).expect(200);
  await client.patch(`/farms/${farmId}`).send({ centerLat: 10 }).expect(200);
  await getWeather(farmId).expect(503);
});

test("another organisation's farm is not found", async () => {
  const farmId = await createFarm();
  await server
    .createClient(await server.signUpOwner())
    .get(`/farms/${farmId}/weather`)
    .expect(404);
  assert.deepEqual(queries, []);
});

test('the source rejects when WEATHER_URL is not set', () =>
  assert.rejects(createWeatherSource({}).fetchDays({ lat: 0, lng: 0, timeZone: 'UTC' }), /WEATHER_URL is not set/));
