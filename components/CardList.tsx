import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View, type ListRenderItem } from "react-native";
import { GUTTER } from "@/constants/theme";
import type { PagedList } from "@/hooks/usePagedList";
import ReadFailure from "./ReadFailure";

interface CardListProps<Item> {
  list: PagedList<Item>;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  /** Shown above the list, where it cannot scroll out of sight. */
  notice?: ReactNode;
}

// A paged list. A failed read is never shown as an empty one.
export default function CardList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  notice,
}: CardListProps<Item>): ReactElement {
  const problem = list.hasFailed ? (
    <ReadFailure onRetry={list.reload} />
  ) : (
    notice
  );
  return (
    <>
      {problem && <View style={styles.notice}>{problem}</View>}
      <FlatList
        data={list.items}
        renderItem={renderItem}
        ListEmptyComponent={list.items && !list.hasFailed ? empty : null}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        initialNumToRender={7}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GUTTER, paddingBottom: 0 },
  // The last card scrolls clear of a floating button.
  content: {
    flexGrow: 1,
    gap: 12,
    padding: GUTTER,
    paddingTop: 12,
    paddingBottom: 88,
  },
});
