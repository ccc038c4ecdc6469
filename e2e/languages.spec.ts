import { LANGUAGES } from "../types/language";
import { expect, test } from "./support/app";

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: language });

    test("a record is organized and completed", async ({ app, page }) => {
      const { t } = app;
      const { examples } = require(`../locales/${language}/examples`);
      const { text, emotions, thoughts } = examples.typed.find(
        (example) => example.emotions.length > 0 && example.thoughts.length > 0,
      );
      // The phone's engine has neither.
      await page.addInitScript(
        () => delete Intl.PluralRules && delete Intl.Segmenter,
      );
      await app.open();
      await app.reflect(text);

      await expect(page.locator("html")).toHaveAttribute("lang", language);
      const thought = await app
        .field(t("thoughts.label", { number: 1 }))
        .inputValue();
      const letters = (words) => words.toLowerCase().replace(/\P{L}/gu, "");
      expect(letters(thought)).toBe(letters(thoughts[0]));
      await app.rate(t("emotions.before", { name: emotions[0] }), 80);
      await app.save();
      await app.back();
      await expect(app.text(`${emotions[0]} · 80`)).toBeVisible();
      await expect(
        app.text(t("journal.trial", { count: 1, total: 2 })),
      ).toBeVisible();
    });
  });
}

test("an entry is understood in the language it is written in, not the phone's", async ({
  app,
}) => {
  await app.open();
  await app.reflect(
    "Gestern habe ich den Zug verpasst. Ich bin so ein Versager.",
  );
  await expect(app.field("Thought 1")).toHaveValue("Ich bin so ein Versager.");
});
