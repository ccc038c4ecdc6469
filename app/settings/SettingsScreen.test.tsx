import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { makeEntry } from "@/testing/entries";
import { fakeDocumentPicker } from "@/testing/fakes/expoDocumentPicker";
import { fakeFileSystem } from "@/testing/fakes/expoFileSystem";
import { fakeStore } from "@/testing/fakes/expoIap";
import { fakeLocalization } from "@/testing/fakes/expoLocalization";
import { fakeSharing } from "@/testing/fakes/expoSharing";
import {
  control,
  launch,
  openTab,
  restart,
  see,
  settle,
  stored,
  tap,
  write,
} from "@/testing/phone";

const DAY_MS = 86_400_000;

async function backUp() {
  await openTab("Settings");
  await tap(/^Back up journal/);
  const code = (await see(/^(\w{4}-)+\w{4}$/)).props.children;
  await tap("I have kept it somewhere else");
  await write("Recovery code", "not the code");
  await tap("Continue");
  await see(/That is not the same code/);
  await write("Recovery code", code.toLowerCase().replaceAll("-", " "));
  await tap("Continue");
  await tap("Create backup file");
  await see(/^Last backup file created/);
  await tap("Back");
  return { code, bytes: fakeSharing.shares.at(-1).bytes };
}

async function deleteAll() {
  await tap("Delete all data");
  await tap("Delete");
  await control("Next");
}

test("Delete all data keeps only the trial count, and Premium comes back from the store", async () => {
  fakeStore.own();
  await launch({
    entries: [makeEntry()],
    trialEntriesUsed: 2,
    cloudAiEnabled: true,
    isLockEnabled: true,
    crisisCountry: "PL",
  });
  const { installId } = await stored();
  await backUp();
  expect(fakeFileSystem.files()).not.toEqual([]);
  await deleteAll();

  const after = await stored();
  expect(after).toMatchObject({
    entries: [],
    trialEntriesUsed: 2,
    isPremium: true,
    disclaimerAcceptedAt: null,
    cloudAiEnabled: false,
    isLockEnabled: false,
    crisisCountry: null,
    lastBackupAt: null,
  });
  expect(after.installId).not.toBe(installId);
  expect(fakeFileSystem.files()).toEqual([]);
});

test("a backup restores from onboarding, and grants no trial", async () => {
  const entry = makeEntry();
  await launch({ entries: [entry], trialEntriesUsed: 2 });
  const { code, bytes } = await backUp();
  await deleteAll();
  await tap("Next");
  await tap("Restore journal from backup");

  fakeDocumentPicker.choice = { bytes: bytes.slice(0, -9) };
  await tap("Choose backup file");
  expect(await see(/This file is cut off or damaged/)).toBeVisible();
  fakeDocumentPicker.choice = { bytes };
  await tap("Choose backup file");
  await write("Recovery code", code);
  await tap("Restore entries");

  expect(await see("1 entry restored.")).toBeVisible();
  expect(await stored()).toMatchObject({
    entries: [entry],
    trialEntriesUsed: 2,
  });
});

test("lapsed and offline: reading, editing, exporting and backing up all work", async () => {
  fakeStore.network = "offline";
  await launch({
    entries: [makeEntry()],
    trialEntriesUsed: 2,
    isPremium: true,
    entitlementCheckedAt: Date.now() - 8 * DAY_MS,
  });
  expect(await see("Trial: 0 of 2 left")).toBeVisible();
  await tap(/My manager/);
  await tap("Edit");
  await write("Situation", "Edited while lapsed");
  await tap("Save and mark complete");
  await tap("Export");
  await tap("Text");
  expect(fakeSharing.shares[0].text).toContain("Edited while lapsed");
  await tap("Back");
  expect((await backUp()).bytes.length).toBeGreaterThan(100);
});

test("Premium holds for seven days while the store is unreachable", async () => {
  fakeStore.network = "offline";
  await launch({
    trialEntriesUsed: 2,
    isPremium: true,
    entitlementCheckedAt: Date.now() - 6 * DAY_MS,
  });
  await tap("New entry");
  expect(await control("Start recording")).toBeVisible();
});

test("the paywall is silent on a cancelled purchase, and waits for a pending one", async () => {
  await launch({ trialEntriesUsed: 2 });
  await tap("New entry");
  expect(await see(`${fakeStore.price} a month`)).toBeVisible();
  fakeStore.sheet = "cancel";
  await tap("Subscribe");
  expect(screen.queryByText(/could not be reached/)).toBeNull();
  await tap("Restore");
  expect(await see(/no active subscription/)).toBeVisible();

  fakeStore.sheet = "pending";
  await tap("Subscribe");
  expect(await see(/waiting for approval/)).toBeVisible();
  expect((await stored()).isPremium).toBe(false);
  await act(async () => fakeStore.deliver());
  await settle();
  expect(await see("Premium is active")).toBeVisible();
});

test("crisis help follows the time zone, dials, and remembers a chosen country", async () => {
  fakeLocalization.timeZone = "Europe/Warsaw";
  await launch();
  await tap("Crisis help");
  await tap("Call 116 123");
  expect(openURL).toHaveBeenCalledWith("tel:116123");

  await tap("Poland");
  await tap("Another country", "radio");
  await restart();
  await tap("Crisis help");
  expect(await see(/Call your local emergency number/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
});
