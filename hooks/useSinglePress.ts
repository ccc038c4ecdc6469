import { useRef, useState } from "react";

interface SinglePress {
  isBusy: boolean;
  press: () => void;
}

// Ignores further taps until the work that a tap started has finished.
export function useSinglePress(onPress: () => unknown): SinglePress {
  // State alone would let two taps in one frame through.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function finish(): void {
    isRunning.current = false;
    setIsBusy(false);
  }

  function press(): void {
    if (isRunning.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void work.finally(finish);
  }

  return { isBusy, press };
}
