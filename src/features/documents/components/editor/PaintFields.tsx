import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { formatPaintDetails } from '../../../../shared/domain/lineItems';
import { formatCount } from '../../../../shared/domain/text';
import { useLocalState } from '../../../../shared/infrastructure/query/storeQueries';
import {
  Chip,
  ChipRow,
  Columns,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../../../shared/ui';
import type { LineFields, ParsedLineFields } from '../../domain/editor/lineFields';
import { SHEENS, type PaintDetails } from '../../domain/editor/paintDetails';
import { RECENT_PAINTS_STATE } from '../../infrastructure/recentPaints';

const SHEEN_OPTIONS = [
  { value: '', label: 'Not set' },
  ...SHEENS.map(sheen => ({ value: sheen, label: sheen })),
];

interface PaintFieldsProps {
  form: UseFormReturn<LineFields, unknown, ParsedLineFields>;
  fields: LineFields;
  matchingLineCount: number;
}

export function PaintFields({ form, fields, matchingLineCount }: PaintFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { data: recentPaints = [] } = useLocalState(RECENT_PAINTS_STATE);

  function selectPaint(paint: PaintDetails): void {
    setValue('product', paint.product);
    setValue('color', paint.color);
    setValue('sheen', paint.sheen);
  }

  return (
    <>
      {recentPaints.length > 0 && (
        <ChipRow label="Recent paints">
          {recentPaints.map(paint => (
            <Chip
              key={formatPaintDetails(paint)}
              label={formatPaintDetails(paint)}
              isSelected={formatPaintDetails(paint) === formatPaintDetails(fields)}
              onPress={() => selectPaint(paint)}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="Brand and line"
        autoCapitalize="words"
      />
      <Columns>
        <FormTextField
          control={control}
          name="color"
          label="Color"
          placeholder="Name or code"
          autoCapitalize="words"
        />
        <FormSelectField control={control} name="sheen" label="Sheen" options={SHEEN_OPTIONS} />
      </Columns>
      {matchingLineCount > 0 && (
        <FormSwitchField
          control={control}
          name="shouldCopyPaint"
          label="Use on matching lines"
          hint={`Sets this product, color and sheen on ${formatCount(matchingLineCount, `other “${fields.description.trim()}” line`)}.`}
        />
      )}
    </>
  );
}
