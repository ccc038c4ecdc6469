import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "./useKeyboardHeight";

const CRAMPED_HEIGHT = 440;

// The height left above the keyboard, and whether extras should make way for the caret.
export function useRoom(): { height: number; isCramped: boolean } {
  const height = useWindowDimensions().height - useKeyboardHeight();
  return { height, isCramped: height < CRAMPED_HEIGHT };
}
