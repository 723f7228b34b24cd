import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space } from '../theme/scales';
import { typography } from '../theme/typography';
import { themedStyles, useColours } from '../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  secureTextEntry,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} colour={isFocused ? 'green' : 'muted'} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={2}
          {...input}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colours.inputBorder,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.green, boxShadow: `0px 0px 0px 1px ${colours.green}` },
  wrong: { borderColor: colours.error },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    color: colours.text,
    // The box shows the focus instead.
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.input, paddingVertical: space.md, textAlignVertical: 'top' },
  reveal: { marginRight: -space.sm, backgroundColor: colours.clear },
}));
