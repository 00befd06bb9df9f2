export { MeasureAgainSheet } from './components/MeasureAgainSheet';
export { MeasurementSheet } from './components/MeasurementSheet';
export { MeasurePresetSheet } from './components/MeasurePresetSheet';
export { createEmptySection, createMeasuredSection } from './domain/createSection';
export { duplicateSection } from './domain/duplicateSection';
export { calculateItemQuantity, type SectionWithLines } from './domain/measureSection';
export { createUniqueName } from './domain/sectionNames';
export { ShoppingListScreen } from './screens/ShoppingListScreen';
