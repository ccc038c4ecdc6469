// A browser's window already leaves its keyboard out.
export function useKeyboardHeight(): number {
  return 0;
}
