export { AddFromPresetSheet } from './components/AddFromPresetSheet';
export { SaveAsPresetSheet } from './components/SaveAsPresetSheet';
export { BUILT_IN_PRESETS } from './domain/builtInPresets';
export { PresetEditorScreen } from './screens/PresetEditorScreen';
export { PresetsScreen } from './screens/PresetsScreen';
