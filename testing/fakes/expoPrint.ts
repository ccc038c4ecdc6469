// expo-print. The "PDF" that it writes holds the HTML, so that tests can read it.
//   jest.mock("expo-print", () => require("@/testing/fakes/expoPrint"));
import { randomUUID } from "node:crypto";

import type { FilePrintOptions } from "expo-print";

import { File, Paths } from "./expoFileSystem";

let isPrinting = false;

export const fakePrint = {
  behaviour: "succeed" as "succeed" | "fail" | "hang",
  jobs: [] as FilePrintOptions[],

  reset() {
    fakePrint.behaviour = "succeed";
    fakePrint.jobs = [];
    isPrinting = false;
  },
};

export async function printToFileAsync(options: FilePrintOptions) {
  fakePrint.jobs.push(options);
  // On Android, a print that starts during another may never end.
  if (fakePrint.behaviour === "hang" || isPrinting)
    return new Promise(() => {});
  if (fakePrint.behaviour === "fail") throw new Error("Could not render");

  isPrinting = true;
  await Promise.resolve();
  isPrinting = false;
  const file = new File(Paths.cache, "Print", `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(options.html ?? "");
  return { uri: file.uri, numberOfPages: 1 };
}
