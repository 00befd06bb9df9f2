import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { IsInSheetContext } from '../overlays/SheetFrame';
import { FONTS } from '../theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// Its ref is a TextInput, although the library types it with gesture-handler's wrapper.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

// A value owned outside the sheet arrives one render after the keystroke. Showing the typed text
// for that render keeps the input from reverting and moving the cursor.
function SheetInput({ value, onChangeText, ...inputProps }: InputProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <SheetTextInput {...inputProps} value={typedText ?? value} onChangeText={handleChangeText} />
  );
}

/** A borderless themed input that cooperates with a surrounding sheet. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const colors = useThemeColors();
  const Component = useContext(IsInSheetContext) ? SheetInput : TextInput;
  return (
    <Component
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors['primary-text']}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The surrounding FieldBox shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
