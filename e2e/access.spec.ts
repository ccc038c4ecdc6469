import AxeBuilder from "@axe-core/playwright";
import { expect, REFLECTION, test } from "./support/app";
import { tour } from "./support/tour";

const SMALL_PHONE = { width: 320, height: 568 };

// Visible controls that a thumb would miss, and text that runs off the screen or out of its box.
function findLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll("body *")) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || element.closest("[aria-hidden=true]")) continue;
    const name = element.ariaLabel ?? element.textContent;
    if (
      element.matches(
        "button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch]",
      )
    ) {
      if (Math.min(box.width, box.height) < 43.5) faults.push(`small: ${name}`);
    }
    if (
      element.firstChild?.nodeType !== Node.TEXT_NODE ||
      element.matches("textarea")
    )
      continue;
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    // Snippets of the person's own text are shortened on purpose; the tab bar's labels are not.
    const isSnippet =
      (webkitLineClamp !== "none" || textOverflow === "ellipsis") &&
      !element.closest("[role=tab]");
    const isSpilling =
      element.scrollWidth > element.clientWidth + 1 ||
      box.bottom > element.parentElement.getBoundingClientRect().bottom + 1;
    if (
      box.left < 0 ||
      box.right > innerWidth + 1 ||
      (isSpilling && !isSnippet)
    )
      faults.push(`clipped: ${name}`);
  }
  return faults;
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });

    test("no screen has a serious axe finding", async ({ app, page, site }) => {
      test.slow();
      async function look(screen) {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .analyze();
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`),
          )
          .toEqual([]);
      }
      await tour({ app, page, site, reflection: REFLECTION, look });
    });
  });
}

for (const [locale, reflection] of [
  [
    "de-DE",
    "Meine Chefin hat den Bericht zurückgeschickt. Ich habe mich geschämt. Ich mache immer alles falsch.",
  ],
  ["ja-JP", "上司に報告書を返された。恥ずかしかった。私はいつも失敗する。"],
]) {
  test.describe(`in ${locale}, 320 points wide`, () => {
    test.use({
      locale,
      viewport: SMALL_PHONE,
      contextOptions: { reducedMotion: "reduce" },
    });

    for (const textSize of ["100%", "200%"]) {
      test(`nothing is clipped or too small at ${textSize} text`, async ({
        app,
        page,
        site,
      }, testInfo) => {
        let count = 10;
        async function look(screen) {
          await page.evaluate(
            (size) => (document.documentElement.style.fontSize = size),
            textSize,
          );
          await page.evaluate(() => document.fonts.ready);
          await page.screenshot({
            path: testInfo.outputPath(`${count++} ${screen}.png`),
          });
          expect
            .soft(await page.evaluate(findLayoutFaults), screen)
            .toEqual([]);
        }
        await tour({ app, page, site, reflection, look });
      });
    }
  });
}

test("with half a small screen left, the caret and Save are both uncovered", async ({
  app,
  page,
}) => {
  await app.open();
  await app.reflect();
  await page.setViewportSize({ width: 320, height: 284 });
  for (const name of [
    "Situation",
    "Thought 1",
    "Evidence for 1",
    "Evidence against 1",
    "Balanced thought",
  ]) {
    await app.field(name).focus();
    await page.keyboard.press("Control+End");
    await page.keyboard.type("A line\n".repeat(6) + "The last line");
    const isCaretUncovered = () =>
      app.field(name).evaluate((field) => {
        const { left, bottom } = field.getBoundingClientRect();
        return document.elementFromPoint(left + 20, bottom - 20) === field;
      });
    await expect.poll(isCaretUncovered, name).toBe(true);
    await expect(app.find("button", "Save and mark complete")).toBeInViewport({
      ratio: 1,
    });
  }
});

test("the dark theme is dark before any script has run", async ({
  page,
  site,
}) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.route("**/*.js", (route) => route.abort());
  await page.goto(site);
  await expect(page.locator("html")).toHaveCSS(
    "background-color",
    "rgb(18, 18, 18)",
  );
});

test("focus moves to a new screen's title, and through the editor in reading order", async ({
  app,
  page,
}) => {
  await app.open();
  await app.reflect();
  await expect(app.find("heading", "Thought record")).toBeFocused();
  await app.field("Situation").focus();
  const order = [];
  for (let step = 0; step < 7; step++) {
    await page.keyboard.press("Tab");
    order.push(
      await page.evaluate(
        () =>
          document.activeElement.ariaLabel ??
          document.activeElement.lastChild.textContent,
      ),
    );
  }
  expect(order).toEqual([
    "Move a sentence to Thoughts",
    "Remove: Ashamed",
    "Ashamed, before",
    "Add a feeling",
    "Thought 1",
    "Remove: Thought 1",
    "Belief in thought 1",
  ]);
});
