import { randomFillSync } from "node:crypto";

export const nodeRandom = {
  getBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
};
