// expo-file-system over a real temporary folder, refusing what the phone refuses.
//   jest.mock("expo-file-system", () => require("@/testing/fakes/expoFileSystem"));
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

type Part = string | File | Directory;
type CreateOptions = {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
};

// Kept on the global, so that files survive jest.resetModules() as they survive a restart.
const root: string = ((globalThis as any).fakeFileSystemRoot ??= path.join(
  os.tmpdir(),
  `fake-phone-${process.pid}-${Math.random().toString(36).slice(2)}`,
));

// Joins parts as the library does: the first must be a file:// URI.
function locate([first, ...rest]: Part[]) {
  const uri = typeof first === "string" ? first : first!.uri;
  if (!uri.startsWith("file://")) throw new Error("URI is not absolute");
  const location = path.resolve(
    path.join(fileURLToPath(uri), ...rest.map(String)),
  );
  if (!location.startsWith(root)) throw new Error("Missing permission");
  return location;
}

// Lets other work run first, as a call to a native thread does.
async function later<T>(work: () => T) {
  await Promise.resolve();
  return work();
}

abstract class Item {
  location: string;

  constructor(...parts: Part[]) {
    this.location = locate(parts);
  }

  get name() {
    return path.basename(this.location);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(path.dirname(this.location)).href);
  }

  protected get stats() {
    return fs.statSync(this.location, { throwIfNoEntry: false });
  }

  delete() {
    if (!this.stats) throw new Error("Unable to delete: path does not exist");
    fs.rmSync(this.location, { recursive: true });
  }

  copySync(destination: File | Directory, { overwrite = false } = {}) {
    const target = this.claim(destination, overwrite);
    fs.cpSync(this.location, target, { recursive: true });
  }

  moveSync(destination: File | Directory, { overwrite = false } = {}) {
    const target = this.claim(destination, overwrite);
    fs.renameSync(this.location, target);
    this.location = target;
  }

  copy(destination: File | Directory, options?: { overwrite?: boolean }) {
    return later(() => this.copySync(destination, options));
  }

  move(destination: File | Directory, options?: { overwrite?: boolean }) {
    return later(() => this.moveSync(destination, options));
  }

  // Finds where a copy or a move lands, and makes room if allowed to.
  private claim(destination: File | Directory, overwrite: boolean) {
    const isInto =
      destination instanceof Directory &&
      (this instanceof File || destination.exists);
    const target = isInto
      ? path.join(destination.location, this.name)
      : destination.location;
    if (!fs.existsSync(path.dirname(target))) throw new Error("No such folder");
    if (fs.existsSync(target) && !overwrite) throw new Error("Already exists");
    fs.rmSync(target, { recursive: true, force: true });
    return target;
  }
}

export class File extends Item {
  get uri() {
    return pathToFileURL(this.location).href;
  }

  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get extension() {
    return path.extname(this.location);
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get lastModified() {
    return this.stats ? Math.round(this.stats.mtimeMs) : null;
  }

  get modificationTime() {
    return this.lastModified;
  }

  info() {
    const { exists, uri, size, modificationTime } = this;
    return exists ? { exists, uri, size, modificationTime } : { exists, uri };
  }

  create({ intermediates, overwrite }: CreateOptions = {}) {
    if (this.exists && !overwrite) throw new Error("Already exists");
    if (intermediates) {
      fs.mkdirSync(path.dirname(this.location), { recursive: true });
    }
    fs.writeFileSync(this.location, "");
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    if (fakeFileSystem.isDiskFull) throw new Error("No space left on device");
    fs.writeFileSync(this.location, content, { flag: append ? "a" : "w" });
  }

  textSync() {
    return fs.readFileSync(this.location, "utf8");
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.location));
  }

  text() {
    return later(() => this.textSync());
  }

  bytes() {
    return later(() => this.bytesSync());
  }

  base64() {
    return later(() => fs.readFileSync(this.location, "base64"));
  }
}

export class Directory extends Item {
  get uri() {
    return `${pathToFileURL(this.location).href}/`;
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  info() {
    const { exists, uri } = this;
    if (!exists) return { exists, uri };
    const files = fs.readdirSync(this.location);
    const modificationTime = Math.round(this.stats!.mtimeMs);
    return { exists, uri, files, modificationTime };
  }

  create({ intermediates, idempotent }: CreateOptions = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error("Already exists");
    fs.mkdirSync(this.location, { recursive: intermediates ?? false });
  }

  list(): (File | Directory)[] {
    return fs
      .readdirSync(this.location, { withFileTypes: true })
      .map((item) =>
        item.isDirectory()
          ? new Directory(this, item.name)
          : new File(this, item.name),
      );
  }
}

// Gives one of the folders that every app is installed with.
function appFolder(name: string) {
  const location = path.join(root, name);
  fs.mkdirSync(location, { recursive: true });
  return new Directory(pathToFileURL(location).href);
}

export const Paths = {
  get cache() {
    return appFolder("cache");
  },
  get document() {
    return appFolder("document");
  },
};

export const fakeFileSystem = {
  root,
  isDiskFull: false,

  /** Every file on the phone, as sorted paths such as "cache/Print/a.pdf". */
  files() {
    if (!fs.existsSync(root)) return [];
    return fs
      .readdirSync(root, { recursive: true, encoding: "utf8" })
      .filter((name) => fs.statSync(path.join(root, name)).isFile())
      .sort();
  },

  /** Dates a file or a folder. */
  setModified(item: File | Directory, time: number) {
    fs.utimesSync(item.location, time / 1000, time / 1000);
  },

  /** Empties the phone. Call it after each test: it also removes the temporary folder. */
  reset() {
    fakeFileSystem.isDiskFull = false;
    fs.rmSync(root, { recursive: true, force: true });
  },
};
