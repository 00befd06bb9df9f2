import { dequal } from 'dequal';
import { memo, useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import type { Section } from '../../../../shared/domain/entities/document';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import { groupLinesBySection, type LineGroup } from '../../../../shared/domain/lineItems';
import { formatMoney } from '../../../../shared/domain/money';
import { calculateLineSum } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { ListGroup, ReorderableList, Text, type ScrollRef } from '../../../../shared/ui';
import { MOUNT_BATCH_SIZE, useMountLimit } from '../../hooks/editor/useMountLimit';
import { LineRow } from './LineRow';
import { SectionHeader } from './SectionHeader';

interface SharedProps {
  currency: string;
  scrollRef: ScrollRef;
  onLinePress: (line: LineItem) => void;
  onSectionPress: (section: Section) => void;
  onReorder: (lineItems: LineItem[]) => void;
}

interface LineGroupCardProps extends SharedProps {
  group: LineGroup;
  hasHeader: boolean;
  maxLineCount: number;
}

function getLineKey(line: LineItem): string {
  return line.id;
}

function getLineLabel(line: LineItem): string {
  return line.description;
}

function LineGroupCard(props: LineGroupCardProps): ReactElement {
  const { group, hasHeader, maxLineCount, currency, onLinePress } = props;
  const { locale } = useDependencies();
  const renderLine = useCallback(
    (line: LineItem) => <LineRow line={line} currency={currency} onPress={onLinePress} />,
    [currency, onLinePress],
  );

  return (
    <ListGroup>
      {hasHeader && (
        <SectionHeader
          section={group.section}
          subtotal={formatMoney(calculateLineSum(group.lineItems, currency), currency, locale)}
          onPress={props.onSectionPress}
        />
      )}
      {group.lineItems.length > 0 ? (
        <ReorderableList
          items={group.lineItems.slice(0, maxLineCount)}
          getKey={getLineKey}
          getLabel={getLineLabel}
          renderItem={renderLine}
          onReorder={props.onReorder}
          scrollRef={props.scrollRef}
        />
      ) : (
        <Text variant="secondary" className="px-4 py-3">
          No lines here. Tap the section's name to add one.
        </Text>
      )}
    </ListGroup>
  );
}

// Grouping creates new arrays on each edit. `dequal` compares unchanged lines by identity.
const MemoizedLineGroupCard = memo(LineGroupCard, dequal);

interface LineGroupsProps extends SharedProps {
  sections: Section[];
  lineItems: LineItem[];
  /** Called when the last line has mounted, and from then on whenever this function changes. */
  onLinesMounted: () => void;
}

export const LineGroups = memo(function LineGroupsView(props: LineGroupsProps): ReactNode {
  const { sections, lineItems, onLinesMounted, ...sharedProps } = props;
  const mountLimit = useMountLimit(lineItems.length);

  useEffect(() => {
    if (mountLimit === Infinity) {
      onLinesMounted();
    }
  }, [mountLimit, onLinesMounted]);

  let nextStartIndex = 0;
  return groupLinesBySection({ sections, lineItems }).map(group => {
    const startIndex = nextStartIndex;
    nextStartIndex += group.lineItems.length;
    // The extra batch lets a section of usual size mount whole, and so be measured once.
    const maxLineCount = mountLimit - startIndex + MOUNT_BATCH_SIZE;
    return (
      startIndex < mountLimit && (
        <MemoizedLineGroupCard
          {...sharedProps}
          key={group.section?.id ?? 'ungrouped'}
          group={group}
          hasHeader={sections.length > 0}
          maxLineCount={Math.min(maxLineCount, group.lineItems.length)}
        />
      )
    );
  });
});
