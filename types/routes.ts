export type TabRoutes = {
  Journal: undefined;
  Reframes: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: undefined;
  Capture: undefined;
  Structuring: undefined;
  Editor: undefined;
  EntryDetail: { id: string };
  HiddenThoughts: undefined;
  Paywall: undefined;
  CrisisHelp: undefined;
  Language: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  Disclaimer: undefined;
};
