import type { ReactNode } from 'react';
import { radius, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown in the `list` layout. */
  description?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of a few options, all in view: as chips, or as a list when they need describing. */
export function Choices<Value>({
  options,
  value,
  onChange,
  disabled,
  layout = 'chips',
  ...field
}: ChoiceProps<Value> & { layout?: 'chips' | 'list' }): ReactNode {
  const Group = layout === 'chips' ? Row : Column;
  const Choice = layout === 'chips' ? Chip : RadioRow;
  return (
    <Field {...field}>
      <Group gap="sm" role="radiogroup" aria-label={field.label} style={layout === 'chips' && { flexWrap: 'wrap' }}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            {...option}
            chosen={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Group>
    </Field>
  );
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  chosen: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** `checkbox` when several may be chosen. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, icon, chosen, onPress, disabled, role = 'radio' }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = chosen ? 'onBrand' : 'text';
  const shownIcon = icon ?? (chosen && 'check');
  return (
    <Tap
      role={role}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.choice, styles.chip, chosen && styles.chosenChip]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} colour={ink} />}
      <Text variant="label" colour={ink} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Tap>
  );
}

function RadioRow({ label, description, chosen, onPress, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.choice, styles.row, chosen && styles.chosenRow]}
    >
      <Icon
        name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={22}
        colour={chosen ? 'green' : 'muted'}
      />
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="small" colour="muted">
            {description}
          </Text>
        )}
      </Column>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chip: { gap: 6, maxWidth: '100%', paddingHorizontal: space.lg, borderRadius: radius.pill },
  chosenChip: { backgroundColor: colours.brand, borderColor: colours.brand },
  row: { gap: space.md, padding: space.md, borderRadius: radius.control },
  chosenRow: { backgroundColor: colours.greenTint, borderColor: colours.green },
}));
