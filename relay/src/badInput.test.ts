import * as fc from "fast-check";
import { startModelServer, startRelayProcess } from "../testing";
import { forThisTest } from "../testing/cleanUp";
import { buildRequest, post, postBody } from "../testing/requests";

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 200);
const HEAP_CAP = "--max-old-space-size=96";
const TIME_CAP_MS = 300_000;
const VALID = buildRequest({
  installId: "6f9619ff-8b86-4d11-b42d-00c04fc964ff",
});
const VALID_JSON = JSON.stringify(VALID);

const position = fc.nat(VALID_JSON.length);
const anyText = fc.string({
  unit: fc.nat(0xffff).map((unit) => String.fromCharCode(unit)),
});
const longText = fc
  .tuple(fc.string({ minLength: 1, maxLength: 3 }), fc.nat(120_000))
  .map(([unit, count]) => unit.repeat(count));
const anyProof = fc
  .tuple(
    fc.constantFrom("apple:", "google:", "test:", "__proto__:"),
    fc.oneof(fc.string(), anyText),
  )
  .map((parts) => parts.join(""));
const bodies = fc.oneof(
  fc.uint8Array({ maxLength: 2_000 }),
  fc.json(),
  position.map((end) => VALID_JSON.slice(0, end)),
  fc
    .tuple(position, anyText)
    .map(
      ([at, text]) => VALID_JSON.slice(0, at) + text + VALID_JSON.slice(at + 1),
    ),
  fc
    .tuple(fc.constantFrom("[", '{"a":'), fc.nat(60_000))
    .map(([opening, depth]) => opening.repeat(depth)),
  fc
    .nat(100_000)
    .map((depth) => `{"rawText":${"[".repeat(depth)}${"]".repeat(depth)}}`),
  {
    weight: 6,
    arbitrary: fc
      .tuple(
        fc.constantFrom(...Object.keys(VALID), "__proto__"),
        fc.oneof(fc.jsonValue(), anyText, longText, anyProof),
      )
      .map(([field, value]) =>
        JSON.stringify({ ...VALID, subscriberId: "test:bob", [field]: value }),
      ),
  },
);

test(
  `${RUNS} generated inputs each get an answer, and the relay stays up`,
  async () => {
    const model = await forThisTest(startModelServer());
    const relay = await forThisTest(
      startRelayProcess({
        modelUrl: model.url,
        settings: { NODE_OPTIONS: HEAP_CAP, TRUSTED_PROXIES: "1" },
      }),
    );
    const startOutput = relay.output();
    await fc.assert(
      fc.asyncProperty(
        bodies,
        fc.oneof(fc.string(), fc.ipV4Extended(), fc.ipV6()),
        async (body, address) => {
          const { status } = await postBody(relay.url, body, {
            headers: { "X-Forwarded-For": address },
          });
          expect([200, 400, 403, 413, 429]).toContain(status);
        },
      ),
      { seed: 5, numRuns: RUNS, endOnFailure: true },
    );
    expect(
      (await post(relay.url, { subscriberId: "test:ann" })).body.used,
    ).toBe(1);
    expect(relay.output()).toBe(startOutput);
  },
  TIME_CAP_MS,
);
