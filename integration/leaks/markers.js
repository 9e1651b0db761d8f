import { runServerTool } from "../../dev/launcher/processes.mjs";

// Letters only, so that JSON, HTML and Python escaping leave it unchanged.
const TEXT_MARKER = "Zqxjpatientvk";
const DATE_OF_BIRTH = "1953-07-19";

export const LOCATION = { latitude: 47.918273, longitude: -103.564738, accuracy: 5 };
export const MARKERS = [TEXT_MARKER, DATE_OF_BIRTH, `${LOCATION.latitude}`, `${LOCATION.longitude}`];

const JPEG_SCRIPT = `
import io, sys
from PIL import ExifTags, Image
exif, output = Image.Exif(), io.BytesIO()
exif[ExifTags.Base.ImageDescription] = sys.argv[1]
Image.new("RGB", (64, 48)).save(output, "JPEG", exif=exif, comment=sys.argv[1])
print((output.getvalue() + sys.argv[1].encode()).hex(), end="")`;

export const markText = (suffix) => `${TEXT_MARKER} ${suffix}`;
export const markTag = (number) => `${TEXT_MARKER}-${number}`.toUpperCase();

/** Small numbers and enum values cannot be markers. They are serialized together with the marked fields. */
export function buildMarkedPatient(number, overrides) {
  return {
    kind: "patient",
    tagNumber: markTag(number),
    firstName: markText("first name"),
    lastName: markText("last name"),
    dob: DATE_OF_BIRTH,
    sex: "f",
    address: markText("address"),
    chiefComplaint: markText("complaint"),
    triage: "immediate",
    vitals: { hr: 131, rr: 31, sbp: 88, dbp: 51, spo2: 89, gcs: 9 },
    notes: markText("notes"),
    ...overrides,
  };
}

/** Returns the second argument of `addPhoto`. Its EXIF, comment, trailing bytes and caption are marked. */
export function buildMarkedCapture() {
  const hex = runServerTool("python", ["-c", JPEG_SCRIPT, markText("photo")], { captureOutput: true });
  const image = { bytes: Uint8Array.from(Buffer.from(hex, "hex")), width: 64, height: 48 };
  return { caption: markText("caption"), image, thumbnail: image };
}
