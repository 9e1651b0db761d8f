// Writes the alert sound: two rising pairs of beeps, as 16-bit mono PCM.
import { writeFileSync } from "node:fs";

const OUTPUT_URL = new URL("../src/assets/sounds/alert.wav", import.meta.url);
const SAMPLE_RATE_HZ = 11_025;
// A frequency of 0 is a pause.
const NOTE_FREQUENCIES_HZ = [988, 1319, 0, 988, 1319];
const SAMPLES_PER_NOTE = 2_000;
const FADE_SAMPLE_COUNT = 150;
const AMPLITUDE = 30_000;

function generateNote(frequencyHz) {
  return Array.from({ length: SAMPLES_PER_NOTE }, (_, index) => {
    const gain = Math.min(1, Math.min(index, SAMPLES_PER_NOTE - index) / FADE_SAMPLE_COUNT);
    return AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
  });
}

const encodeInt16 = (values) => Buffer.from(Int16Array.from(values).buffer);
const encodeInt32 = (values) => Buffer.from(Int32Array.from(values).buffer);

function encodeChunk(name, ...parts) {
  const content = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), encodeInt32([content.length]), content]);
}

const formatChunk = encodeChunk(
  "fmt ",
  encodeInt16([1, 1]), // PCM, one channel
  encodeInt32([SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2]), // Samples and bytes per second
  encodeInt16([2, 16]), // Bytes and bits per sample
);
const dataChunk = encodeChunk("data", encodeInt16(NOTE_FREQUENCIES_HZ.flatMap(generateNote)));
writeFileSync(OUTPUT_URL, encodeChunk("RIFF", Buffer.from("WAVE"), formatChunk, dataChunk));
