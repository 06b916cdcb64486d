import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { color, radius, size, space, text } from '@/constants/theme';
import { IconButton } from './button';
import { Icon } from './icon';

const TYPING_PAUSE_MS = 250;

interface SearchBoxProps {
  /** Also its label. */
  placeholder: string;
  /** Called with the trimmed text at each pause in typing. */
  onSearch: (query: string) => void;
  initial?: string;
  autoFocus?: boolean;
}

export function SearchBox({ placeholder, onSearch, initial = '', autoFocus }: SearchBoxProps): ReactNode {
  const [typed, setTyped] = useState(initial);
  const [focused, setFocused] = useState(false);
  const latest = useRef(onSearch);
  useEffect(() => {
    latest.current = onSearch;
  });
  const search = useMemo(
    () => debounce((query: string) => latest.current(query.trim()), TYPING_PAUSE_MS),
    [],
  );
  useEffect(() => search.cancel, [search]);

  function change(query: string): void {
    setTyped(query);
    search(query);
    if (query === '') search.flush();
  }

  return (
    <View style={[searchFrame, focused && styles.focused]}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={color.mutedBright}
        value={typed}
        onChangeText={change}
        onSubmitEditing={() => search.flush()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={100}
        style={[text.body, styles.input]}
      />
      {typed !== '' && <IconButton icon="close-circle" label="Clear search" onPress={() => change('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingLeft: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.inputEdge,
    backgroundColor: color.page,
  },
  focused: { borderColor: color.accent },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', outlineWidth: 0, outlineStyle: 'solid' },
});

export const searchFrame = styles.frame;
