import { expect, test } from "./support/app";

test.beforeEach(({ app }) => app.open());

test("a sentence moves to Thoughts and back, and so does a feeling that is a thought", async ({
  app,
}) => {
  await app.reflect("The phone rang. The door shut.");
  await app.tap("Move a sentence to Thoughts");
  await app.tap("The phone rang.");
  await expect(app.field("Situation")).toHaveValue("The door shut.");
  await expect(app.field("Thought 1")).toHaveValue("The phone rang.");
  await app.tap("Move to Situation");
  await expect(app.field("Situation")).toHaveValue(
    "The door shut.\nThe phone rang.",
  );

  await app.write(
    "Another feeling, in your own word",
    "that nobody cares about me",
  );
  await app.tap("Move to Thoughts");
  await expect(app.field("Thought 1")).toHaveValue(
    "that nobody cares about me",
  );
  await expect(app.field("Another feeling, in your own word")).toHaveValue("");
});

test("hints and questions follow what is written", async ({ app }) => {
  await app.reflect("She walked past me. She thinks I am boring.");
  await expect(
    app.text("What else could explain what they said or did?"),
  ).toBeVisible();
  await app.tap("Another question");
  await expect(
    app.text("What else could explain what they said or did?"),
  ).toBeHidden();

  await app.write("Thought 2", "What if she never calls?");
  await expect(app.text(/What answer do you fear/)).toBeVisible();
  await app.write("Evidence for 1", "She probably saw me");
  await expect(app.text(/What was actually said or done/)).toBeVisible();
  await app.rate("Belief in the balanced thought", 20);
  await expect(app.text(/Hard to believe/)).toBeVisible();
});

test("no better is called common, and a true thought is not argued with", async ({
  app,
}) => {
  await app.reflect();
  await app.rate("Ashamed, after", 60);
  await expect(app.text(/It has not eased, and that is common/)).toBeVisible();
  await app.tap("Was this the most painful thought?");
  await expect(app.find("heading", "Thoughts")).toBeInViewport();

  await app.tap("This thought is true", "checkbox");
  await expect(app.find("button", "Another question")).toBeHidden();
  await app.write("One next step", "Ask for a second reader");
  await app.save();
  await expect(app.text("Ask for a second reader")).toBeVisible();
});

test("being hurt is never treated as a thinking error", async ({ app }) => {
  await app.reflect("He hit me last night. It is all my fault.");
  await expect(app.text(/Your safety comes first/)).toBeVisible();
  await expect(app.find("button", "Another question")).toBeHidden();
  await app.tap("Crisis help");
  await expect(app.find("button", "Call 911")).toBeVisible();
});

test("a crisis phrase in any field shows the banner and blocks nothing", async ({
  app,
}) => {
  await app.reflect("That meeting is killing me.");
  const banner = app.text(/You can talk to someone/);
  for (const name of [
    "Situation",
    "Thought 1",
    "Evidence for 1",
    "Evidence against 1",
    "Balanced thought",
  ]) {
    await app.write(name, "Nothing much");
    await expect(banner).toBeHidden();
    await app.write(name, "They’d all be BETTER OFF without me");
    await expect(banner).toBeInViewport();
    if (name !== "Balanced thought") await app.write(name, "Nothing much");
  }
  await app.save();
});

test("a past reframe follows the typing, adds to what is written, and can be pinned or hidden", async ({
  app,
  page,
}) => {
  await app.addEntry("I always mess everything up.", "One slip is one slip");
  await app.reflect("The cake sank.");
  await app.write("Balanced thought", "Ovens vary.");
  await app.write("Thought 1", "I never mess everything up");
  await expect(app.find("button", "Use this")).toBeHidden();
  await app.write("Thought 1", "I mess everything up always");
  await app.tap("Use this");
  await expect(app.field("Balanced thought")).toHaveValue(
    "Ovens vary.\nOne slip is one slip",
  );
  await app.save();
  await app.back();

  await app.tap("Reframes", "tab");
  const reframes = page.getByRole("button", { name: /One slip/ });
  await expect(reframes).toHaveText([/^Ovens/, /^One slip/]);
  await app.tap("Pin");
  await expect(reframes).toHaveText([/^One slip/, /^Ovens/]);
  await app.tap("Hide");
  await expect(
    app.text("Reframes appear once a thought comes up twice."),
  ).toBeVisible();
  await app.tap("Hidden thoughts");
  await app.tap("Show again");
  await app.back();
  await app.tap(/^Ovens/);
  await expect(app.text("The cake sank.")).toBeVisible();
});
