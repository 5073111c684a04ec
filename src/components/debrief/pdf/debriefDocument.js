import { findMainComplaint, PHASES, summarizeBalance } from '@outlap/domain/debrief';
import { getTrackDate } from '@outlap/domain/schedule';
import { formatQuantity } from '@outlap/domain/units';
import {
  ACTION_KIND_LABELS,
  PHASE_LABELS,
  RUN_CONDITION_FIELDS,
  SPEED_CLASS_LABELS,
  TENDENCY_LABELS,
  TENDENCY_TONES,
} from '../../../config/debriefLabels';
import { getSessionName } from '../../../config/labels';
import { formatCornerTitle, formatDeltaSec } from '../../../utils/analysisFormat';
import {
  formatBalance,
  formatBalanceChange,
  formatComparisonCaveat,
  formatComplaint,
  formatConditionChange,
  formatDueSession,
  formatMissingLaps,
  formatPhaseSummary,
  formatRatingDetails,
  formatSetupChange,
  formatVerdict,
  getDeltaTone,
  getTendency,
  listAnswers,
  listRunConditions,
} from '../../../utils/debriefFormat';
import { formatDate, formatLapTime, formatTime, joinParts } from '../../../utils/format';
import { html } from '../../../utils/html';
import { DEBRIEF_STYLES } from './debriefStyles';
import { renderTrackMap } from './trackMapMarkup';

const PHASE_HEADERS = PHASES.map((phase) => html`<th class="balance">${PHASE_LABELS[phase]}</th>`);
const UNRATED_CELL = html`<td class="balance muted">–</td>`;

const renderTable = (title, rows, headers) =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    <table>
      ${
        headers &&
        html`<thead>
          <tr>
            ${headers}
          </tr>
        </thead>`
      }${rows}
    </table>`;

const renderPair = ({ label, text, tone }) =>
  html`<tr>
    <td class="muted">${label}</td>
    <td class="right ${tone}">${text}</td>
  </tr>`;

const renderBalanceCell = (tendency, text) =>
  html`<td class="balance tint ${TENDENCY_TONES[tendency]}">${text}</td>`;

function renderHeader({ session, event, car, driverName, teamName, logoUri }) {
  const { gridTime } = session;
  return html`<header>
    ${car && html`<span class="plate nowrap">${car.number}</span>`}
    <div>
      <h1>Debrief · ${getSessionName(session)}</h1>
      <p>${joinParts(driverName, car?.name, teamName)}</p>
      <p class="muted">
        ${joinParts(event.name, event.track, formatDate(getTrackDate(gridTime, event.timezone)), formatTime(gridTime, event.timezone))}
      </p>
    </div>
    ${logoUri && html`<img src="${logoUri}" alt="" />`}
  </header>`;
}

function renderLapDelta(comparison) {
  const { lapDeltaMs, previousBestLap, bestLap } = comparison;
  if (lapDeltaMs === null) {
    return html`<p class="muted">${formatMissingLaps(comparison)}</p>`;
  }
  const lapTimes = [previousBestLap, bestLap].map((lap) => formatLapTime(lap.timeMs)).join(' → ');
  return html`<div>
    <span class="figure ${getDeltaTone(lapDeltaMs)}">${formatDeltaSec(lapDeltaMs, 3)}</span> Best
    lap ${lapTimes}
  </div>`;
}

function renderComparison({ comparison, balanceChanges, previousRunName, debrief, setupFormat }) {
  const changeRows = comparison.changes.map(
    (change) =>
      html`<tr>
        <td>${formatSetupChange(change, setupFormat)}</td>
      </tr>`,
  );
  const balanceRows = balanceChanges.map(formatBalanceChange).map(renderPair);
  return html`<h2>Did the change work?</h2>
    <p class="muted">Against ${previousRunName}</p>
    ${renderLapDelta(comparison)}
    <p>Driver’s verdict: <b>${formatVerdict(debrief) || 'None yet'}</b></p>
    ${renderTable('Setup changes', changeRows) || html`<p>No setup changes are recorded.</p>`}
    ${renderTable('Biggest balance changes', balanceRows)}`;
}

function renderFirstRunVerdict({ debrief }) {
  const verdict = formatVerdict(debrief);
  return (
    Boolean(verdict) &&
    html`<h2>Verdict on the setup</h2>
      <p><b>${verdict}</b></p>`
  );
}

function renderConditions({ comparison, conditions, units }) {
  const caveat = comparison && formatComparisonCaveat(comparison);
  const pairs = comparison
    ? comparison.conditions.map((condition) => ({
        label: RUN_CONDITION_FIELDS[condition.name].label,
        text: formatConditionChange(condition, units),
        tone: condition.isSignificant && 'warning',
      }))
    : listRunConditions(conditions, units);
  return [
    renderTable('Tires, fuel and temperature', pairs.map(renderPair)),
    caveat && html`<p class="tint warning">${caveat}</p>`,
  ];
}

function renderBalanceSummary({ corners }) {
  const complaint = findMainComplaint(corners);
  const renderPhase = (summary) =>
    renderBalanceCell(
      summary.tendency,
      `${TENDENCY_LABELS[summary.tendency]} ${formatPhaseSummary(summary).text}`,
    );
  const rows = summarizeBalance(corners).map(
    (row) =>
      html`<tr>
        <td class="nowrap">${SPEED_CLASS_LABELS[row.speedClass]}</td>
        ${PHASES.map((phase) => (row[phase] ? renderPhase(row[phase]) : UNRATED_CELL))}
      </tr>`,
  );
  return [
    renderTable('Balance', rows, [html`<th></th>`, PHASE_HEADERS]),
    complaint && html`<p class="tint primary">${formatComplaint(complaint)}</p>`,
  ];
}

function renderCorners({ corners, comparison, units }) {
  const hasStats = corners.some((corner) => corner.stats);
  const renderPhase = (balance) =>
    balance === null
      ? UNRATED_CELL
      : renderBalanceCell(getTendency(balance), formatBalance(balance));

  function renderStats({ id, stats }) {
    const deltaMs = comparison?.cornerDeltas.find((delta) => delta.id === id)?.deltaMs;
    const hasDelta = deltaMs !== undefined;
    return html`<td class="right nowrap">
        ${stats && formatQuantity(stats.minSpeedKph, 'speed', units)}
      </td>
      <td class="right nowrap ${hasDelta && getDeltaTone(deltaMs)}">
        ${hasDelta ? formatDeltaSec(deltaMs) : '–'}
      </td>`;
  }

  const rows = corners
    .filter((corner) => corner.isRated || corner.stats)
    .map(
      (corner) =>
        html`<tr>
          <td style="min-width: 44pt"><b>${formatCornerTitle(corner)}</b></td>
          ${PHASES.map((phase) => renderPhase(corner.rating[`${phase}Balance`]))}
          <td>${formatRatingDetails(corner.rating)}</td>
          ${hasStats && renderStats(corner)}
        </tr>`,
    );
  const statHeaders = html`<th class="right nowrap">Min speed</th>
    <th class="right nowrap">To last run</th>`;
  return renderTable('Corners', rows, [
    html`<th></th>`,
    PHASE_HEADERS,
    html`<th></th>`,
    hasStats && statHeaders,
  ]);
}

function renderActionItems({ actionItems, setupFormat }) {
  const rows = actionItems.map(
    ({ item, dueSession, ownerName, change }) =>
      html`<tr>
        <td style="width: 34pt" class="${item.isDone ? 'success' : 'warning'}">
          <b>${item.isDone ? 'Done' : 'Open'}</b>
        </td>
        <td>
          ${item.text}
          ${change && html`<span class="muted">(${formatSetupChange(change, setupFormat)})</span>`}
        </td>
        <td style="width: 40%" class="muted">
          ${joinParts(ACTION_KIND_LABELS[item.kind], ownerName, `before ${formatDueSession(dueSession)}`)}
        </td>
      </tr>`,
  );
  return renderTable('Jobs', rows);
}

function renderNotes({ notes }) {
  const rows = notes.map(
    ({ note, corner, authorName }) =>
      html`<tr>
        <td style="width: 44pt"><b>${corner ? `Turn ${corner.number}` : 'Run'}</b></td>
        <td class="note">${note.text}</td>
        <td style="width: 20%" class="muted">${authorName}</td>
      </tr>`,
  );
  return renderTable('Notes', rows);
}

/** `report` is selectDebriefReport with `units`, `setupFormat` and `logoUri`. */
export function renderDebriefDocument(report) {
  const answerRows = listAnswers(report.debrief).map(renderPair);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Debrief · ${getSessionName(report.session)}</title>
        ${DEBRIEF_STYLES}
      </head>
      <body>
        ${renderHeader(report)}
        <div class="columns">
          <div>
            ${report.comparison ? renderComparison(report) : renderFirstRunVerdict(report)}
            ${renderTable('From the driver', answerRows)}
          </div>
          <div>
            ${renderConditions(report)} ${renderBalanceSummary(report)}
            ${report.layout && renderTrackMap(report.layout)}
          </div>
        </div>
        ${renderActionItems(report)} ${renderNotes(report)} ${renderCorners(report)}
      </body>
    </html>`;
}
