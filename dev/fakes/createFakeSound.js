export function createFakeSound() {
  let playCount = 0;

  return {
    async playAlert() {
      playCount += 1;
    },
    getPlayCount: () => playCount,
  };
}
