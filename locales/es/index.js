import vocabulary from '@zafral/domain/vocabulary/es.js';
import alerts from './alerts.js';
import auth from './auth.js';
import calendar from './calendar.js';
import common from './common.js';
import errors from './errors.js';
import farms from './farms.js';
import fields from './fields.js';
import harvest from './harvest.js';
import home from './home.js';
import imports from './imports.js';
import inspections from './inspections.js';
import layers from './layers.js';
import map from './map.js';
import privacy from './privacy.js';
import reports from './reports.js';
import resources from './resources.js';
import search from './search.js';
import settings from './settings.js';
import sync from './sync.js';
import tasks from './tasks.js';
import today from './today.js';
import weather from './weather.js';
import yieldText from './yield.js';

export default {
  vocabulary,
  alerts,
  auth,
  calendar,
  common,
  errors,
  farms,
  fields,
  harvest,
  home,
  imports,
  inspections,
  layers,
  map,
  privacy,
  reports,
  resources,
  search,
  settings,
  sync,
  tasks,
  today,
  weather,
  yield: yieldText,
};
