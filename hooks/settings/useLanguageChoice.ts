import { useAttempt } from "@/hooks/useAttempt";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { changeSettings } from "@/store/settings";
import type { Language } from "@/types/language";

interface LanguageChoice {
  chosen: Language | null;
  hasFailed: boolean;
  choose: (language: Language | null) => Promise<void>;
}

export function useLanguageChoice(): LanguageChoice {
  const dispatch = useAppDispatch();
  const { hasFailed, attempt } = useAttempt();
  return {
    chosen: useAppSelector((state) => state.settings.languageOverride),
    hasFailed,
    choose: (languageOverride) =>
      attempt(() => dispatch(changeSettings({ languageOverride }))),
  };
}
