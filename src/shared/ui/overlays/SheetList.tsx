import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { GroupedListItem } from '../components/Card';
import { SheetFooter, type SheetProps } from './Sheet';
import { SheetFrame } from './SheetFrame';

interface SheetListProps<Item> extends Omit<SheetProps, 'children'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Usually a `ListRow`. The list draws the borders. */
  renderItem: (item: Item) => ReactNode;
  /** Pinned above the list, usually a `SearchField`. */
  header?: ReactNode;
  /** Shown when `items` is empty. */
  emptyState?: ReactElement;
}

/** A full-height `Sheet` around a virtualized list. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  footer,
  ...frameProps
}: SheetListProps<Item>): ReactElement {
  return (
    <SheetFrame {...frameProps} isFullHeight>
      {header ? <View className="gap-3 px-5 pb-3 pt-1">{header}</View> : null}
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
          <GroupedListItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </GroupedListItem>
        )}
        ListEmptyComponent={emptyState}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <SheetFooter>{footer}</SheetFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 8 } });
