import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this when an input loses focus, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
