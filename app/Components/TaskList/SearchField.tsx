import { GUTTER, TARGET } from '@Constants/Layout';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { IconButton } from '../Controls/IconButton';
import { Input } from '../Forms/Input';
import { Icon } from '../Icon';

interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
  testID: string;
}

/** Its input is uncontrolled, so it is mounted afresh when `text` is changed from elsewhere. */
export function SearchField({ text, onChange, testID }: SearchFieldProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState(text);
  const [mounts, setMounts] = useState(0);
  if (typed !== text) {
    setTyped(text);
    setMounts(mounts + 1);
  }

  const change = (next: string) => {
    setTyped(next);
    onChange(next);
  };

  return (
    <View style={styles.field}>
      <Input
        key={mounts}
        ref={input}
        testID={testID}
        role="searchbox"
        label={t('task.search')}
        placeholder={t('task.search')}
        defaultValue={text}
        onChangeText={change}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        style={[styles.input, text !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" tone="secondary" />
      </View>
      {text !== '' && (
        <IconButton
          bare
          icon="close-circle"
          tone="secondary"
          label={t('filters.clearSearch')}
          onPress={() => {
            input.current?.clear();
            change('');
          }}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginHorizontal: GUTTER, marginVertical: 2 },
  input: {
    minHeight: TARGET + 2,
    paddingLeft: 42,
    paddingRight: GUTTER,
    paddingVertical: 8,
    borderRadius: 23,
  },
  clearable: { paddingRight: TARGET },
  lens: { position: 'absolute', left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
