import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { FieldBox } from './Field';
import { Input } from './Input';

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused}>
      <View className="pl-3.5 pr-2">
        <Icon icon={Search} tone="muted" size={18} />
      </View>
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="ghost" onPress={() => onChange('')} />
      )}
    </FieldBox>
  );
}
