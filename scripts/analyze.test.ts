import { spawnSync } from "node:child_process";

test("each line gets one answer, and a bad line an error that quotes nothing", () => {
  const input = [
    '\ufeff{"language":"en-GB","text":"I was late. I felt ashamed. I am useless."}',
    "",
    '{"language":"en","a":"No one likes me","b":"nobody likes me"}',
    "my secret",
    '{"language":"en"}',
  ].join("\r\n");
  const { stdout, status } = spawnSync("npm", ["run", "--silent", "analyze"], {
    input,
    encoding: "utf8",
  });
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      situation: "I was late.",
      emotions: ["Ashamed"],
      thoughts: ["I am useless."],
      crisis: false,
    },
    { same: true },
    { error: "Line 4: not valid JSON" },
    { error: expect.stringMatching(/^Line 5: text: /) },
  ]);
  expect(status).toBe(1);
});
