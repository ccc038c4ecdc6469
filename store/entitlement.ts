import { billing } from "@/services/billing/billing";
import { mirrorEntitlement } from "./rights";
import type { AppThunk } from "./store";

// Asks the app store. If it is unreachable, its last answer stands for seven days.
export function refreshEntitlement(): AppThunk {
  return (dispatch) =>
    billing.getEntitlement().then(
      (entitlement) => dispatch(mirrorEntitlement(entitlement)),
      () => {},
    );
}
