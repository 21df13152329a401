// The parts of an ECMA-376 workbook other than its sheets.
import { escapeXml, XML_DECLARATION } from './xml.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
export const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;

// Built-in number formats. Excel shows 14 and 22 in the reader's own date order, and keeps 49 as text when it is edited.
const NUMBER_FORMAT_IDS = { number: 0, decimal: 4, date: 14, dateTime: 22, text: 49 };

/** The index of the cell style of each column type, and of 'header'. */
export const STYLE_INDEXES = Object.fromEntries(
  [...Object.keys(NUMBER_FORMAT_IDS), 'header'].map((name, index) => [name, index]),
);

const formatList = (tagName, items) => `<${tagName} count="${items.length}">${items.join('')}</${tagName}>`;

const STYLE_LISTS = [
  formatList('fonts', [
    '<font><sz val="11"/><name val="Calibri"/></font>',
    '<font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>',
  ]),
  formatList('fills', [
    '<fill><patternFill patternType="none"/></fill>',
    '<fill><patternFill patternType="gray125"/></fill>',
    '<fill><patternFill patternType="solid"><fgColor rgb="FF0B5D3F"/></patternFill></fill>',
  ]),
  formatList('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  formatList('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
  formatList('cellXfs', [
    ...Object.values(NUMBER_FORMAT_IDS).map(
      (id) => `<xf numFmtId="${id}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
    ),
    '<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>',
  ]),
  formatList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
];

const formatDocument = (tagName, namespace, children) =>
  `${XML_DECLARATION}<${tagName} xmlns="${namespace}">${children.join('')}</${tagName}>`;

const formatRelationships = (parts) =>
  formatDocument(
    'Relationships',
    `${SCHEMAS}/package/2006/relationships`,
    parts.map(
      ({ kind, path }, index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${kind}" Target="${path}"/>`,
    ),
  );

const formatOverride = ({ kind, path }) =>
  `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`;

/** Returns the XML of each part by its path in the archive. */
export function buildWorkbookParts(sheetNames) {
  const parts = [
    ...sheetNames.map((_name, index) => ({ kind: 'worksheet', path: `worksheets/sheet${index + 1}.xml` })),
    { kind: 'styles', path: 'styles.xml' },
  ];
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    'xl/styles.xml': formatDocument('styleSheet', SPREADSHEET_NAMESPACE, STYLE_LISTS),
    'xl/workbook.xml':
      `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">` +
      `<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships(parts),
    '_rels/.rels': formatRelationships([{ kind: 'officeDocument', path: 'xl/workbook.xml' }]),
    '[Content_Types].xml': formatDocument('Types', `${SCHEMAS}/package/2006/content-types`, [
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      ...[{ kind: 'sheet.main', path: 'workbook.xml' }, ...parts].map(formatOverride),
    ]),
  };
}
