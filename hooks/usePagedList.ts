import { useCallback, useRef } from "react";
import { PAGE_SIZE } from "@/constants/limits";
import { useRead } from "./useRead";

type ReadPage<Item> = (after?: Item) => Promise<Item[]>;

export interface PagedList<Item> {
  items: Item[] | undefined;
  isCurrent: boolean;
  hasFailed: boolean;
  reload: () => Promise<void>;
  loadMore: () => void;
}

// Reads pages after `items` until there are `count` of them or no more.
async function readUpTo<Item>(
  readPage: ReadPage<Item>,
  count: number,
  items: Item[],
): Promise<Item[]> {
  if (items.length >= count) return items;
  const page = await readPage(items.at(-1));
  const all = [...items, ...page];
  return page.length < PAGE_SIZE ? all : readUpTo(readPage, count, all);
}

// A list that grows a page at a time, and keeps its length when it is read again.
export function usePagedList<Item>(readPage: ReadPage<Item>): PagedList<Item> {
  const loaded = useRef({
    readPage,
    count: PAGE_SIZE,
    freshItems: [] as Item[],
  });

  const fill = useCallback(async () => {
    const { current } = loaded;
    current.freshItems = await readUpTo(
      current.readPage,
      current.count,
      current.freshItems,
    );
    return current.freshItems;
  }, []);

  const readAgain = useCallback(() => {
    const count =
      loaded.current.readPage === readPage ? loaded.current.count : PAGE_SIZE;
    loaded.current = { readPage, count, freshItems: [] };
    return fill();
  }, [readPage, fill]);

  const { value: items, isCurrent, hasFailed, refresh } = useRead(readAgain);

  function loadMore(): void {
    const { count, freshItems } = loaded.current;
    if (!isCurrent || freshItems.length < count) return;
    loaded.current.count += PAGE_SIZE;
    void refresh(fill);
  }

  return { items, isCurrent, hasFailed, reload: () => refresh(), loadMore };
}
