// The file extensions let Node import this module without a bundler.
import { parseDateOfBirth } from "./dateOfBirth.js";
import { isAbsentValue, readLicenceElements } from "./licenceElements.js";

// A PDF417 symbol holds at most 2,710 characters.
const MAX_PAYLOAD_LENGTH = 4_096;
// This issuer appends the middle name to DAC. Elsewhere a space in DAC is part of the first name.
const WYOMING_ISSUER_NUMBER = "636060";
const NAME_SUFFIX_PATTERN = /^(?:JR|SR|II|III|IV)\.?$/i;
// 9 formally means "not specified", and several issuers use it for X.
const SEX_BY_CODE = { 1: "m", M: "m", 2: "f", F: "f", 9: "x", X: "x" };

/**
 * Parses the PDF417 barcode of a US or Canadian driver licence or identity card, of any AAMVA version.
 *
 * @param {string} payload
 * @param {string} referenceDate Today, as YYYY-MM-DD.
 * @returns {{firstName: ?string, lastName: ?string, dob: string, sex: string, address: ?string} | null}
 *   Null unless `payload` has a name and a valid date of birth.
 */
export default function parseLicence(payload, referenceDate) {
  if (typeof payload !== "string" || payload.length > MAX_PAYLOAD_LENGTH) return null;
  const licence = readLicenceElements(payload);
  if (!licence) return null;

  const { elements } = licence;
  const { firstName, lastName } = readNames(licence);
  const dob = readDateOfBirth(elements, referenceDate);
  if (!dob || !(firstName || lastName)) return null;

  const sex = SEX_BY_CODE[elements.DBC?.toUpperCase()] ?? "unknown";
  return { firstName, lastName, dob, sex, address: readAddress(elements) };
}

function readNames({ issuerNumber, elements }) {
  const fullName = splitFullName(elements.DAA ?? "");
  const firstName = issuerNumber === WYOMING_ISSUER_NUMBER ? getFirstWord(elements.DAC) : elements.DAC;
  return {
    firstName: firstName || getFirstWord(elements.DCT) || fullName.firstName || null,
    lastName: elements.DCS || elements.DAB || fullName.lastName || null,
  };
}

/** `fullName` is "last,first,middle,suffix" with commas or dollar signs, or "first middle last suffix". */
function splitFullName(fullName) {
  if (/[,$]/.test(fullName)) {
    const [lastName, givenNames] = fullName.split(/[,$]/);
    return { firstName: getFirstWord(givenNames), lastName: lastName.trim() };
  }
  const words = fullName.split(/\s+/);
  if (words.length > 2 && NAME_SUFFIX_PATTERN.test(words.at(-1))) words.pop();
  const lastName = words.pop();
  return { firstName: words[0], lastName };
}

function getFirstWord(text = "") {
  const [word] = text.trim().split(/[\s,$]/);
  return isAbsentValue(word) ? null : word;
}

function readDateOfBirth(elements, referenceDate) {
  const digits = elements.DBB?.replace(/[-/]/g, "") ?? "";
  if (!/^\d{8}$/.test(digits)) return null;
  // Issuers ignore the order that their country prescribes. A leading 19 or 20 cannot be a month.
  const yearFirstDigits = /^(?:19|20)/.test(digits) ? digits : digits.slice(4) + digits.slice(0, 4);
  return parseDateOfBirth(yearFirstDigits.replace(/(\d{4})(\d{2})/, "$1-$2-"), referenceDate).dob;
}

/** Each part of the mailing address falls back to that of the residence address. */
function readAddress(elements) {
  const street = elements.DAG ?? elements.DAL;
  const secondLine = elements.DAH ?? elements.DAM;
  const city = elements.DAI ?? elements.DAN;
  const state = elements.DAJ ?? elements.DAO;
  const postalCode = formatPostalCode(elements.DAK ?? elements.DAP ?? "");
  const region = [state, postalCode].filter(Boolean).join(" ");
  // Some issuers repeat the city, state and postal code in the second line.
  const isRepetition = removeSeparators(secondLine ?? "") === removeSeparators(`${city}${region}`);
  return [street, !isRepetition && secondLine, city, region].filter(Boolean).join(", ") || null;
}

function removeSeparators(text) {
  return text.replace(/[\s,-]/g, "");
}

function formatPostalCode(text) {
  const code = removeSeparators(text).toUpperCase();
  if (/^(?:[A-Z]\d){3}/.test(code)) return `${code.slice(0, 3)} ${code.slice(3, 6)}`;

  const [, zipCode, extension] = /^(\d{5})(\d{4})?/.exec(code) ?? [];
  if (!zipCode) return text;
  return extension && extension !== "0000" ? `${zipCode}-${extension}` : zipCode;
}
