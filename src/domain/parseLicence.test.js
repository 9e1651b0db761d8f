import * as fc from "fast-check";

import { buildLicencePayload } from "../../dev/fakes/buildLicencePayload";
import parseLicence from "./parseLicence";

const TODAY = "2027-01-09";
const PROPERTY_OPTIONS = { seed: 636_015, numRuns: 500 };
const SPECIMEN = {
  firstName: "JORDAN",
  lastName: "EXAMPLE",
  dob: "1979-04-23",
  sex: "f",
  address: "48 JUNIPER LN, AUSTIN, TX 78701",
};

const parseElements = (elements, options) => parseLicence(buildLicencePayload(elements, options), TODAY);

test.each([
  ["a standard header", {}],
  ["no control characters in the header", { header: "@ANSI 636015100001DL00310120DL" }],
  ["a version 01 AAMVA header", { header: "@\nAAMVA6360030101DL00290120DL" }],
  ["an identity card", { header: "ANSI 636015100001ID00310120ID" }],
  ["an enhanced licence", { header: "ANSI 636001100001EN00310120EN" }],
  ["no repeated subfile type", { header: "ANSI 636061040002DL00410120ZW01610010" }],
  ["an alphabetic designator", { header: "ANSI 636015100001DLabcdwxyzDL" }],
  ["a binary designator", { header: "ANSI 604432030001DL\u001f\u0000\u00b1\u0000DL" }],
  ["a separator after the header", { header: "ANSI 636015100001DL00310120DL\n" }],
  ["a jurisdiction subfile first", { header: "ANSI 636015100002ZT00410007DL00480120ZTZTAN\rDL" }],
  ["CR separators", { separator: "\r" }],
  ["indented CRLF separators", { separator: "\r\n  " }],
  ["C1 separators", { separator: "\u0090\n\u0090" }],
])("reads a payload with %s", (_name, options) => {
  expect(parseElements({ DAQ: null }, options)).toEqual(SPECIMEN);
});

test.each([
  [{ DCS: "O'HARA-PEÑA,  ", DAC: "MARY JO" }, "MARY JO", "O'HARA-PEÑA"],
  [{ DAB: "VANCE", DCT: "LEE,ANN" }, "LEE", "VANCE"],
  [{ DCS: "VANCE", DCT: "LEE ANN" }, "LEE", "VANCE"],
  [{ DAA: "DE VRIES, LEE ANN" }, "LEE", "DE VRIES"],
  [{ DAA: "VANCE$LEE$ANN$JR" }, "LEE", "VANCE"],
  [{ DAA: "LEE A VANCE III" }, "LEE", "VANCE"],
  [{ DAA: "VANCE" }, null, "VANCE"],
  [{ DCS: "ADAIR", DAC: "unavl" }, null, "ADAIR"],
])("reads the names of %j", (elements, firstName, lastName) => {
  expect(parseElements({ DCS: null, DAC: null, ...elements })).toEqual({ ...SPECIMEN, firstName, lastName });
});

test("drops the middle name that Wyoming appends to the first name", () => {
  const header = "ANSI 636060040001DL00310120";
  expect(parseElements({ DAC: "JORDAN K" }, { header }).firstName).toBe("JORDAN");
});

test.each([
  ["12011920", "1920-12-01"],
  ["20120119", "2012-01-19"],
  ["1979-04-23", "1979-04-23"],
  ["01092027", TODAY],
  ["01091907", "1907-01-09"],
])("reads the date of birth %s as %s", (value, expected) => {
  expect(parseElements({ DBB: value }).dob).toBe(expected);
});

test.each([
  ["1", "m"],
  ["M", "m"],
  ["F", "f"],
  ["9", "x"],
  ["X", "x"],
  ["0", "unknown"],
  [null, "unknown"],
])("reads the sex code %s as %s", (value, expected) => {
  expect(parseElements({ DBC: value }).sex).toBe(expected);
});

test.each([
  [{ DAH: "UNIT 2", DAK: "07001 0042" }, "48 JUNIPER LN, UNIT 2, AUSTIN, TX 07001-0042"],
  [{ DAH: "AUSTIN, TX  78701" }, SPECIMEN.address],
  [{ DAI: "OTTAWA", DAJ: "ON", DAK: "K1A0B1  " }, "48 JUNIPER LN, OTTAWA, ON K1A 0B1"],
  [{ DAG: "  ", DAL: "7 ELM CT" }, "7 ELM CT, AUSTIN, TX 78701"],
  [{ DAG: "NONE", DAI: null, DAJ: null, DAK: null }, null],
])("reads the address of %j", (elements, expected) => {
  expect(parseElements(elements).address).toBe(expected);
});

test.each([
  ["a future date of birth", { DBB: "01102027" }],
  ["a date of birth over 120 years ago", { DBB: "01081907" }],
  ["an impossible date of birth", { DBB: "02302001" }],
  ["a truncated date of birth", { DBB: "042319" }],
  ["no name", { DCS: null, DAC: null }],
  ["more text than a barcode holds", { DCK: "A".repeat(5_000) }],
])("rejects a payload with %s", (_name, elements) => {
  expect(parseElements(elements)).toBeNull();
});

test.each(["header", "separator"])("rejects a payload with no %s", (part) => {
  expect(parseElements({}, { [part]: "" })).toBeNull();
});

test("returns null for arbitrary input", () => {
  const input = fc.oneof(fc.anything(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(input, (payload) => {
      expect(parseLicence(payload, TODAY)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test("returns null, or a name and a past date, for a corrupted payload", () => {
  const payload = buildLicencePayload();
  fc.assert(
    fc.property(
      fc.nat(payload.length),
      fc.nat(20),
      fc.string({ unit: "binary-ascii" }),
      (index, deleteCount, text) => {
        const licence = parseLicence(
          payload.slice(0, index) + text + payload.slice(index + deleteCount),
          TODAY,
        );
        expect(
          licence === null || (licence.dob <= TODAY && (licence.firstName ?? licence.lastName)),
        ).toBeTruthy();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("reads elements in any order", () => {
  const lines = buildLicencePayload({}, { header: "" }).trim().split("\n");
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
      expect(parseLicence(`ANSI 636015100001DL00310120DL${shuffledLines.join("\n")}`, TODAY)).toEqual(
        SPECIMEN,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
