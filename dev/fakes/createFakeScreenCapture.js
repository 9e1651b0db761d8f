export function createFakeScreenCapture() {
  let isHidden = false;

  return {
    async hideFromAppSwitcher() {
      isHidden = true;
    },
    isHiddenFromAppSwitcher: () => isHidden,
  };
}
