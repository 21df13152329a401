import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { SSF } from '@e965/xlsx';
import { EXPORTS, MEDIA_TYPES } from '@zafral/domain/exports/catalog.js';
import Papa from 'papaparse';

import { parseWorkbook, requestCsvLines, requestExport } from './support/exportRequests.js';
import {
  createSample,
  FARM_TYPE_NAMES,
  LAND_TYPE_NAMES,
  storeChanges,
  storeSamples,
} from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
server.clock.setTime(Date.parse('2025-01-10T02:00:00Z'));
const owner = await server.signUpOwner({ name: 'Owner', language: 'es' });
const client = server.createClient(owner);
const ids = await storeSamples(server, owner, FARM_TYPE_NAMES);

const EXPECTED_LINES = {
  fields: {
    en: [
      'Plot,Field,Area (ha),Variety,Planting date,Last cut date,Ratoon,Row spacing (m),Age (days),Stage,Status,Last inspection,Pest high,Irrigation priority',
      'Plot 0,Field 0,10.93,CP 72-2086,2024-01-15,2024-12-10,1,1.5,30,Establishment,Harvesting,2024-03-04 10:30,No,High',
    ],
    es: [
      'Lote;Tablón;Área (ha);Variedad;Fecha de siembra;Fecha del último corte;Soca;Distancia entre surcos (m);Edad (días);Etapa;Estado;Último monitoreo;Plaga alta;Prioridad de riego',
      'Plot 0;Field 0;10,93;CP 72-2086;2024-01-15;2024-12-10;1;1,5;30;Brotación;En cosecha;2024-03-04 10:30;No;Alta',
    ],
  },
  inspections: {
    en: [
      'Date,Plot,Field,Stems sampled,Stems with spittle,Candelilla incidence (%),Nymphs,Nymphs per stem,Adults per trap,Damage grade (1–5),Pest high,Leaf rolling (0–3),Soil moisture,Wilting starts at,Irrigation priority,Weeds,Pests,Diseases,Notes,Latitude,Longitude,GPS accuracy (m),Recorded by',
      '2024-03-04 10:30,Plot 0,Field 0,50,12,24,20,0.4,,2,Yes,2,Dry,,High,"Cyperus rotundus (Low, 12.5%)",Diatraea (Medium),"Rust (Low, 4%)","Caña ""norte"" 0",9.551,-69.199,6,Owner',
    ],
    es: [
      'Fecha;Lote;Tablón;Tallos muestreados;Tallos con salivazo;Incidencia de candelilla (%);Ninfas;Ninfas por tallo;Adultos por trampa;Grado de daño (1–5);Plaga alta;Enrollamiento (0–3);Humedad del suelo;Hora de marchitez;Prioridad de riego;Malezas;Plagas;Enfermedades;Notas;Latitud;Longitud;Precisión del GPS (m);Registrado por',
      '2024-03-04 10:30;Plot 0;Field 0;50;12;24;20;0,4;;2;Sí;2;Seco;;Alta;"Cyperus rotundus (Baja, 12,5%)";Diatraea (Media);"Rust (Baja, 4%)";"Caña ""norte"" 0";9,551;-69,199;6;Owner',
    ],
  },
  tasks: {
    en: [
      'Due date,Plot,Field,Task,Type,Status,Overdue,Planned area (ha),Done area (ha),Completed,Crew,Assigned to,Machine,Implement,Recorded by',
      '2024-03-10,Plot 0,Field 0,Task 0,Fertilisation,In progress,Yes,5,1.5,,Crew 0,,Tractor 0,Sprayer 0,Owner',
    ],
    es: [
      'Fecha prevista;Lote;Tablón;Labor;Tipo;Estado;Atrasada;Área planificada (ha);Área realizada (ha);Terminada;Cuadrilla;Responsable;Máquina;Implemento;Registrado por',
      '2024-03-10;Plot 0;Field 0;Task 0;Fertilización;En curso;Sí;5;1,5;;Crew 0;;Tractor 0;Sprayer 0;Owner',
    ],
  },
  'progress-entries': {
    en: [
      'Date,Plot,Field,Task,Crew,Done area (ha),Workers,Notes,Recorded by',
      '2024-03-10,Plot 0,Field 0,Task 0,Crew 0,1.5,6,Entry 0,Owner',
    ],
    es: [
      'Fecha;Lote;Tablón;Labor;Cuadrilla;Área realizada (ha);Trabajadores;Notas;Registrado por',
      '2024-03-10;Plot 0;Field 0;Task 0;Crew 0;1,5;6;Entry 0;Owner',
    ],
  },
  'input-applications': {
    en: [
      'Date,Plot,Field,Task,Status,Product,Category,Unit,Rate per ha,Total quantity,Applied,To apply,Recorded by',
      '2024-03-10,Plot 0,Field 0,Task 0,In progress,Urea 0,Fertiliser,kg,100,1093,327.9,765.1,Owner',
    ],
    es: [
      'Fecha;Lote;Tablón;Labor;Estado;Producto;Categoría;Unidad;Dosis por ha;Cantidad total;Aplicado;Por aplicar;Registrado por',
      '2024-03-10;Plot 0;Field 0;Task 0;En curso;Urea 0;Fertilizante;kg;100;1093;327,9;765,1;Owner',
    ],
  },
  'machine-logs': {
    en: [
      'Date,Machine,Implement,Plot,Field,Task,Start hour meter (h),End hour meter (h),Hours,Fuel (L),Area worked (ha),Performance (ha/h),Recorded by',
      '2024-03-10,Tractor 0,Sprayer 0,Plot 0,Field 0,Task 0,1200,1208,8,,,,Owner',
    ],
    es: [
      'Fecha;Máquina;Implemento;Lote;Tablón;Labor;Horómetro inicial (h);Horómetro final (h);Horas;Combustible (L);Área trabajada (ha);Rendimiento (ha/h);Registrado por',
      '2024-03-10;Tractor 0;Sprayer 0;Plot 0;Field 0;Task 0;1200;1208;8;;;;Owner',
    ],
  },
  'yield-estimates': {
    en: [
      'Date,Plot,Field,Stalks per metre,Stalk weight (kg),Samples,Row spacing (m),Area (ha),Yield (t/ha),Estimate (t),Recorded by',
      '2024-11-20,Plot 0,Field 0,12,1.2,,1.5,10.93,96,1049.28,Owner',
    ],
    es: [
      'Fecha;Lote;Tablón;Tallos por metro;Peso del tallo (kg);Muestras;Distancia entre surcos (m);Área (ha);Rendimiento (TCH);Estimado (t);Registrado por',
      '2024-11-20;Plot 0;Field 0;12;1,2;;1,5;10,93;96;1049,28;Owner',
    ],
  },
  deliveries: {
    en: [
      'Date,Ticket,Plot,Field,Harvest front,Truck,Gross (kg),Tare (kg),Net (kg),Partial cut,Recorded by',
      '2024-12-10 11:00,T-0,Plot 0,Field 0,Front 0,,30000,10000,20000,No,Owner',
    ],
    es: [
      'Fecha;Boleto;Lote;Tablón;Frente de cosecha;Camión;Bruto (kg);Tara (kg);Neto (kg);Corte parcial;Registrado por',
      '2024-12-10 11:00;T-0;Plot 0;Field 0;Front 0;;30000;10000;20000;No;Owner',
    ],
  },
  'season-results': {
    en: [
      'Plot,Field,Cut start,Cut end,Variety,Ratoon,Area (ha),Cane (t),Yield (t/ha),Age (months),Yield per month (t/ha),Estimate (t),Against estimate (%),Still cutting',
      'Plot 0,Field 0,2024-12-10,2024-12-10,CP 72-2086,0,10.93,20,1.83,10.84,0.17,1049.28,-98.09,No',
    ],
    es: [
      'Lote;Tablón;Inicio del corte;Fin del corte;Variedad;Soca;Área (ha);Caña (t);Rendimiento (TCH);Edad (meses);Rendimiento mensual (TCHM);Estimado (t);Diferencia con el estimado (%);En corte',
      'Plot 0;Field 0;2024-12-10;2024-12-10;CP 72-2086;0;10,93;20;1,83;10,84;0,17;1049,28;-98,09;No',
    ],
  },
};

const ISO_FORMATS = { [SSF.get_table()[14]]: 'yyyy-mm-dd', [SSF.get_table()[22]]: 'yyyy-mm-dd hh:mm' };

function describeSheetCell(cell) {
  if (!cell) return null;
  return cell.z in ISO_FORMATS && cell.t === 'n' ? { date: SSF.format(ISO_FORMATS[cell.z], cell.v) } : cell.v;
}

function describeCsvCell(text) {
  if (/^\d{4}-\d\d-\d\d/.test(text)) return { date: text };
  return /^-?[\d.,]+$/.test(text) ? Number(text.replace(',', '.')) : text || null;
}

for (const language of ['en', 'es']) {
  for (const [name, { [language]: expectedLines }] of Object.entries(EXPECTED_LINES)) {
    test(`${name} in ${language} has names and farm time as CSV, and real dates and numbers as XLSX`, async () => {
      assert.deepEqual(await requestCsvLines(client, ids.farm, `${name}.csv?language=${language}`), expectedLines);

      const { data } = Papa.parse(expectedLines.join('\n'), { delimiter: language === 'es' ? ';' : ',' });
      for (const fileName of [`${name}.xlsx`, 'all.xlsx']) {
        const { body } = await requestExport(client, ids.farm, `${fileName}?language=${language}`);
        const rows = parseWorkbook(body).Sheets[EXPORTS[name].titles[language]]['!data'];
        assert.deepEqual(
          rows.map((row) => Array.from(row, describeSheetCell)),
          data.map((row) => row.map(describeCsvCell)),
        );
      }
    });
  }
}

test("a file is in its user's language, is named by farm and day, and marks its encoding", async () => {
  const { body, headers } = await requestExport(client, ids.farm, 'machine-logs.csv?from=&to=&language=');
  assert.equal(headers['content-disposition'], 'attachment; filename=farm-0-horas-de-maquina-2025-01-09.csv');
  assert.match(body.toString(), /^\ufeffFecha;Máquina;/);
});

test('decimalSeparator gives Spanish CSV with commas and decimal points', async () => {
  const lines = await requestCsvLines(client, ids.farm, 'progress-entries.csv?language=es&decimalSeparator=.');
  assert.match(lines[0], /^Fecha,Lote,/);
  assert.equal(lines[1], EXPECTED_LINES['progress-entries'].en[1]);
});

test('any member gets every name and format of an empty farm', async () => {
  const technicianClient = server.createClient(await server.addMember(owner, 'technician'));
  const { farm } = await storeSamples(server, owner, ['farm']);
  for (const [name, { formats }] of Object.entries(EXPORTS)) {
    for (const format of formats) {
      const { body, type } = await requestExport(technicianClient, farm, `${name}.${format}`);
      assert.equal(type, MEDIA_TYPES[format]);
      if (format === 'geojson') assert.deepEqual(JSON.parse(body).features, []);
      if (format === 'xlsx') assert.equal(parseWorkbook(body).SheetNames.length, name === 'all' ? 9 : 1);
    }
  }
});

test('from and to are inclusive days in farm time, and do not limit the fields', async () => {
  const land = await storeSamples(server, owner, [...LAND_TYPE_NAMES, 'harvestFront']);
  const instants = ['2024-05-10T03:59:59Z', '2024-05-10T04:00:00Z', '2024-05-12T03:59:59Z', '2024-05-12T04:00:00Z'];
  await storeChanges(server, owner, [
    ...instants.map((at) => createSample('inspection', land, { at })),
    ...instants.map((date, index) => createSample('delivery', land, { date }, index)),
    ...['09', '10', '11', '12'].map((day, index) =>
      createSample('task', land, { dueDate: `2024-05-${day}`, status: index % 2 ? 'cancelled' : 'planned' }),
    ),
  ]);
  async function listFirstCells(name) {
    const lines = await requestCsvLines(client, land.farm, `${name}.csv?from=2024-05-10&to=2024-05-11`);
    return lines.slice(1).map((line) => line.split(';')[0]);
  }
  assert.deepEqual(await listFirstCells('inspections'), ['2024-05-10 00:00', '2024-05-11 23:59']);
  assert.deepEqual(await listFirstCells('deliveries'), ['2024-05-10 00:00', '2024-05-11 23:59']);
  assert.deepEqual(await listFirstCells('tasks'), ['2024-05-10', '2024-05-11']);
  assert.deepEqual(await listFirstCells('season-results'), []);
  assert.deepEqual(await listFirstCells('fields'), ['Plot 0']);
});

test("machine logs are those of the farm's tasks and those with no task", async () => {
  const otherOwner = await server.signUpOwner({ name: 'Owner' });
  const first = await storeSamples(server, otherOwner, [...LAND_TYPE_NAMES, 'machine', 'task', 'machineLog']);
  const { farm } = await storeSamples(server, otherOwner, ['farm']);
  await storeChanges(server, otherOwner, [
    createSample('machineLog', first, { taskId: null, fuelL: 40, haWorked: 10 }, 1),
  ]);
  const requestLogs = (farmId) =>
    requestCsvLines(server.createClient(otherOwner), farmId, 'machine-logs.csv?language=en');
  assert.deepEqual((await requestLogs(farm)).slice(1), ['2024-03-10,Tractor 0,,,,,1208,1216,8,40,10,1.25,Owner']);
  assert.equal((await requestLogs(first.farm)).length, 3);
});

test("an unknown file, another organisation's farm and an invalid query are refused", async () => {
  const getPath = (fileName) => `/farms/${ids.farm}/exports/${fileName}`;
  await server.createClient().get(getPath('fields.csv')).expect(401);
  await server
    .createClient(await server.signUpOwner())
    .get(getPath('fields.csv'))
    .expect(404);
  for (const fileName of ['all.csv', 'tasks.kml', 'fields', 'fields.pdf', 'constructor.csv']) {
    await client.get(getPath(fileName)).expect(404);
  }
  const invalidQueries = { from: 'from=10/05/2024', to: 'from=2024-05-10&to=2024-05-09', language: 'language=fr' };
  for (const [path, query] of Object.entries(invalidQueries)) {
    const { body } = await client.get(getPath(`tasks.csv?${query}`)).expect(422);
    assert.equal(body.error.details[0].path, path);
  }
});
