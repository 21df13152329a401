import { joinDetails } from '@zafral/domain/text.js';
import { LOGO } from '../../../styles/logo.js';
import { REPORT_CSS } from '../../../styles/reportStyles.js';
import { getFieldTitle } from './getFieldTitle.js';
import { renderMarkup, trustMarkup } from './markup.js';

export const renderBadge = (badge) =>
  badge && renderMarkup`<span class="badge tone-${badge.tone}">${badge.label}</span>`;

export const renderSection = (title, content, badge) =>
  content && renderMarkup`<h2>${title}${renderBadge(badge)}</h2>${content}`;

/** `facts` are `[label, value]`. One with no value is left out. */
export function renderFacts(facts) {
  const items = facts.map(([label, value]) => value && renderMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return renderMarkup`<dl>${items}</dl>`;
}

/** `columns` are `[header, kind, getCell(row)]`, where `kind` is 'text', 'date' or 'number'. Null for no rows. */
export function renderTable(rows, columns) {
  if (rows.length === 0) return null;
  const headers = columns.map(([header, kind]) => renderMarkup`<th class="${kind}">${header}</th>`);
  const renderCells = (row) =>
    columns.map(([, kind, getCell]) => renderMarkup`<td class="${kind}">${getCell(row)}</td>`);
  const body = rows.map((row) => renderMarkup`<tr>${renderCells(row)}</tr>`);
  return renderMarkup`<table><thead><tr>${headers}</tr></thead><tbody>${body}</tbody></table>`;
}

/** Returns the HTML of a report on `field`. It is self-contained, so that it prints offline. */
export function renderDocument({ title, field, content }, { t, format, findRecord, organization, now }) {
  const owners = [organization, findRecord('farm', field.farmId), findRecord('plot', field.plotId)];
  return renderMarkup`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · ${field.name}</title>
        <style>${trustMarkup(REPORT_CSS)}</style>
      </head>
      <body>
        <header>
          <div>
            <p class="kind">${title}</p>
            <h1>${getFieldTitle(field, t)}</h1>
            <p class="muted">${joinDetails(owners.map((owner) => owner?.name))}</p>
          </div>
          <div class="brand">
            <svg viewBox="0 0 ${LOGO.size} ${LOGO.size}"><path d="${LOGO.leavesPath}${LOGO.stalkPath}"/></svg>Zafral
          </div>
        </header>
        ${content}
        <footer>${t('reports:created', { time: format.formatDateTime(now, field.timeZone) })}</footer>
      </body>
    </html>`.source;
}
