import { Platform } from "react-native";

import { createStoreBilling } from "./storeBilling";
import type { BillingService } from "./types";

export const billing: BillingService = createStoreBilling(
  Platform.OS === "ios" ? "apple" : "google",
  () => Date.now(),
);
