import BedDouble from 'lucide-react-native/icons/bed-double';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Building from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import Columns from 'lucide-react-native/icons/columns-2';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Layers from 'lucide-react-native/icons/layers';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Sofa from 'lucide-react-native/icons/sofa';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Preset } from '../../../shared/domain/entities/preset';
import type { PresetCategory } from '../../../shared/domain/entities/presetCategory';
import { formatWholeMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import { calculateLineSum } from '../../../shared/domain/totals';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { IconTile, ListRow, type IconComponent } from '../../../shared/ui';
import { createMeasuredSection } from '../../estimating';
import { isEditedBuiltIn } from '../domain/builtInPresets';
import { listPresetClauses } from '../domain/presetClauses';
import type { PresetLibrary } from '../hooks/usePresetLibrary';

const CATEGORY_ICONS: Record<PresetCategory, IconComponent> = {
  interiorRoom: BedDouble,
  fullInterior: Sofa,
  ceilings: LampCeiling,
  trimAndDoors: DoorClosed,
  exterior: House,
  cabinets: Columns,
  decksAndFences: Fence,
  drywallPrep: BrickWall,
  wallpaperRemoval: Layers,
  commercialRepaint: Building,
  touchUps: Paintbrush,
  generalLabor: Clock,
};

interface PresetRowProps {
  preset: Preset;
  library: PresetLibrary;
  trailing?: ReactNode;
  onPress: () => void;
}

function formatSubtitle(preset: Preset, lineCount: number, clauseCount: number): string {
  const lines = formatCount(lineCount, 'line');
  if (!preset.builtIn) {
    return `Your own · ${lines}`;
  }
  return isEditedBuiltIn(preset)
    ? `Edited · ${lines}`
    : `${lines} · ${formatCount(clauseCount, 'term')}`;
}

/** Shows the price of the preset's default size at today's rates. */
export function PresetRow({ preset, library, trailing, onPress }: PresetRowProps): ReactElement {
  const { locale } = useDependencies();
  const { rates, clauses, currency } = library;
  const { lineItems } = useMemo(() => createMeasuredSection({ preset, rates }), [preset, rates]);
  return (
    <ListRow
      title={preset.name}
      subtitle={formatSubtitle(preset, lineItems.length, listPresetClauses(preset, clauses).length)}
      value={formatWholeMoney(calculateLineSum(lineItems, currency), currency, locale)}
      leading={<IconTile icon={CATEGORY_ICONS[preset.category]} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
