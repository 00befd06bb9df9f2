import { dequal } from 'dequal';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber } from '../../../../shared/domain/decimal';
import type { Document } from '../../../../shared/domain/entities/document';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import {
  formatLineTitle,
  formatPaintDetails,
  formatQuantity,
  groupLinesBySection,
  type LineGroup,
} from '../../../../shared/domain/lineItems';
import { formatMoney } from '../../../../shared/domain/money';
import { formatCount } from '../../../../shared/domain/text';
import {
  calculateLineSum,
  calculateLineTotal,
  calculateTotals,
} from '../../../../shared/domain/totals';
import { formatSectionSize } from '../../../../shared/domain/measurement/formatSize';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Icon, ListGroup, Section, Text } from '../../../../shared/ui';

/** A longer document opens with its sections collapsed. */
const MAX_EXPANDED_LINE_COUNT = 6;

function LineRow({ line, currency }: { line: LineItem; currency: string }): ReactElement {
  const { locale } = useDependencies();
  const note = [formatQuantity(line, locale), formatPaintDetails(line)].filter(Boolean).join(' · ');
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1">
        <Text variant="label" weight="regular" numberOfLines={3}>
          {formatLineTitle(line)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {note}
        </Text>
      </View>
      <Text variant="label" isTabular>
        {formatMoney(calculateLineTotal(line, currency), currency, locale)}
      </Text>
    </View>
  );
}

function GroupRows({ group, document }: { group: LineGroup; document: Document }): ReactElement {
  const { section, lineItems } = group;
  const { currency } = document;
  const { locale } = useDependencies();
  const [isExpanded, setIsExpanded] = useState(
    document.lineItems.length <= MAX_EXPANDED_LINE_COUNT,
  );
  const size = section ? formatSectionSize(section, locale) : '';

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2 py-3 pl-4 pr-3 active:bg-muted"
      >
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {section?.name ?? (document.sections.length > 0 ? 'Other work' : 'All work')}
          </Text>
          <Text variant="secondary">
            {[size, formatCount(lineItems.length, 'line')].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text variant="amount">
          {formatMoney(calculateLineSum(lineItems, currency), currency, locale)}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Pressable>
      {isExpanded && (
        <View className="gap-2.5 px-4 pb-3.5">
          {lineItems.map(line => (
            <LineRow key={line.id} line={line} currency={currency} />
          ))}
        </View>
      )}
    </View>
  );
}

function TotalRows({ document }: { document: Document }): ReactElement {
  const { locale } = useDependencies();
  const totals = calculateTotals(document);
  const taxLabel = `${document.taxLabel || 'Tax'} ${formatNumber(document.taxRate, locale)}%`;
  const rows = [
    { label: 'Discount', amount: -totals.discountAmount, isShown: totals.discountAmount > 0 },
    { label: 'Subtotal', amount: totals.subtotal, isShown: totals.tax > 0 },
    { label: taxLabel, amount: totals.tax, isShown: totals.tax > 0 },
    { label: 'Total', amount: totals.total, isShown: true, isStrong: true },
    { label: 'Deposit requested', amount: totals.depositAmount, isShown: totals.depositAmount > 0 },
  ].filter(row => row.isShown);

  return (
    <View className="gap-1.5 px-4 py-3">
      {rows.map(({ label, amount, isStrong }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text
            variant={isStrong ? 'bodyStrong' : 'label'}
            tone={isStrong ? 'default' : 'muted'}
            className="shrink"
          >
            {label}
          </Text>
          <Text variant={isStrong ? 'amount' : 'label'} isTabular>
            {formatMoney(amount, document.currency, locale)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function WorkSummaryContent({ document }: { document: Document }): ReactElement {
  const groups = groupLinesBySection(document).filter(group => group.lineItems.length > 0);
  return (
    <Section title="Work">
      <ListGroup>
        {groups.map(group => (
          <GroupRows key={group.section?.id ?? 'ungrouped'} group={group} document={document} />
        ))}
        {groups.length > 0 ? (
          <TotalRows document={document} />
        ) : (
          <Text tone="muted" className="p-4">
            No lines yet. Tap Edit to add the work.
          </Text>
        )}
      </ListGroup>
    </Section>
  );
}

/** Compared by value: every write, a payment too, reads `document` into a new object. */
export const WorkSummary = memo(WorkSummaryContent, dequal);
