import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  kind?: 'switch' | 'checkbox';
}

/** A switch or a checkbox. Its whole row is the target. */
export function Toggle({ value, onChange, disabled, kind = 'switch', ...field }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field} hideLabel>
      <Tap
        role={kind}
        aria-label={field.label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {kind === 'checkbox' && (
          <Icon name={value ? 'check-box' : 'check-box-outline-blank'} size={26} colour={value ? 'green' : 'muted'} />
        )}
        {!field.hideLabel && <Text style={styles.label}>{field.label}</Text>}
        {kind === 'switch' && (
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb}>{value && <Icon name="check" size={16} colour="green" />}</View>
          </View>
        )}
      </Tap>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target, minWidth: size.target },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colours.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.card,
  },
}));
