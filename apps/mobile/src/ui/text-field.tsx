import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { useInputStyles } from './input-styles';
import { Text } from './text';
import { useInk } from './theme';
import { useTypingMark } from './typing';
import { useUnfinishedWork } from './unfinished-work';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shown before the value, such as a currency sign. */
  prefix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  secureTextEntry,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const placeholderColor = useInk('muted');
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [wasTypedIn, setWasTypedIn] = useState(false);
  useUnfinishedWork(wasTypedIn && Boolean(inputProps.value));
  useTypingMark(isFocused);

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.locked,
          Boolean(error) && styles.invalid,
          isFocused && styles.focused,
        ]}
      >
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={placeholderColor}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={(text) => {
            setWasTypedIn(true);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
