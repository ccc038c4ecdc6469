import { expect, REFLECTION, test } from "./support/app";

test.beforeEach(({ app }) => app.open());

test("all seven columns are there after a reload", async ({ app, page }) => {
  await app.reflect();
  await app.rate("Ashamed, before", 85);
  await app.rate("Belief in thought 1", 90);
  await app.write("Thought 2", "They will replace me");
  await app.write("Evidence for 1", "Two figures were wrong");
  await app.write("Evidence against 1", "Five reports went through");
  await app.write(
    "Balanced thought",
    "Two slips, and mostly sound work <b>&</b>",
  );
  await app.rate("Belief in the balanced thought", 65);
  await app.rate("Ashamed, after", 0);
  await app.tap("Add a new feeling");
  await app.tap("Relieved");
  await app.rate("Relieved, after", 30);
  await app.save();

  await page.reload();
  await expect(app.text("Trial: 1 of 2 left")).toBeVisible();
  await app.tap(/My manager sent the report back. Ashamed · 85 Complete/);
  await expect(page.getByRole("main")).toHaveText(
    new RegExp(
      [
        "Situation",
        "My manager sent the report back.",
        "Emotions",
        "Ashamed",
        "85",
        "Thoughts",
        "I always mess everything up.",
        "Belief: 90/100",
        "Hot thought",
        "They will replace me",
        "Evidence for",
        "•",
        "Two figures were wrong",
        "Evidence against",
        "•",
        "Five reports went through",
        "Balanced thought",
        "Two slips, and mostly sound work <b>&</b>",
        "Belief: 65/100",
        "Feelings afterwards",
        "Ashamed",
        "Before",
        "85",
        "After",
        "0",
        "Relieved",
        "New feeling",
        "30",
      ].join(""),
    ),
  );
  await app.tap("Original words");
  await expect(app.text(REFLECTION)).toBeVisible();
});

test("a prefilled record is filled in and rated in ten taps", async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  async function typeInto(name, text) {
    await app.field(name).tap();
    await page.keyboard.type(text);
  }
  await app.find("button", "New entry").tap();
  await expect(app.field("Your reflection")).toBeFocused();
  await page.keyboard.type(REFLECTION);
  await app.find("button", "Continue").tap();
  await app.find("slider", "Ashamed, before").tap();
  await app.find("slider", "Belief in thought 1").tap();
  await typeInto("Evidence for 1", "It came back");
  await typeInto("Evidence against 1", "Others did not");
  await typeInto("Balanced thought", "One report needs work");
  await app.find("slider", "Belief in the balanced thought").tap();
  await app
    .find("slider", "Ashamed, after")
    .tap({ position: { x: 60, y: 22 } });
  await app.find("button", "Save and mark complete").tap();

  await expect(app.find("button", "Edit")).toBeVisible();
  await expect(page.getByRole("main")).not.toHaveText(
    /Not filled in|Not rated|Suggested/,
  );
  expect(await page.evaluate(() => window.taps)).toBe(10);
});

test("the hot thought stays in view through the last four columns", async ({
  app,
}) => {
  await app.reflect();
  for (const [number, heading] of [
    [4, "Evidence for"],
    [5, "Evidence against"],
    [6, "Balanced thought"],
    [7, "Feelings afterwards"],
  ]) {
    await app.jumpTo(number);
    await expect(app.find("heading", heading)).toBeInViewport();
    await expect(
      app.find("button", "Hot thought: I always mess everything up."),
    ).toBeInViewport({ ratio: 1 });
  }
});

test("Delete asks first, and a removed thought or fact can be undone", async ({
  app,
}) => {
  await app.reflect();
  await app.write("Evidence for 1", "It came back");
  await app.tap("Remove: Thought 1");
  await app.tap("Remove: Evidence for 1");
  await expect(app.field("Thought 1")).toHaveValue("");
  await app.tap("Undo");
  await app.tap("Undo");
  await expect(app.field("Thought 1")).toHaveValue(
    "I always mess everything up.",
  );
  await expect(app.field("Evidence for 1")).toHaveValue("It came back");

  await app.save();
  await app.tap("Delete");
  await app.tap("Cancel");
  await app.back();
  await app.tap(/My manager/);
  await app.tap("Delete");
  await app.tap("Delete");
  await expect(app.text("No entries yet")).toBeVisible();
  await expect(app.text("Trial: 1 of 2 left")).toBeVisible();
});

test("evidence is reordered by dragging, or by buttons", async ({
  app,
  page,
}) => {
  await app.reflect();
  for (const [index, fact] of ["A", "B", "C"].entries())
    await app.write(`Evidence for ${index + 1}`, fact);
  const facts = () =>
    page
      .getByRole("textbox", { name: /^Evidence for/ })
      .evaluateAll((fields) => fields.map(({ value }) => value).join(""));

  await app.find("button", "Reorder: Evidence for 3").hover();
  const handle = app.find("button", "Reorder: Evidence for 1");
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 140, { steps: 12 });
  await page.mouse.up();
  await expect.poll(facts).toBe("BCA");

  await app.tap("Reorder: Evidence for 2");
  await expect(app.find("button", "Move up")).toHaveCount(1);
  await app.tap("Move up");
  await expect.poll(facts).toBe("CBA");
});

test("sliders and checkboxes work by keyboard", async ({ app, page }) => {
  await app.reflect();
  const slider = app.find("slider", "Ashamed, before");
  await slider.focus();
  for (const key of ["PageUp", "ArrowRight"]) await page.keyboard.press(key);
  await expect(slider).toHaveAttribute("aria-valuetext", "61");
  await app.find("checkbox", "Hot thought").press(" ");
  await expect(app.find("checkbox", "Hot thought")).not.toBeChecked();
});

test("search ignores case and accents, and reaches every column", async ({
  app,
  page,
}) => {
  await app.addEntry("We met at the café in Łódź.", "It’s one evening");
  await app.addEntry("The train was late.");
  const cards = page.getByRole("button", { name: /Complete$/ });
  await expect(cards).toHaveText([/The train/, /We met/]);
  for (const search of ["CAFE lodz", "it's ONE"]) {
    await app.write("Search", search);
    await expect(cards).toHaveText([/We met/]);
    await app.write("Search", "%");
    await expect(app.text("No entries match. Try fewer words.")).toBeVisible();
  }
});

test("a keystroke renders again only what shows that field", async ({
  app,
  page,
}) => {
  await app.reflect();
  for (const name of [
    "Evidence for 1",
    "Evidence against 1",
    "Balanced thought",
  ])
    await app.write(name, "Some words");
  const mirrors = {
    Situation: [],
    "Thought 1": ["I always"],
    "Evidence for 1": ["Some words"],
    "Balanced thought": [],
  };

  for (const [name, shownElsewhere] of Object.entries(mirrors)) {
    await app.field(name).press("End");
    await app.field(name).press("s");
    // React gives an element new props whenever it renders it.
    const propsBefore = await page.evaluateHandle(() => {
      window.propsOf = (element) =>
        element[
          Object.keys(element).find((key) => key.startsWith("__reactProps"))
        ];
      return new Map(
        [...document.querySelectorAll("#root [dir], #root input")].map(
          (element) => [element, propsOf(element)],
        ),
      );
    });
    await page.keyboard.press("s");
    const rendered = await propsBefore.evaluate((before) =>
      [...before]
        .filter(([element, props]) => propsOf(element) !== props)
        .map(([element]) => element.ariaLabel ?? element.textContent),
    );
    expect(rendered.filter((text) => !/^\W*$/.test(text))).toEqual([
      name,
      ...shownElsewhere.map((text) => expect.stringContaining(text)),
    ]);
  }
});
