import { buildPolygons } from '@zafral/domain/geometry/polygons.js';

import { escapeXml, XML_DECLARATION } from './xml.js';

// Colours are aabbggrr. Without a style, Google Earth hides the imagery under opaque white.
const FIELD_STYLE =
  '<Style id="field"><LineStyle><color>ff59c734</color><width>2</width></LineStyle>' +
  '<PolyStyle><color>4059c734</color></PolyStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>';

function formatRing(ring, index) {
  const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  return `<${tagName}><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></${tagName}>`;
}

function formatGeometry(field) {
  const polygons = buildPolygons(field).map((rings) => `<Polygon>${rings.map(formatRing).join('')}</Polygon>`);
  return polygons.length === 1 ? polygons[0] : `<MultiGeometry>${polygons.join('')}</MultiGeometry>`;
}

function formatPlacemark({ record, cells }, columns) {
  const entries = columns.map(({ header }, index) => [header, String(cells[index] ?? '')].map(escapeXml));
  // A viewer renders a balloon as HTML, so the balloon shows only the description, whose text is escaped twice.
  const balloonLines = entries.filter(([, value]) => value).map(([header, value]) => `${header}: ${value}`);
  const data = entries.map(([header, value]) => `<Data name="${header}"><value>${value}</value></Data>`);
  return (
    `<Placemark><name>${escapeXml(record.name)}</name><description>${escapeXml(balloonLines.join('<br>'))}</description>` +
    `<styleUrl>#field</styleUrl><ExtendedData>${data.join('')}</ExtendedData>${formatGeometry(record)}</Placemark>\n`
  );
}

export async function* writeKml([{ columns, batches }], { farm }) {
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>`;
  yield `<name>${escapeXml(farm.name)}</name>${FIELD_STYLE}\n`;
  for await (const rows of batches) yield rows.map((row) => formatPlacemark(row, columns)).join('');
  yield '</Document></kml>\n';
}
