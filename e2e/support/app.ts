// Works the browser build as a person would, by roles and names.
import { expect, test as base } from "@playwright/test";
import { createInstance } from "i18next";
import { TEST_BUILD } from "../../scripts/build";
import { serve } from "../../scripts/serve";

export { expect };

export const REFLECTION =
  "My manager sent the report back. I felt ashamed. I always mess everything up.";

export function driveApp(page, url, language) {
  const i18n = createInstance();
  const { strings } = require(`../../locales/${language}/strings`);
  i18n.init({
    lng: language,
    resources: { [language]: { translation: strings } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const t = i18n.t;
  const find = (role, name) => page.getByRole(role, { name, exact: true });

  const app = {
    t,
    find,
    field: (name) => find("textbox", name),
    text: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name, role = "button") => find(role, name).last().click(),
    // For rows and cards, whose names go on after the words given.
    tapRow: (name, role = "button") =>
      page.getByRole(role, { name }).first().click(),
    write: (name, text) => app.field(name).fill(text),
    rate: (name, value) => find("slider", name).fill(String(value)),
    jumpTo: (number) =>
      page
        .getByRole("tab")
        .nth(number - 1)
        .click(),
    back: () => app.tap(t("common.back")),

    async open() {
      await page.goto(url);
      await app.tap(t("onboarding.next"));
      await app.tap(t("onboarding.next"));
      await app.tap(t("onboarding.accept"));
      await app.text(t("journal.emptyTitle")).waitFor();
    },
    async reflect(text = REFLECTION) {
      await app.tap(t("journal.newEntry"));
      await app.write(t("capture.reflection"), text);
      await app.tap(t("common.continue"));
      await app.field(t("sections.situation")).waitFor();
    },
    async save() {
      await app.tap(t("editor.save"));
      await find("button", t("detail.edit")).waitFor();
    },
    async addEntry(text, balancedThought = "") {
      await app.reflect(text);
      await app.write(t("sections.balancedThought"), balancedThought);
      await app.save();
      await app.back();
    },
  };
  return app;
}

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serve(TEST_BUILD);
      await provide(site.url);
      site.stop();
    },
    { scope: "worker" },
  ],
  // The app in the browser's language. Any page error or console message fails the test.
  app: async ({ page, site, locale }, provide) => {
    const noise = [];
    page.on("pageerror", (error) => noise.push(error.message));
    page.on("console", (message) => noise.push(message.text()));
    page.on("dialog", (dialog) => dialog.accept());
    await provide(driveApp(page, site, locale.split("-")[0]));
    expect(noise).toEqual([]);
  },
});
