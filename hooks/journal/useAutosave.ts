import { useEffect } from "react";
import { useAppStore } from "@/hooks/useStore";
import { startAutosave } from "@/store/autosave";

export function useAutosave(): void {
  const store = useAppStore();
  useEffect(() => startAutosave(store), [store]);
}
