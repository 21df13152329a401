import { read } from '@e965/xlsx';

/** Resolves to the supertest response for `path`, such as 'fields.csv?language=es'. Its `body` is a Buffer. */
export const requestExport = (client, farmId, path) =>
  client.get(`/farms/${farmId}/exports/${path}`).responseType('blob').expect(200);

/** Resolves to the lines of a CSV export, without its byte order mark. */
export async function requestCsvLines(...requestArguments) {
  const { body } = await requestExport(...requestArguments);
  return new TextDecoder().decode(body).split('\r\n').slice(0, -1);
}

export const parseWorkbook = (bytes) => read(bytes, { dense: true, cellNF: true, WTF: true });
