import { randomUUID } from "expo-crypto";

import { createLocalBilling } from "./localBilling";
import type { BillingService } from "./types";

export const billing: BillingService = createLocalBilling({
  storage: {
    get: (key) => localStorage.getItem(key),
    set: (key, value) => localStorage.setItem(key, value),
  },
  newId: randomUUID,
  now: () => Date.now(),
});
