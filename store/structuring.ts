import { randomUUID } from "expo-crypto";
import { loadLexicon } from "@/locales/lexicons";
import { billing } from "@/services/billing/billing";
import { RELAY_URL, requestStructure } from "@/services/cloud/relayClient";
import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { organize } from "@/services/organizer/organize";
import { newEmotion, newThought } from "@/services/record/newEntry";
import { chooseStructuring, hasPremium } from "@/services/rights/rights";
import { detectLanguage } from "@/services/text/detectLanguage";
import type { Entry, Structure } from "@/types/record";
import { draftActions, selectEntry } from "./draft";
import { saveDraft } from "./draftSaving";
import { mirrorRights } from "./rights";
import type { AppThunk } from "./store";

const { entryChanged, noticeChanged } = draftActions;

function columnsOf({
  situation,
  emotions,
  thoughts,
}: Structure): Partial<Entry> {
  return {
    situation,
    emotions: emotions.map((name) => newEmotion(randomUUID(), name)),
    thoughts: thoughts.map((text) =>
      newThought(randomUUID(), text, thoughts.length === 1),
    ),
  };
}

// Organizes on the device, and tells whether Cloud AI may then improve on that.
// Doing this first means that a draft cut off mid-request reopens filled in, and is never sent twice.
export function organizeDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { rawText, language: expected } = selectEntry(getState());
    const language = detectLanguage(rawText, expected);
    const structure = organize(rawText, await loadLexicon(language));
    dispatch(
      entryChanged({
        ...columnsOf(structure),
        language,
        structuredBy: "device",
        resumeAt: "situation",
      }),
    );

    const { rights, settings } = getState();
    const choice = chooseStructuring({
      rights,
      cloudAiEnabled: settings.cloudAiEnabled,
      hasRelay: RELAY_URL !== null,
      hasCrisisPhrase: hasCrisisPhrase(rawText),
      now: Date.now(),
    });
    if (choice === "deviceForCrisis") dispatch(noticeChanged("crisis"));
    if (choice === "deviceForAllowance") dispatch(noticeChanged("allowance"));
    return (await dispatch(saveDraft())) && choice === "cloud";
  };
}

// Sends the one reflection to the relay. Whatever goes wrong, the device's columns stay.
export function sendDraft(signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const { rights, settings } = getState();
    const { rawText, language } = selectEntry(getState());
    const isSubscriber = hasPremium(rights, Date.now());
    const subscriberId = isSubscriber
      ? await billing.getSubscriberId().catch(() => null)
      : null;
    if (RELAY_URL === null || signal.aborted) return;
    if (isSubscriber && subscriberId === null)
      return void dispatch(noticeChanged("offline"));

    const request = {
      installId: settings.installId,
      subscriberId,
      language,
      rawText,
    };
    const outcome = await requestStructure(RELAY_URL, request, signal);
    if (outcome.kind === "failed") {
      if (outcome.reason !== "cancelled")
        dispatch(noticeChanged(outcome.reason));
      return;
    }

    if (outcome.kind === "exhausted")
      dispatch(noticeChanged(isSubscriber ? "allowance" : "trialAllowance"));
    else if (!signal.aborted)
      dispatch(
        entryChanged({
          ...columnsOf(outcome.structure),
          structuredBy: "cloud",
        }),
      );

    // The trial's few requests are counted apart from the monthly allowance.
    if (!isSubscriber) return;
    const { used, allowance, resetsAt } = outcome.usage;
    await dispatch(
      mirrorRights({
        aiUsedThisPeriod: used,
        aiAllowance: allowance,
        aiPeriodResetsAt: resetsAt,
      }),
    );
  };
}
