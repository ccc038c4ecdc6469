// modules/private-storage, over the fake file system.
//   jest.mock("@/modules/private-storage", () => require("@/testing/fakes/privateStorage"));
import { Directory, Paths } from "./expoFileSystem";

export function prepareJournalDirectory() {
  const directory = new Directory(Paths.document, "Journal");
  directory.create({ idempotent: true });
  return directory.uri;
}
