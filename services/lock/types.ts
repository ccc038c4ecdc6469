export type LockAvailability = "available" | "noPasscode" | "unsupported";
