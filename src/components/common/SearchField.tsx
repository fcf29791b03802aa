import { useCallback, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { strings } from '@/constants/strings';
import { color, font, radius, space } from '@/constants/theme';
import { MAX_TYPED_LENGTH } from '@/rules/text';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Notice } from './Notice';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const clear = useCallback(() => onChange(''), [onChange]);
  return (
    <>
      <View style={[layout.listRow, styles.box]}>
        <Icon name="search-outline" size={20} color={color.textSoft} />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={color.textSoft}
          value={value}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && <IconButton icon="close" aria-label={strings.clearSearch} onPress={clear} />}
      </View>
      {value.length > MAX_TYPED_LENGTH && <Notice look="almost" text={strings.items.problems.tooLong} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { padding: 0, paddingLeft: space.s, gap: space.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.xxs,
    fontSize: 16,
    fontFamily: font.medium,
    color: color.text,
    outlineColor: color.blue500,
    borderRadius: radius.row,
  },
});
