import { useEffect, useState } from "react";
import { MAX_RECORDING_MS } from "@/constants/limits";
import { playHaptic } from "@/services/device/haptics";

const WARNING_MS = 30_000;

// The recording's length as m:ss, with a buzz as it nears the cap.
export function useElapsed(startedAt: number | null): {
  elapsed: string;
  isEndingSoon: boolean;
} {
  const [now, setNow] = useState(0);
  const milliseconds = startedAt === null ? 0 : Math.max(0, now - startedAt);
  const isEndingSoon = milliseconds >= MAX_RECORDING_MS - WARNING_MS;

  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, [startedAt]);

  useEffect(() => {
    if (isEndingSoon) playHaptic("warning");
  }, [isEndingSoon]);

  return {
    elapsed: new Date(milliseconds).toISOString().slice(15, 19),
    isEndingSoon,
  };
}
