import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { changeSettings, settingsChanged } from "@/store/settings";

export interface CrisisCountry {
  chosenCountry: string | null;
  chooseCountry: (country: string) => void;
}

// The choice shows at once, even if it cannot be stored: help must not wait for a disk.
export function useCrisisCountry(): CrisisCountry {
  const dispatch = useAppDispatch();
  return {
    chosenCountry: useAppSelector((state) => state.settings.crisisCountry),
    chooseCountry(crisisCountry) {
      dispatch(settingsChanged({ crisisCountry }));
      dispatch(changeSettings({ crisisCountry })).catch(() => {});
    },
  };
}
