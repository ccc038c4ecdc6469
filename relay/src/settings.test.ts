import { readSettings } from "./settings";

const MODEL_URL = "http://127.0.0.1:8080/v1/";

test("the model's address is enough, and the defaults are the safe ones", () => {
  expect(readSettings({ MODEL_URL, HOST: "" })).toMatchObject({
    MODEL_URL: "http://127.0.0.1:8080/v1",
    HOST: "127.0.0.1",
    PORT: 8787,
    DATABASE_URL: "relay.sqlite",
    DEVELOPMENT_MODE: false,
    PRODUCT_ID: "premium_monthly",
    TRUSTED_PROXIES: 0,
    DEADLINE_MS: 17_000,
    apple: null,
    google: null,
  });
});

test.each([
  [{ MODEL_URL: undefined }, "MODEL_URL is required"],
  [
    { MODEL_URL: "localhost:8080" },
    "MODEL_URL must be an http or https address",
  ],
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535"],
  [
    { DEADLINE_MS: "25000" },
    "DEADLINE_MS must be a whole number from 1 to 17000",
  ],
  [
    { DATABASE_URL: "mysql://me:password@db" },
    "DATABASE_URL must be a file path or a postgres:// address",
  ],
  [{ DEVELOPMENT_MODE: "maybe" }, "DEVELOPMENT_MODE must be true or false"],
  [{ HASH_SECRET: "password" }, "HASH_SECRET must have at least 32 characters"],
  [{ MODEL_EXTRA_FIELDS: "[1]" }, "MODEL_EXTRA_FIELDS must be a JSON object"],
  [
    { ALLOWED_ORIGINS: "*" },
    "ALLOWED_ORIGINS must list origins such as https://app.example",
  ],
  [
    { GOOGLE_KEY_FILE: __filename },
    "GOOGLE_PACKAGE_NAME is required; GOOGLE_KEY_FILE must be the path of a service account's JSON key",
  ],
])("%j is explained and not quoted", (changes, message) => {
  expect(() => readSettings({ MODEL_URL, ...changes })).toThrow(
    new Error(message),
  );
});

test("a store that is half set up lists what it lacks", () => {
  expect(() => readSettings({ MODEL_URL, APPLE_BUNDLE_ID: "app" })).toThrow(
    /APPLE_APP_ID .*APPLE_ISSUER_ID .*APPLE_KEY_ID .*APPLE_KEY_FILE .*APPLE_ROOT_FILES /,
  );
});
