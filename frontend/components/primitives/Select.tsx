import { useState, type ReactNode } from 'react';
import { Dialog } from '../feedback/Dialog';
import { radius, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Choices, type ChoiceProps } from './Choices';
import { Field } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** One of many options, chosen in a dialog. */
export function Select<Value>({
  options,
  value,
  onChange,
  disabled,
  placeholder = 'Choose…',
  ...field
}: ChoiceProps<Value> & { placeholder?: string }): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <Field {...field}>
      <Tap
        aria-label={`${field.label}: ${chosen?.label ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, !!field.error && styles.wrong]}
      >
        <Text colour={chosen ? 'text' : 'muted'} style={{ flex: 1 }}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="expand-more" size={22} />
      </Tap>
      {isOpen && (
        <Dialog title={field.label} onClose={() => setOpen(false)}>
          <Choices layout="list" hideLabel label={field.label} options={options} value={value} onChange={choose} />
        </Dialog>
      )}
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    paddingHorizontal: space.md,
    backgroundColor: colours.card,
    borderColor: colours.inputBorder,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  wrong: { borderColor: colours.error },
}));
