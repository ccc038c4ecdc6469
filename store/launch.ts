import { applyLanguage } from "@/locales/i18n";
import { StorageError, type StorageFailure } from "@/services/database/errors";
import { openJournal } from "@/services/database/open";
import { readAppState } from "@/services/database/tables/appState";
import { systemLanguage } from "@/services/device/language";
import { selectLanguage } from "./settings";
import { createStore, type AppStore } from "./store";

export type Launch =
  | { phase: "opening" | "elsewhere" }
  | { phase: "failed"; reason: StorageFailure }
  | { phase: "ready"; store: AppStore };

// Opens the journal, and reports each phase once it can be shown in the right language.
export async function launch(report: (launch: Launch) => void): Promise<void> {
  let latest: Launch;

  async function reach(next: Launch): Promise<void> {
    latest = next;
    const language =
      next.phase === "ready"
        ? selectLanguage(next.store.getState())
        : systemLanguage();
    // English is built in, so the journal opens even if a browser cannot load the strings.
    await applyLanguage(language).catch(() => {});
    if (latest === next) report(next);
  }

  try {
    const database = await openJournal(
      () => void reach({ phase: "elsewhere" }),
    );
    await reach({
      phase: "ready",
      store: createStore(database, await readAppState(database)),
    });
  } catch (error) {
    await reach({
      phase: "failed",
      reason: error instanceof StorageError ? error.reason : "unknown",
    });
  }
}
