import { useDispatch, useSelector, useStore } from "react-redux";
import type { Database } from "@/services/database/database";
import type { AppDispatch, AppStore, RootState } from "@/store/store";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useDatabase(): Database {
  return (useStore() as AppStore).database;
}
