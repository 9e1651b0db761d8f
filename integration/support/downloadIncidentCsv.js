import { requestConsoleText } from "../../dev/launcher/login.mjs";

const CELL_PATTERN = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy;

/** Downloads the console's CSV export as `account`, and resolves with its rows keyed by column header. */
export async function downloadIncidentCsv({ serverUrl, account, incidentId }) {
  const path = `/console/incidents/${incidentId}/export.csv`;
  const text = await requestConsoleText({ serverUrl, account, path });
  const [headers, ...rows] = parseCsv(text.replace(/^\uFEFF/, ""));
  return rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

function* parseCsv(text) {
  const cells = [];
  for (const [, quotedCell, plainCell, separator] of text.matchAll(CELL_PATTERN)) {
    cells.push(plainCell ?? quotedCell.replaceAll('""', '"'));
    if (separator !== ",") yield cells.splice(0);
  }
}
