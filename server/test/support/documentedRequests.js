// A valid request for each operation of the OpenAPI document, as `{path, query, body, parts, file}`.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { Validator } from '@cfworker/json-schema';
import Papa from 'papaparse';

import { COLLECTION_TYPES } from '../../records/routes.js';
import { createAccountRequests } from './accountRequests.js';
import { createFeature, createSquare } from './importFiles.js';
import { createImage, createSample, FARM_TYPE_NAMES, storeSamples, uploadPhoto } from './recordRequests.js';
import { serializeJson, serializeText } from './requestEdits.js';
import { generateEmail, TEST_PASSWORD } from './startTestServer.js';

const IMAGE = await createImage('jpeg', 16, 16).toBuffer();
const SAMPLE_TYPE_NAMES = ['member', ...FARM_TYPE_NAMES.filter((name) => name !== 'photo')];

/** Creates an organisation with a record of each type. Returns `{server, owner, client, ids}`. */
export async function createSampleOrganization(server) {
  const owner = await server.signUpOwner();
  const client = server.createClient(owner);
  const ids = await storeSamples(server, owner, SAMPLE_TYPE_NAMES, { organization: owner.organization.id });
  ids.photo = (await uploadPhoto(client, { inspectionId: ids.inspection }, IMAGE).expect(201)).body.id;
  return { server, owner, client, ids };
}

async function buildDecision({ server, owner, client, ids }) {
  const { field: id } = await storeSamples(server, owner, ['field', 'fieldPlan'], ids);
  return { path: { id, itemId: (await client.get(`/fields/${id}/calendar`)).body.items[0].id } };
}

const buildWithNewSession = async ({ server }) => ({ session: await server.signUpOwner() });

// By operationId, where the sample record of the path's collection is not enough.
const REQUEST_BUILDERS = {
  signUp: () => ({ body: { email: generateEmail(), password: TEST_PASSWORD, organizationName: 'Farm' } }),
  logIn: ({ owner }) => ({ body: { email: owner.member.email, password: TEST_PASSWORD } }),
  requestCode: () => ({ body: { email: generateEmail() } }),
  async verifyCode({ server }) {
    const email = generateEmail();
    return { body: { email, code: await createAccountRequests(server).requestCode(email) } };
  },
  logOut: buildWithNewSession,
  deleteAccount: buildWithNewSession,
  inviteMember: () => ({ body: { email: generateEmail(), role: 'technician' } }),
  registerDevice: () => ({ body: { token: 'device', platform: 'android' } }),
  sync: async ({ client }) => {
    const sentAt = new Date().toISOString();
    return { body: { sentAt, cursor: (await client.post('/sync').send({ sentAt })).body.cursor, mutations: [] } };
  },
  createFieldPlan: async ({ server, owner, ids }) => ({
    body: { fieldId: (await storeSamples(server, owner, ['field'], ids)).field },
  }),
  planFieldCalendar: ({ ids }) => ({ body: { templateId: ids.planTemplate } }),
  acceptCalendarItem: buildDecision,
  dismissCalendarItem: buildDecision,
  exportRecords: ({ ids }) => ({ path: { id: ids.farm, name: 'all', format: 'xlsx' } }),
  uploadPhoto: ({ ids }) => ({
    parts: { id: randomUUID(), inspectionId: ids.inspection, takenAt: '2024-03-04T10:31:00Z', file: '<image>' },
  }),
  importFields(_organization, index) {
    const properties = { name: `F${index}`, plot: 'P', variety: 'V', planted: '2024-01-15', ratoon: 1, spacing: 1.5 };
    const file = { type: 'FeatureCollection', crs: null, features: [createFeature(properties, createSquare())] };
    return { parts: { options: { columnMapping: { name: 'name' }, defaultValues: { plot: 'Q', ratoon: 0 } }, file } };
  },
  importDeliveries(_organization, index) {
    const header = ['Ticket', 'Field', 'Date', 'Gross (kg)', 'Tare (kg)', 'Truck'];
    const file = [header, [`I-${index}`, 'Field 0', '2024-12-11', 30_000, 10_000, 'A1']];
    return { parts: { options: { defaultValues: { truck: 'A2', date: '2024-12-12' } }, file } };
  },
};

export async function buildValidRequest(organization, { path, method, operationId, requestBody }, index) {
  const { server, owner } = organization;
  const type = COLLECTION_TYPES.find(({ collection }) => collection === path.split('/')[1]);
  const ids =
    type && method === 'delete'
      ? await storeSamples(server, owner, [type.name], organization.ids, index)
      : organization.ids;
  const request = { query: {} };
  if (path.includes('{id}')) request.path = { id: ids[type.name] };
  if (requestBody?.content['application/json'])
    request.body = type ? createSample(type.name, ids, {}, index).record : {};
  if (type?.name === 'alert' && request.body) request.body.state = 'acknowledged';
  return { ...request, ...(await REQUEST_BUILDERS[operationId]?.(organization, index)) };
}

/** The JSON Schema of a request of `operation`. */
export function describeRequest({ parameters, requestBody }) {
  const describeParameters = (location) => ({
    properties: Object.fromEntries(
      parameters.filter((parameter) => parameter.in === location).map(({ name, schema }) => [name, schema]),
    ),
  });
  const [{ schema } = {}] = Object.values(requestBody?.content ?? {});
  return {
    path: describeParameters('path'),
    query: describeParameters('query'),
    body: schema,
    parts: schema,
  };
}

function serializeFile(file) {
  if (file === '<image>') return IMAGE;
  if (!Array.isArray(file)) return Buffer.from(serializeJson(file));
  return Buffer.from(Papa.unparse(file.map((row) => [row].flat().map(serializeText))));
}

export function sendRequest(client, operation, { path, query, body, parts }) {
  const listEntries = (values) => Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
  const url = operation.path.replace(/{(\w+)}/g, (_text, name) =>
    encodeURIComponent(serializeText(path?.[name]) || ' '),
  );
  const queryEntries = listEntries(query).map(([name, value]) => [name, serializeText(value)]);
  const request = client[operation.method](`${url}?${new URLSearchParams(queryEntries)}`);
  for (const [name, value] of listEntries(parts)) {
    if (name === 'file') request.attach(name, serializeFile(value), 'upload.dat');
    else request.field(name, serializeText(value));
  }
  return body === undefined ? request : request.type('json').send(serializeJson(body));
}

const validatorsByContent = new WeakMap();

/** Asserts that `value` matches the JSON schema of a request body or a response of `document`. */
export function assertMatchesContent({ components }, { content }, value) {
  if (!validatorsByContent.has(content)) {
    const schema = { ...content['application/json'].schema, components };
    validatorsByContent.set(content, new Validator(schema, { defaultDraft: '2020-12' }));
  }
  assert.deepEqual(validatorsByContent.get(content).validate(value).errors, []);
}
