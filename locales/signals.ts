// One line per language. The crisis check and language detection read all of them.
export { signals as en } from "./en/signals";
export { signals as pl } from "./pl/signals";
export { signals as de } from "./de/signals";
export { signals as es } from "./es/signals";
export { signals as pt } from "./pt/signals";
export { signals as it } from "./it/signals";
export { signals as cs } from "./cs/signals";
export { signals as nl } from "./nl/signals";
export { signals as fr } from "./fr/signals";
export { signals as sv } from "./sv/signals";
export { signals as ja } from "./ja/signals";
export { signals as ko } from "./ko/signals";
export { signals as ru } from "./ru/signals";
export { signals as uk } from "./uk/signals";
export { signals as tr } from "./tr/signals";
