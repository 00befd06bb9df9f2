import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedListItem, SectionLabel } from './Card';

const SCROLL_ANCHORING = { disabled: true };

interface GroupedListProps<Item> {
  /** Sorted so that the members of a group are adjacent. */
  items: readonly Item[];
  getGroup: (item: Item) => string;
  /** Returns a group's label. Without it the groups have none. */
  formatGroup?: (group: string) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  emptyState: ReactElement;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/**
 * A virtualized list of bordered groups, for a `Screen` with a `fixed` body. Do not change `items`
 * in a transition or a deferred value: FlashList mutates its layout while it renders.
 */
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
      <View className={isFirst ? 'pt-3' : 'pt-0'}>
        {isFirst && formatGroup && <SectionLabel title={formatGroup(group)} />}
        <GroupedListItem isFirst={isFirst} isLast={!next || getGroup(next) !== group}>
          {renderRow(item)}
        </GroupedListItem>
      </View>
    );
  }

  if (items.length === 0 && !header) {
    return <View className="flex-1 px-5">{emptyState}</View>;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 24 } });
