export { MeasureAgainSheet } from './components/MeasureAgainSheet';
export { MeasurementSheet } from './components/MeasurementSheet';
export { MeasurePresetSheet } from './components/MeasurePresetSheet';
export { createEmptySection, createMeasuredSection } from './domain/createSection';
export { duplicateSection } from './domain/duplicateSection';
export { formatSectionSize, formatSize } from './domain/formatSize';
export { formatRateUnit, formatRule, getBasisLabel, getSurfaceLabel } from './domain/labels';
export {
  calculateItemQuantity,
  isItemIncluded,
  type SectionWithLines,
} from './domain/measureSection';
export { createUniqueName } from './domain/sectionNames';
export { ShoppingListScreen } from './screens/ShoppingListScreen';
