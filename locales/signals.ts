// One line per language. The crisis check and language detection read all of them.
export { signals as en } from "./en/signals";
