import { screen } from "@testing-library/react-native";
import { fakeStore } from "@/testing/fakes/expoIap";
import {
  connectRelay,
  field,
  launch,
  network,
  openTab,
  reflect,
  restart,
  see,
  stored,
  tap,
} from "@/testing/phone";

const REFLECTION = "The meeting ran late. Nobody likes me.";

test("Cloud AI needs consent, then sends the four fields once and mirrors the count", async () => {
  const relay = await connectRelay();
  fakeStore.own();
  await launch();
  await openTab("Settings");
  await tap(/^Cloud AI/, "switch");
  await tap("Cancel");
  expect((await stored()).cloudAiEnabled).toBe(false);
  await tap(/^Cloud AI/, "switch");
  expect(await see(/proof of purchase/)).toBeVisible();
  await tap("Turn on");

  await openTab("Journal");
  await reflect(REFLECTION);
  await field("Uneasy, before");
  await tap("Save and mark complete");
  await tap("Back");

  const { installId, entries } = await stored();
  expect(relay.requests).toEqual([
    {
      installId,
      subscriberId: expect.stringMatching(/^apple:/),
      language: "en",
      rawText: REFLECTION,
    },
  ]);
  expect(entries).toMatchObject([{ structuredBy: "cloud" }]);
  expect(await see("AI: 1 of 60 this month")).toBeVisible();
});

test("a trial entry is sent with no proof of purchase, and leaves the allowance alone", async () => {
  const relay = await connectRelay();
  fakeStore.network = "offline";
  await launch({ cloudAiEnabled: true });
  await reflect(REFLECTION);
  await field("Uneasy, before");

  expect(relay.requests).toMatchObject([{ subscriberId: null }]);
  expect(await stored()).toMatchObject({
    aiUsedThisPeriod: 0,
    aiAllowance: 60,
  });
});

test.each([
  ["refuse", /Cloud AI was not available/, 3],
  ["exhausted", /AI allowance reached — resets on/, 60],
])(
  "a relay that answers %s leaves the device's columns",
  async (behaviour, notice, used) => {
    await connectRelay(behaviour);
    fakeStore.own();
    await launch({
      cloudAiEnabled: true,
      aiUsedThisPeriod: 3,
      aiPeriodResetsAt: Date.now() + 60_000,
    });
    await reflect(REFLECTION);

    expect(await see(notice)).toBeVisible();
    expect(await stored()).toMatchObject({
      aiUsedThisPeriod: used,
      entries: [{ structuredBy: "device", situation: "The meeting ran late." }],
    });
  },
);

test("being offline falls back without a second try", async () => {
  await connectRelay();
  network.mockRejectedValue(new TypeError("Network request failed"));
  await launch({ cloudAiEnabled: true });
  await reflect(REFLECTION);

  expect(await see(/Cloud AI could not be reached/)).toBeVisible();
  expect(network).toHaveBeenCalledTimes(1);
});

test("the allowance renews after its reset date", async () => {
  const relay = await connectRelay();
  fakeStore.own();
  await launch({
    cloudAiEnabled: true,
    aiUsedThisPeriod: 60,
    aiPeriodResetsAt: Date.now() - 1,
  });
  expect(await see("AI: 0 of 60 this month")).toBeVisible();
  await reflect(REFLECTION);
  await field("Uneasy, before");

  expect(relay.requests).toHaveLength(1);
});

test("a crisis phrase stays on the device", async () => {
  await connectRelay();
  await launch({ cloudAiEnabled: true });
  await reflect("I failed again and I want to die.");

  expect(await see(/Nothing was sent/)).toBeVisible();
  expect(await see(/You can talk to someone/)).toBeVisible();
  expect(network).not.toHaveBeenCalled();
});

test("organizing on the device instead hangs up", async () => {
  await connectRelay("slow");
  await launch({ cloudAiEnabled: true });
  await reflect(REFLECTION);
  await tap("Organize on this device instead");

  expect(await field("Thought 1")).toHaveDisplayValue("Nobody likes me.");
  expect(network.mock.calls[0][1].signal.aborted).toBe(true);
});

test("an entry cut off in mid-request reopens filled in, and is not sent again", async () => {
  await connectRelay("slow");
  await launch({ cloudAiEnabled: true });
  await reflect(REFLECTION);
  await restart();
  await tap(/The meeting ran late/);

  expect(await field("Thought 1")).toHaveDisplayValue("Nobody likes me.");
  expect(network).toHaveBeenCalledTimes(1);
});

test("a build with no relay says so and cannot turn Cloud AI on", async () => {
  await launch();
  await openTab("Settings");

  expect(
    screen.getByRole("switch", {
      name: /Cloud AI is not available in this build/,
    }),
  ).toBeDisabled();
});
