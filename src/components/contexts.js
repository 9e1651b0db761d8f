import { createContext } from "react";

/** True for the content that the lock screen covers. */
export const IsLockedContext = createContext(false);
/** The default `maxFontSizeMultiplier` of Text. A region that cannot scroll lowers it. */
export const MaxFontScaleContext = createContext(2);
export const SheetHostContext = createContext(null);
