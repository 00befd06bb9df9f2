import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../shared/domain/decimal';
import type { SizeBasis } from '../../../shared/domain/entities/measurement';
import {
  DIMENSION_LABELS,
  getCountLabel,
  getSizeWording,
} from '../../../shared/domain/measurement/labels';
import {
  listRequiredInputs,
  type Count,
  type Dimension,
} from '../../../shared/domain/measurement/requiredInputs';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, Columns, FormDecimalField, FormStepperField, Text } from '../../../shared/ui';
import { calculateSize } from '../domain/calculateQuantity';
import { COUNT_LIMITS } from '../domain/measurementForm';
import type { MeasurementControl, MeasurementForm } from '../hooks/useMeasurementForm';

interface DimensionFieldProps {
  control: MeasurementControl;
  dimension: Dimension;
}

function FeetField({ control, dimension }: DimensionFieldProps): ReactElement {
  const label = DIMENSION_LABELS[dimension];
  return (
    <FormDecimalField control={control} name={`feet.${dimension}`} label={label} suffix="ft" />
  );
}

// One row per dimension, so that an error under either field moves no field beside it.
function FeetAndInchesRow({ control, dimension }: DimensionFieldProps): ReactElement {
  return (
    <Columns minColumnWidth={130}>
      <FeetField control={control} dimension={dimension} />
      <FormDecimalField
        control={control}
        name={`inches.${dimension}`}
        label={`${DIMENSION_LABELS[dimension]}, inches`}
        placeholder="0"
        suffix="in"
      />
    </Columns>
  );
}

function hasText(texts: Record<string, string>): boolean {
  return Object.values(texts).some(text => text !== '');
}

/** Only the fields that the rules of the switched-on surfaces read. */
export function MeasurementFields({
  form,
  work,
  surfaces,
  preview,
}: MeasurementForm): ReactElement {
  const { locale } = useDependencies();
  const { control } = form;
  const { dimensions, counts, sizes } = listRequiredInputs(work, surfaces);
  // A whole interior's wall area follows from its floor area, so that comes first.
  const orderedSizes = sizes.includes('buildingWallArea') ? [...sizes].reverse() : sizes;
  const [hasInches, setHasInches] = useState(() => hasText(form.getValues('inches')));
  // A room's or a house's fields already fill the sheet, so its sizes open on request.
  const [hasSizes, setHasSizes] = useState(
    () => hasText(form.getValues('sizes')) || !sizes.includes('wallArea'),
  );

  function renderDimension(dimension: Dimension): ReactElement {
    const DimensionField = hasInches ? FeetAndInchesRow : FeetField;
    return <DimensionField key={dimension} control={control} dimension={dimension} />;
  }

  function renderCount(count: Count): ReactElement {
    return (
      <FormStepperField
        key={count}
        control={control}
        name={`counts.${count}`}
        label={getCountLabel(count, work)}
        {...COUNT_LIMITS[count]}
      />
    );
  }

  function renderSize(basis: SizeBasis): ReactElement {
    const { label, unit } = getSizeWording(basis, work);
    return (
      <FormDecimalField
        key={basis}
        control={control}
        name={`sizes.${basis}`}
        label={label}
        placeholder={preview ? formatNumber(calculateSize(basis, preview.input), locale) : ''}
        suffix={unit}
      />
    );
  }

  const dimensionFields = dimensions
    .filter(dimension => dimension !== 'gableRiseFeet')
    .map(renderDimension);
  const gableFields = [renderCount('gableCount'), renderDimension('gableRiseFeet')];

  return (
    <>
      {dimensions.length > 0 &&
        (hasInches ? dimensionFields : <Columns minColumnWidth={80}>{dimensionFields}</Columns>)}
      {dimensions.length > 0 && !(hasInches && hasSizes) && (
        <View className="-mx-3 -my-2.5 flex-row flex-wrap justify-between">
          {!hasInches && (
            <Button
              label="Inches"
              accessibilityLabel="Add inches"
              icon={Plus}
              variant="ghost"
              size="compact"
              onPress={() => setHasInches(true)}
            />
          )}
          {!hasSizes && (
            <Button
              label="Type the area"
              icon={Pencil}
              variant="ghost"
              size="compact"
              onPress={() => setHasSizes(true)}
            />
          )}
        </View>
      )}
      {hasSizes && sizes.length > 0 && (
        <View className="gap-1.5">
          <Columns minColumnWidth={130}>{orderedSizes.map(renderSize)}</Columns>
          <Text variant="secondary">Know the figure? Type over the gray one.</Text>
        </View>
      )}
      {counts.length > 0 && (
        <Columns>{counts.filter(count => count !== 'gableCount').map(renderCount)}</Columns>
      )}
      {counts.includes('gableCount') &&
        (hasInches ? gableFields : <Columns>{gableFields}</Columns>)}
    </>
  );
}
