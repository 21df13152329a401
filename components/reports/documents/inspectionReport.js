import { splitIntoBatches } from '@zafral/domain/collections.js';
import { getLocalDate } from '@zafral/domain/dates.js';
import { buildFileStem } from '@zafral/domain/exports/catalog.js';
import { formatCoordinates } from '@zafral/domain/input/parseCoordinatesInput.js';
import { FINDING_LISTS, hasFindings } from '@zafral/domain/inspections/findingLists.js';
import { getIncidencePct, getNymphsPerStem, isPestHigh } from '@zafral/domain/inspections/findings.js';
import { joinDetails } from '@zafral/domain/text.js';
import { getPickListLabel } from '@zafral/domain/vocabulary/pickLists.js';
import { PRIORITY_TONES, SEVERITY_TONES } from '../../inspections/appearance.js';
import { describeCandelilla, describeWaterStress } from '../../inspections/readings.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { renderBadge, renderDocument, renderFacts, renderSection, renderTable } from './layout.js';
import { renderMarkup } from './markup.js';
import { renderMap } from './renderMap.js';

const PHOTOS_PER_ROW = 2;

const getPosition = ({ lat, lng }) => (lat === null ? null : [lng, lat]);

const formatPosition = (record, t) => (record.lat === null ? t('gps.none') : formatCoordinates(getPosition(record)));

const renderReadings = (section, readings, t) =>
  renderFacts(Object.entries(readings).map(([key, text]) => [t(`${section}.${key}`), text]));

function renderOverview(inspection, field, context) {
  const { t, format, findRecord } = context;
  const author = findRecord('member', inspection.authorId);
  const facts = renderFacts([
    [t('form.date'), format.formatDateTime(inspection.at, field.timeZone)],
    [t('reports:inspection.author'), author ? getMemberLabel(author) : t('detail.formerMember')],
    [t('farms:stats.area'), format.formatHectares(field.areaHa)],
    [t('fields:facts.variety'), field.variety],
    [t('reports:inspection.position'), formatPosition(inspection, t)],
    [
      t('reports:inspection.accuracy'),
      inspection.accuracyM !== null && format.formatQuantity(inspection.accuracyM, 'm', { maxDecimals: 0 }),
    ],
  ]);
  const map = renderMap(field, { height: 190, position: getPosition(inspection) }, context);
  return renderMarkup`<div class="overview">${map}${facts}</div>`;
}

function renderCandelilla(sample, { t, format }) {
  const readings = {
    incidence: format.formatPercent(getIncidencePct(sample)),
    nymphsPerStem: format.formatNumber(getNymphsPerStem(sample)),
    ...describeCandelilla(sample, { t, format }),
  };
  const badge = isPestHigh(sample)
    ? { tone: 'danger', label: t('candelilla.status.high') }
    : { tone: 'success', label: t('candelilla.status.low') };
  return renderSection(t('sections.candelilla'), renderReadings('candelilla', readings, t), badge);
}

function renderWaterStress(reading, { t }) {
  const label = t('waterStress.priority', { priority: t(`vocabulary:priority.${reading.priority}`) });
  const content = renderReadings('waterStress', describeWaterStress(reading, { t }), t);
  return renderSection(t('sections.waterStress'), content, { tone: PRIORITY_TONES[reading.priority], label });
}

function renderFindings(inspection, { t, format }) {
  const rows = Object.entries(FINDING_LISTS).flatMap(([listProperty, { pickList, nameProperty, percentageProperty }]) =>
    inspection[listProperty].map((finding) => ({
      kind: t(`reports:inspection.kinds.${pickList}`),
      name: getPickListLabel(pickList, finding[nameProperty], format.language),
      extent:
        percentageProperty &&
        `${t(`findings.${percentageProperty}`)} ${format.formatPercent(finding[percentageProperty])}`,
      badge: { tone: SEVERITY_TONES[finding.severity], label: t(`vocabulary:severity.${finding.severity}`) },
    })),
  );
  const table = renderTable(rows, [
    [t('reports:columns.name'), 'text', ({ name }) => renderMarkup`<b>${name}</b>`],
    [t('reports:columns.kind'), 'text', ({ kind }) => kind],
    [t('reports:columns.extent'), 'text', ({ extent }) => extent],
    [t('findings.severity'), 'number', ({ badge }) => renderBadge(badge)],
  ]);
  return renderSection(t('reports:inspection.findings'), table);
}

function renderPhoto(photo, { timeZone }, { t, format }) {
  const image = photo.dataUri
    ? renderMarkup`<img class="photo" src="${photo.dataUri}" alt="${photo.caption}">`
    : renderMarkup`<p class="photo muted">${t('reports:inspection.photoMissing')}</p>`;
  const tags = joinDetails([format.formatDateTime(photo.takenAt, timeZone), formatPosition(photo, t)]);
  return renderMarkup`<figure>${image}<figcaption><b>${photo.caption}</b><p class="muted">${tags}</p></figcaption></figure>`;
}

/** Returns `{html, fileStem}`. Each of `photos` has a `dataUri`, or null. `context.t` is bound to 'inspections'. */
export function buildInspectionReport({ inspection, field, photos }, context) {
  const { t } = context;
  const { candelilla, waterStress, notes } = inspection;
  const photoRows = splitIntoBatches(photos, PHOTOS_PER_ROW).map(
    (row) => renderMarkup`<div class="photos">${row.map((photo) => renderPhoto(photo, field, context))}</div>`,
  );
  const content = [
    renderOverview(inspection, field, context),
    !hasFindings(inspection) &&
      renderSection(t('detail.nothingFound'), renderMarkup`<p>${t('detail.nothingFoundMessage')}</p>`),
    candelilla && renderCandelilla(candelilla, context),
    waterStress && renderWaterStress(waterStress, context),
    renderFindings(inspection, context),
    notes && renderSection(t('sections.notes'), renderMarkup`<p class="notes">${notes}</p>`),
    photos.length > 0 && renderSection(t('sections.photos'), photoRows),
  ];
  return {
    html: renderDocument({ title: t('reports:inspection.title'), field, content }, context),
    fileStem: buildFileStem([t('detail.title'), field.name, getLocalDate(inspection.at, field.timeZone)]),
  };
}
