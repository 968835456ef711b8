import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useInputStyles } from './input-styles';
import { makeStyles, useInk } from './theme';
import { radius } from './tokens';
import { useUnfinishedWork } from './unfinished-work';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const placeholderColor = useInk('muted');
  const [isFocused, setIsFocused] = useState(false);
  useUnfinishedWork(inputProps.value !== '');

  return (
    <View style={[inputStyles.box, styles.pill, isFocused && inputStyles.focused]}>
      <Icon icon={Search} tone="muted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={placeholderColor}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: { borderRadius: radius.full, borderColor: colors.edge },
}));
