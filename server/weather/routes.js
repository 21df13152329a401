import { Router } from 'express';

import { requireRecord } from '../records/requireRecord.js';
import { getForecast } from './getForecast.js';

export function createWeatherRouter(dependencies) {
  return Router().get('/farms/:id/weather', async ({ actor, params }, response) => {
    const farm = await requireRecord(dependencies.repositories, actor, 'farm', params.id);
    response.json(await getForecast(dependencies, farm));
  });
}
