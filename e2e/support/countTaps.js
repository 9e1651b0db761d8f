/** Returns the number of taps that `page` itself receives while `performSteps` runs. */
export async function countTaps(page, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
