import { Directory, Paths } from "expo-file-system";

export const EXPORTS_FOLDER = "exports";

let folderCount = 0;

// Makes a folder for one export, so that two files of one name never meet.
export function createExportFolder(): Directory {
  folderCount += 1;
  const folder = new Directory(
    Paths.cache,
    EXPORTS_FOLDER,
    `${Date.now()}-${folderCount}`,
  );
  folder.create({ intermediates: true });
  return folder;
}
