import { clsx } from 'clsx';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { Icon } from './Icon';
import type { ScrollRef } from './Screen';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

/** A drag activates a frame after the touch. The default of 5 points cancels a quick one. */
const MAX_ACTIVATION_OFFSET = 100;

interface RowProps<Item> {
  item: Item;
  label: string;
  isFirst: boolean;
  isLast: boolean;
  renderItem: (item: Item) => ReactNode;
  onMove: (item: Item, offset: number) => void;
}

function Row<Item>({
  item,
  label,
  isFirst,
  isLast,
  renderItem,
  onMove,
}: RowProps<Item>): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center border-border bg-card',
        isFirst ? 'border-t-0' : 'border-t',
      )}
    >
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${label}`}
          accessibilityActions={[...(isFirst ? [] : [MOVE_UP]), ...(isLast ? [] : [MOVE_DOWN])]}
          onAccessibilityAction={event =>
            onMove(item, event.nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
          }
          className="h-[52px] w-11 items-center justify-center"
        >
          <Icon icon={GripVertical} tone="muted" size={18} />
        </View>
      </Sortable.Handle>
      <View className="flex-1">{renderItem(item)}</View>
    </View>
  );
}

const MemoizedRow = memo(Row) as typeof Row;

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the drag handle: "Reorder <label>". */
  getLabel: (item: Item) => string;
  /** The content beside the handle. While it is stable, only changed items render again. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The `scrollRef` of the surrounding `Screen`, which then scrolls during a drag. */
  scrollRef?: ScrollRef;
}

/** Draws dividers but no outer border: put it in a `ListGroup`. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const { items, getKey, getLabel, renderItem, onReorder, scrollRef } = props;
  const latestPropsRef = useRef(props);
  useLayoutEffect(() => {
    latestPropsRef.current = props;
  });

  const moveItem = useCallback((item: Item, offset: number) => {
    const reordered = [...latestPropsRef.current.items];
    const index = reordered.indexOf(item);
    if (index >= 0 && index + offset >= 0 && index + offset < reordered.length) {
      reordered.splice(index, 1);
      reordered.splice(index + offset, 0, item);
      latestPropsRef.current.onReorder(reordered);
    }
  }, []);

  const lastIndex = items.length - 1;
  const renderRow = useCallback<SortableGridRenderItem<Item>>(
    ({ item, index }) => (
      <MemoizedRow
        item={item}
        label={getLabel(item)}
        isFirst={index === 0}
        isLast={index === lastIndex}
        renderItem={renderItem}
        onMove={moveItem}
      />
    ),
    [getLabel, lastIndex, moveItem, renderItem],
  );

  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          onReorder(data);
        }
      }}
      scrollableRef={scrollRef}
      overDrag="none"
      dragActivationDelay={0}
      dragActivationFailOffset={MAX_ACTIVATION_OFFSET}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
    />
  );
}
