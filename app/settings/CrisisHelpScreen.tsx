import type { ReactElement } from "react";
import CrisisHelp from "@/components/settings/CrisisHelp";
import { useCrisisCountry } from "@/hooks/settings/useCrisisCountry";
import { useRootNavigation } from "@/hooks/useRootNavigation";

export default function CrisisHelpScreen(): ReactElement {
  return (
    <CrisisHelp {...useCrisisCountry()} onBack={useRootNavigation().goBack} />
  );
}
