// The specification's eleven acceptance checks, on the whole app over the fake phone.
import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { TextInput } from "react-native";
import { i18n } from "@/locales/i18n";
import { makeEntry, makeThought } from "@/testing/entries";
import { fakeStore } from "@/testing/fakes/expoIap";
import { fakeSharing } from "@/testing/fakes/expoSharing";
import { fakeSpeech } from "@/testing/fakes/expoSpeechRecognition";
import {
  connectRelay,
  control,
  field,
  launch,
  network,
  openTab,
  passTime,
  reflect,
  restart,
  see,
  stored,
  tap,
  stopClock,
} from "@/testing/phone";

const REFLECTION = "My friend cancelled dinner. I felt sad. Nobody likes me.";
const HEADINGS = [
  "Situation",
  "Emotions",
  "Thoughts",
  "Evidence for",
  "Evidence against",
  "Balanced thought",
  "Feelings afterwards",
];

function twoAlike() {
  return [
    makeEntry({
      situation: "The first time.",
      thoughts: [makeThought("I always mess everything up")],
      balancedThought: "One slip is one slip",
    }),
    makeEntry({
      situation: "The second time.",
      thoughts: [makeThought("I mess everything up always")],
      balancedThought: "Most things go fine",
    }),
  ];
}

test("1. Fresh install starts empty", async () => {
  await launch({ disclaimerAcceptedAt: null });
  await tap("Next");
  await tap("Next");
  await tap("I understand");

  expect(await see("No entries yet")).toBeVisible();
  expect(await see("Trial: 2 of 2 left")).toBeVisible();
  expect((await stored()).disclaimerAcceptedAt).toBeGreaterThan(0);
});

test("2. Voice entry saves with no network", async () => {
  await connectRelay();
  network.mockRejectedValue(new TypeError("Network request failed"));
  fakeStore.network = "offline";
  fakeSpeech.reset({ permission: "granted" });
  await launch();
  stopClock();

  await tap("New entry");
  await tap("Start recording");
  await act(() => fakeSpeech.say("my friend cancelled dinner"));
  await passTime(20_000);
  expect(await see("0:20")).toBeVisible();
  expect(await see("my friend cancelled dinner")).toBeVisible();
  await tap("Stop recording");
  expect(await field("Your reflection")).toHaveDisplayValue(
    "my friend cancelled dinner",
  );
  await tap("Continue");
  await tap("Save and mark complete");

  expect((await stored()).entries).toMatchObject([
    {
      status: "complete",
      source: "voice",
      structuredBy: "device",
      rawText: "my friend cancelled dinner",
    },
  ]);
});

test("3. Denied mic permission falls back to text", async () => {
  fakeSpeech.reset({ permission: "denied" });
  await launch();
  await tap("New entry");
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await tap("Start recording");

  expect(await see(/The microphone is off for this app/)).toBeVisible();
  expect(
    TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"],
  ).toBe("Your reflection");
  await tap("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});

test("4. Cloud AI off sends nothing", async () => {
  const relay = await connectRelay();
  await launch();
  await reflect(REFLECTION);
  await tap("Save and mark complete");

  expect((await stored()).entries).toMatchObject([
    { status: "complete", structuredBy: "device" },
  ]);
  expect(network).not.toHaveBeenCalled();
  expect(relay.requests).toEqual([]);
});

test("5. Trial runs out", async () => {
  await launch();
  for (const text of [REFLECTION, "The train was late."]) {
    await reflect(text);
    await tap("Save and mark complete");
    await tap("Back");
  }
  expect(await see("Trial: 0 of 2 left")).toBeVisible();

  await tap("New entry");
  expect(await control("Subscribe")).toBeVisible();
  await tap("Back");
  await tap(/The train was late/);
  await tap("Export");
  await tap("Text");
  expect(fakeSharing.shares[0].text).toContain("The train was late.");
});

test("6. Allowance limit switches to the device", async () => {
  await connectRelay();
  fakeStore.own();
  const year = new Date().getFullYear() + 1;
  await launch({
    cloudAiEnabled: true,
    aiUsedThisPeriod: 60,
    aiPeriodResetsAt: new Date(year, 1, 1, 12).getTime(),
  });
  expect(await see("AI: 60 of 60 this month")).toBeVisible();
  await reflect(REFLECTION);

  expect(
    await see(`AI allowance reached — resets on February 1st, ${year}`),
  ).toBeVisible();
  expect((await stored()).entries).toMatchObject([
    { structuredBy: "device", situation: "My friend cancelled dinner." },
  ]);
  expect(network).not.toHaveBeenCalled();
});

test("7. Relay timeout falls back", async () => {
  await connectRelay("slow");
  fakeStore.own();
  await launch({
    cloudAiEnabled: true,
    aiUsedThisPeriod: 7,
    aiPeriodResetsAt: Date.now() + 86_400_000,
  });
  stopClock();
  await reflect(REFLECTION);

  await passTime(19_000);
  expect(screen.getByText("Sending this entry's text")).toBeVisible();
  await passTime(1_000);
  expect(await see(/Cloud AI took too long/)).toBeVisible();
  expect(await field("Thought 1")).toHaveDisplayValue("Nobody likes me.");
  expect(network).toHaveBeenCalledTimes(1);
  expect(await stored()).toMatchObject({
    aiUsedThisPeriod: 7,
    entries: [{ structuredBy: "device" }],
  });
});

test("8. Recurring thought forms a cluster", async () => {
  await launch();
  for (const thought of [
    "I always mess everything up",
    "I mess everything up always",
  ]) {
    await reflect(thought);
    await tap("Save and mark complete");
    await tap("Back");
  }
  await openTab("Reframes");

  expect(screen.getAllByText(/^Came up/)).toHaveLength(1);
  expect(await see("Came up 2 times")).toBeVisible();
});

test("9. PDF export", async () => {
  await launch({ entries: [makeEntry()] });
  await tap(/My manager sent the report back/);
  await tap("Export");
  await tap("PDF");

  const [{ name, mimeType, text }] = fakeSharing.shares;
  expect([name, mimeType]).toEqual([
    "thought-record-2026-03-14.pdf",
    "application/pdf",
  ]);
  expect(
    [...text.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]),
  ).toEqual(HEADINGS);
});

test("10. Deleting an entry updates its cluster", async () => {
  await launch({ entries: twoAlike() });
  await openTab("Reframes");
  await tap(/Most things go fine/);
  await tap("Delete");
  await tap("Delete");

  expect(
    await see("Reframes appear once a thought comes up twice."),
  ).toBeVisible();
  await openTab("Journal");
  await reflect("I always mess everything up");
  expect(await see("One slip is one slip")).toBeVisible();
  expect(screen.queryByText("Most things go fine")).toBeNull();
});

test("11. Language override", async () => {
  await launch({ entries: twoAlike() });
  await openTab("Settings");
  await tap(/^Language/);
  await tap("Polski", "radio");
  await restart();

  expect(await see("Na próbę: zostały 2 wpisy z 2")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Dziennik" })).toBeVisible();
  expect(
    [1, 2, 5, 22].map((count) => i18n.t("journal.trial", { count, total: 2 })),
  ).toEqual([
    "Na próbę: został 1 wpis z 2",
    "Na próbę: zostały 2 wpisy z 2",
    "Na próbę: zostało 5 wpisów z 2",
    "Na próbę: zostały 22 wpisy z 2",
  ]);
});
