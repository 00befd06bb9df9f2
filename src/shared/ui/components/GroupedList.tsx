import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { GroupedListItem, SectionLabel } from './Card';

/** In screen heights: how much of the list is mounted around what is visible. */
const WINDOW_SIZE = 3;

interface GroupedListProps<Item> {
  /** Sorted so that the members of a group are adjacent. */
  items: readonly Item[];
  getGroup: (item: Item) => string;
  /** Returns a group's label. Without it the groups have none. */
  formatGroup?: (group: string) => string;
  /** While it is the same function, a row renders again only when its item changes. */
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  emptyState: ReactElement;
}

interface CellProps<Item> extends Pick<GroupedListProps<Item>, 'renderRow'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  label: string | undefined;
}

function CellContent<Item>({
  item,
  isFirst,
  isLast,
  label,
  renderRow,
}: CellProps<Item>): ReactElement {
  return (
    <View className={isFirst ? 'pt-3' : 'pt-0'}>
      {label ? <SectionLabel title={label} /> : null}
      <GroupedListItem isFirst={isFirst} isLast={isLast}>
        {renderRow(item)}
      </GroupedListItem>
    </View>
  );
}

// `memo` drops the type parameter.
const Cell = memo(CellContent) as typeof CellContent;

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A virtualized list of bordered groups, for a `Screen` with a `fixed` body. */
export function GroupedList<Item extends { id: string }>({
  items,
  getGroup,
  formatGroup,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  // Comparing neighbors while rendering avoids a pass over every item to insert group headers.
  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const group = getGroup(item);
    const [previous, next] = [items[index - 1], items[index + 1]];
    const isFirst = !previous || getGroup(previous) !== group;
    return (
      <Cell
        item={item}
        isFirst={isFirst}
        isLast={!next || getGroup(next) !== group}
        label={isFirst ? formatGroup?.(group) : undefined}
        renderRow={renderRow}
      />
    );
  }

  if (items.length === 0 && !header) {
    return <View className="flex-1 px-5">{emptyState}</View>;
  }
  return (
    <FlatList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="pt-5">{emptyState}</View>}
      initialNumToRender={8}
      windowSize={WINDOW_SIZE}
      // Android would otherwise detach the header's search field, and its focus, when it scrolls.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 24 } });
