import { dequal } from 'dequal';
import { memo, useCallback, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import type { Section } from '../../../../shared/domain/entities/document';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import { groupLinesBySection, type LineGroup } from '../../../../shared/domain/lineItems';
import { formatMoney } from '../../../../shared/domain/money';
import { calculateLineSum } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { ListGroup, ReorderableList, Text, type ScrollRef } from '../../../../shared/ui';
import { LineRow } from './LineRow';
import { SectionHeader } from './SectionHeader';

/** Enough lines to fill a screen. The others mount in a background render. */
const INITIAL_LINE_COUNT = 12;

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
}

export const LineGroups = memo(function LineGroupsView(props: LineGroupsProps): ReactNode {
  const { sections, lineItems, ...sharedProps } = props;
  const isFullyMounted = useDeferredValue(true, lineItems.length <= INITIAL_LINE_COUNT);
  let remainingLineCount = isFullyMounted ? Infinity : INITIAL_LINE_COUNT;

  return groupLinesBySection({ sections, lineItems }).map(group => {
    const maxLineCount = remainingLineCount;
    remainingLineCount -= group.lineItems.length;
    return (
      maxLineCount > 0 && (
        <MemoizedLineGroupCard
          {...sharedProps}
          key={group.section?.id ?? 'ungrouped'}
          group={group}
          hasHeader={sections.length > 0}
          maxLineCount={maxLineCount}
        />
      )
    );
  });
});
