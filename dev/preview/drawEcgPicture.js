// Coordinates are millimetres of ECG paper, at 25 mm/s and 10 mm/mV.
const PIXELS_PER_MM = 12;
const PAPER = { width: 260, height: 195 };
const LEAD_WIDTH = 62.5;
const BEAT_WIDTH = LEAD_WIDTH / 3;

// [R height, S depth, ST elevation], in columns of three leads. The pattern is an inferior STEMI.
const LEADS = {
  I: [7, 1, -1],
  II: [11, 1, 3],
  III: [9, 1, 4],
  aVR: [1, 8, -1],
  aVL: [4, 3, -2],
  aVF: [10, 1, 3],
  V1: [2, 9, 0],
  V2: [4, 12, -1],
  V3: [8, 8, 0],
  V4: [13, 4, 0],
  V5: [13, 2, 0],
  V6: [10, 1, 0],
};

/** Returns a fictional 12-lead ECG as `{uri, width, height}`, at the size of a phone photo. */
export function drawEcgPicture() {
  const canvas = document.createElement("canvas");
  canvas.width = PAPER.width * PIXELS_PER_MM;
  canvas.height = PAPER.height * PIXELS_PER_MM;
  const context = canvas.getContext("2d");
  context.scale(PIXELS_PER_MM, PIXELS_PER_MM);

  drawGrid(context);
  context.fillStyle = "#111111";
  context.font = "4px sans-serif";
  context.fillText("SPECIMEN    12-lead ECG    HR 72    25 mm/s    10 mm/mV", 5, 10);
  Object.keys(LEADS).forEach((name, index) => {
    const left = 5 + Math.floor(index / 3) * LEAD_WIDTH;
    drawLead(context, { name, left, baseline: 45 + (index % 3) * 40, width: LEAD_WIDTH });
  });
  drawLead(context, { name: "II", left: 5, baseline: 170, width: 4 * LEAD_WIDTH });

  return { uri: canvas.toDataURL("image/jpeg", 0.92), width: canvas.width, height: canvas.height };
}

function drawGrid(context) {
  context.fillStyle = "#fff7f4";
  context.fillRect(0, 0, PAPER.width, PAPER.height);
  context.fillStyle = "#f0a8a0";
  for (let offset = 0; offset <= PAPER.width; offset += 1) {
    const lineWidth = offset % 5 === 0 ? 0.22 : 0.07;
    context.fillRect(offset, 0, lineWidth, PAPER.height);
    context.fillRect(0, offset, PAPER.width, lineWidth);
  }
}

function drawLead(context, { name, left, baseline, width }) {
  context.fillText(name, left + 1, baseline - 15);
  context.lineWidth = 0.3;
  context.beginPath();
  for (let offset = 0; offset < width; offset += 0.05) {
    context.lineTo(left + offset, baseline - getAmplitude(offset % BEAT_WIDTH, LEADS[name]));
  }
  context.stroke();
}

/** Sums the P, R, S, ST and T waves at `offset` within one beat. */
function getAmplitude(offset, [rHeight, sDepth, stElevation]) {
  const getWave = (center, width) => Math.exp(-(((offset - center) / width) ** 2));
  return (
    1.2 * getWave(3, 0.9) +
    rHeight * getWave(7, 0.35) -
    sDepth * getWave(7.8, 0.35) +
    stElevation * getWave(10.5, 2.8) +
    2.5 * getWave(13.5, 1.6)
  );
}
