import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

/** Leaves the app time to read a refusal before its own 20 s run out. */
export const MAX_DEADLINE_MS = 17_000;

const text = z.string({ error: "is required" });
const httpUrl = z.url({
  protocol: /^https?$/,
  error: "must be an http or https address",
});

// Describes a whole number within bounds.
function wholeNumber(
  min: number,
  max: number = 1_000_000_000,
): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error });
}

// Describes a setting that `read` converts, and whose value is never quoted back.
function converted<T>(
  message: string,
  read: (value: string) => T,
): z.ZodType<T> {
  return text.transform((value, context) => {
    try {
      return read(value);
    } catch {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }
  });
}

// Splits a comma-separated setting.
function splitList(value: string): string[] {
  return value.split(",").map((item) => item.trim());
}

// Checks that text is a private key, and gives it back as PEM.
function readPrivateKey(pem: string): string {
  return createPrivateKey(pem)
    .export({ type: "pkcs8", format: "pem" })
    .toString();
}

const listenSchema = z.object({
  HOST: text.default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(8787),
  ALLOWED_ORIGINS: converted(
    "must list origins such as https://app.example",
    (value) =>
      splitList(value).map((origin) => new URL(httpUrl.parse(origin)).origin),
  ).default([]),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
});

const modelSchema = z.object({
  MODEL_URL: text.pipe(httpUrl).transform((url) => url.replace(/\/+$/, "")),
  MODEL_NAME: text.default("default"),
  MODEL_API_KEY: text.optional(),
  MODEL_EXTRA_FIELDS: converted("must be a JSON object", (value) =>
    z.record(z.string(), z.unknown()).parse(JSON.parse(value)),
  ).default({}),
});

const limitsSchema = z.object({
  DEADLINE_MS: wholeNumber(1, MAX_DEADLINE_MS).default(MAX_DEADLINE_MS),
  TRIAL_DAILY_LIMIT: wholeNumber(0).default(1_000),
  TRIAL_ADDRESS_DAILY_LIMIT: wholeNumber(0).default(20),
  SANDBOX_DAILY_LIMIT: wholeNumber(0).default(200),
});

const relaySchema = z.object({
  ...listenSchema.shape,
  ...modelSchema.shape,
  ...limitsSchema.shape,
  DATABASE_URL: text
    .regex(
      /^(postgres(ql)?:\/\/|(?!\w+:\/\/))/,
      "must be a file path or a postgres:// address",
    )
    .default("relay.sqlite"),
  HASH_SECRET: text.min(32, "must have at least 32 characters").optional(),
  DEVELOPMENT_MODE: z
    .stringbool({ error: "must be true or false" })
    .default(false),
  PRODUCT_ID: text.default("premium_monthly"),
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: text,
  APPLE_APP_ID: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: converted("must be the path of a .p8 private key", (path) =>
    readPrivateKey(readFileSync(path, "utf8")),
  ),
  APPLE_ROOT_FILES: converted(
    "must list the paths of Apple's root certificates",
    (value) =>
      splitList(value).map(
        (path) => new X509Certificate(readFileSync(path)).raw,
      ),
  ),
});

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: text,
  GOOGLE_KEY_FILE: converted(
    "must be the path of a service account's JSON key",
    (path) => {
      const account = JSON.parse(readFileSync(path, "utf8"));
      return {
        email: text.parse(account.client_email),
        key: readPrivateKey(account.private_key),
      };
    },
  ),
});

export type Environment = Record<string, string | undefined>;
export type ListenSettings = z.infer<typeof listenSchema>;
export type ModelSettings = z.infer<typeof modelSchema>;
export type LimitSettings = z.infer<typeof limitsSchema>;
export type AppleSettings = z.infer<typeof appleSchema>;
export type GoogleSettings = z.infer<typeof googleSchema>;
export type Settings = z.infer<typeof relaySchema> & {
  apple: AppleSettings | null;
  google: GoogleSettings | null;
};

// Reads one group of settings, or throws an error that lists each bad one.
function readGroup<T>(schema: z.ZodType<T>, environment: Environment): T {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${path.join()} ${message}`,
  );
  throw new Error([...new Set(faults)].join("; "));
}

// Reads a store's settings: none of them, or all.
function readStore<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some(
    (name) => environment[name],
  );
  return isConfigured
    ? (readGroup(schema, environment) as z.infer<Schema>)
    : null;
}

// Reads the settings that the stand-in shares with the relay.
export function readListenSettings(environment: Environment): ListenSettings {
  return readGroup(listenSchema, environment);
}

// Reads and checks every setting of the relay.
export function readSettings(environment: Environment): Settings {
  return {
    ...readGroup(relaySchema, environment),
    apple: readStore(appleSchema, environment),
    google: readStore(googleSchema, environment),
  };
}
