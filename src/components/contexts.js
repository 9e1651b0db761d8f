import { createContext } from "react";

/** True for the content that the lock screen covers. */
export const IsLockedContext = createContext(false);
export const SheetHostContext = createContext(null);
