import { createContext, use } from "react";

export const CoveredContext = createContext(false);

// True for the screens below the lock screen.
export function useIsCovered(): boolean {
  return use(CoveredContext);
}
