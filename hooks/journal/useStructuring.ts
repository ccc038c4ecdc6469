import { useEffect } from "react";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppDispatch } from "@/hooks/useStore";
import { sendDraft } from "@/store/structuring";

// Sends the reflection while its screen is up. Returns a way to go on without waiting.
export function useStructuring(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  useEffect(() => {
    const request = new AbortController();
    void dispatch(sendDraft(request.signal)).then(() => {
      if (!request.signal.aborted) navigation.replace("Editor");
    });
    return () => request.abort();
  }, [dispatch, navigation]);

  return () => navigation.replace("Editor");
}
