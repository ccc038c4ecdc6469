import { useState } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { useToggle, type Toggle } from "@/hooks/useToggle";
import {
  generateRecoveryCode,
  isSameRecoveryCode,
} from "@/services/backup/recoveryCode";

interface NewRecoveryCode {
  code: string;
  /** On while the code is hidden and being typed back. */
  check: Toggle;
  typed: string;
  isMismatch: boolean;
  hasFailed: boolean;
  type: (text: string) => void;
  confirm: () => Promise<void>;
}

// A code comes into use only once it has been typed back from where it was kept.
export function useNewRecoveryCode(
  onConfirmed: (code: string) => Promise<void>,
): NewRecoveryCode {
  const [code] = useState(generateRecoveryCode);
  const [typed, setTyped] = useState("");
  const [isMismatch, setIsMismatch] = useState(false);
  const { hasFailed, attempt } = useAttempt();

  async function confirm(): Promise<void> {
    const isSame = isSameRecoveryCode(typed, code);
    setIsMismatch(!isSame);
    if (isSame) await onConfirmed(code);
  }

  return {
    code,
    check: useToggle(),
    typed,
    isMismatch,
    hasFailed,
    type: setTyped,
    confirm: () => attempt(confirm),
  };
}
