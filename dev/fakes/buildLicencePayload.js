const SPECIMEN_ELEMENTS = {
  DAQ: "Z99900042",
  DCS: "EXAMPLE",
  DAC: "JORDAN",
  DBB: "04231979",
  DBC: "2",
  DAG: "48 JUNIPER LN",
  DAI: "AUSTIN",
  DAJ: "TX",
  DAK: "787010000  ",
};

/** Returns the barcode text of a fictional licence. An element whose value is null is left out. */
export function buildLicencePayload(
  elements = {},
  { header = "@\n\u001e\rANSI 636015100001DL00310120DL", separator = "\n" } = {},
) {
  const lines = Object.entries({ ...SPECIMEN_ELEMENTS, ...elements })
    .filter(([, value]) => value !== null)
    .map(([identifier, value]) => identifier + value);
  return `${header}${lines.join(separator)}\r`;
}
