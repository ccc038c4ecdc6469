// expo-local-authentication, with a person who answers its prompt.
//   jest.mock("expo-local-authentication", () => require("@/testing/fakes/expoLocalAuthentication"));
export const SecurityLevel = {
  NONE: 0,
  SECRET: 1,
  BIOMETRIC_WEAK: 2,
  BIOMETRIC_STRONG: 3,
};

function defaults() {
  return {
    hasPasscode: true,
    hasBiometrics: true,
    /** "passcode": biometrics fail, and the person types the passcode if it is offered. */
    answer: "biometrics" as "biometrics" | "passcode" | "cancel",
    /** Every call rejects, as on Android with no window. */
    isBroken: false,
    prompts: [] as string[],
  };
}

export const fakeAuthentication = {
  ...defaults(),

  /** Call it before each test. */
  reset(overrides: Partial<ReturnType<typeof defaults>> = {}) {
    Object.assign(fakeAuthentication, defaults(), overrides);
  },
};

export async function getEnrolledLevelAsync() {
  const { isBroken, hasPasscode, hasBiometrics } = fakeAuthentication;
  if (isBroken) throw new Error("The React context is lost");
  if (!hasPasscode) return SecurityLevel.NONE;
  return hasBiometrics ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.SECRET;
}

export async function authenticateAsync(options: {
  promptMessage: string;
  disableDeviceFallback?: boolean;
}) {
  const { isBroken, hasPasscode, hasBiometrics, answer } = fakeAuthentication;
  if (isBroken) throw new Error("The activity is missing");
  if (!hasPasscode) return { success: false, error: "passcode_not_set" };
  fakeAuthentication.prompts.push(options.promptMessage);
  if (answer === "cancel") return { success: false, error: "user_cancel" };
  const isPasscodeNeeded = answer === "passcode" || !hasBiometrics;
  return isPasscodeNeeded && options.disableDeviceFallback
    ? { success: false, error: "lockout" }
    : { success: true };
}
