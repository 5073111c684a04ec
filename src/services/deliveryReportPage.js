import {
  getDisclosureLabel,
  getNetworkOptions,
  NETWORK_LABELS,
  NETWORKS,
} from '@outlap/domain/networks';
import moment from 'moment-timezone';
import { LIGHT_COLORS as COLORS } from '../theme/colors';
import { formatDuration, joinParts } from '../utils/format';
import { html } from '../utils/html';

const STYLES = html`<style>
  @page {
    size: A4;
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      Inter,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${COLORS.text};
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${COLORS.text};
  }
  header img {
    max-width: 120pt;
    max-height: 48pt;
    padding: 6pt;
    border-radius: 6pt;
    background: ${COLORS.text};
  }
  h1 {
    margin: 0;
    font-size: 20pt;
    line-height: 1.2;
  }
  h2 {
    margin: 0;
    font-size: 12pt;
  }
  p {
    margin: 2pt 0;
  }
  .caption {
    white-space: pre-line;
  }
  a {
    color: ${COLORS.primary};
    text-decoration: none;
  }
  article {
    padding: 11pt 0;
    border-top: 0.5pt solid ${COLORS.borderStrong};
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-top: 5pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  td,
  th {
    padding: 2pt 8pt 2pt 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    width: 62pt;
  }
  .time {
    width: 108pt;
  }
  .disclosure {
    width: 124pt;
  }
  .muted {
    color: ${COLORS.textMuted};
  }
  .approval {
    color: ${COLORS.success};
    font-weight: 600;
  }
  .tiles {
    display: flex;
    gap: 8pt;
    margin: 14pt 0;
  }
  .tiles div {
    flex: 1;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: ${COLORS.fill};
  }
  .tiles div:first-child {
    background: ${COLORS.primaryTint};
  }
  .tiles b {
    display: block;
    font-size: 18pt;
    line-height: 1.2;
  }
</style>`;

function renderDelivery(post, { network, publishedAt, url }, formatTime) {
  const disclosure = getDisclosureLabel(network, getNetworkOptions(post.networkOptions, network));
  const link = /^https?:\/\//.test(url)
    ? html`<a href="${url}">${url.replace(/^https?:\/\/(www\.)?/, '')}</a>`
    : html`<span class="muted">No link from the network</span>`;
  return html`<tr>
    <th>${NETWORK_LABELS[network]}</th>
    <td class="time">${formatTime(publishedAt)}</td>
    <td class="disclosure muted">${disclosure ?? 'Disclosed in the caption'}</td>
    <td>${link}</td>
  </tr>`;
}

function renderEntry({ post, deliveries }, formatTime) {
  const { kind, durationSec } = post.media;
  const mediaText = kind === 'image' ? 'Photo' : joinParts('Video', formatDuration(durationSec));
  return html`<article>
    <h2>${post.title}</h2>
    <p class="muted">
      ${mediaText} · <span class="approval">Approved ${formatTime(post.approvedAt)}</span>
    </p>
    <p class="caption">${post.caption}</p>
    <table>
      ${deliveries.map((delivery) => renderDelivery(post, delivery, formatTime))}
    </table>
  </article>`;
}

/** Returns the report as a page to print. `logoUri` is a data URI, or undefined. */
export function renderDeliveryReport(report, { teamName, logoUri }) {
  const { sponsor, startDate, endDate, timezone, entries } = report;
  const formatTime = (time) => moment.tz(time, timezone).format('D MMM YYYY, HH:mm');
  const period = [startDate, endDate].map((date) => moment(date).format('D MMM YYYY')).join(' to ');
  const deliveries = entries.flatMap((entry) => entry.deliveries);
  const tiles = [
    ['Posts', entries.length],
    ...NETWORKS.map((name) => [
      NETWORK_LABELS[name],
      deliveries.filter(({ network }) => network === name).length,
    ]),
  ];

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Delivery report for ${sponsor.displayName}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Delivery report</h1>
            <p><b>${teamName}</b> for <b>${sponsor.displayName}</b></p>
            <p class="muted">${period} · Times in ${timezone.replace(/_/g, ' ')}</p>
          </div>
          ${logoUri && html`<img src="${logoUri}" alt="" />`}
        </header>
        <section class="tiles">
          ${tiles.map(([label, count]) => html`<div><b>${count}</b>${label}</div>`)}
        </section>
        ${entries.map((entry) => renderEntry(entry, formatTime))}
      </body>
    </html>`;
}
