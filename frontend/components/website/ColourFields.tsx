import { Colour } from '@equestrian/core/api/sites';
import { headerColours, type ClubColours } from '@equestrian/core/sites/colours';
import { COLOUR_PRESETS } from '@equestrian/core/sites/presets';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Tap } from '../primitives/Tap';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { radius, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';

export function ColourFields({
  brand,
  accent,
  onChange,
}: ClubColours & { onChange: (colours: Partial<ClubColours>) => void }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label="Colour pairs">
        {COLOUR_PRESETS.map(({ name, ...pair }) => {
          const isChosen = pair.brand === brand && pair.accent === accent;
          return (
            <Tap
              key={name}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(pair)}
              style={[styles.preset, isChosen && styles.chosen]}
            >
              <View style={[styles.disc, { backgroundColor: pair.brand, borderColor: pair.accent }]}>
                {isChosen && <Icon name="check" ink={headerColours(pair.brand).text} />}
              </View>
              <Text variant="caption" centred>
                {name}
              </Text>
            </Tap>
          );
        })}
      </Row>
      <Row wrap align="flex-start">
        <HexField label="Main colour" value={brand} onChange={(colour) => onChange({ brand: colour })} />
        <HexField label="Accent colour" value={accent} onChange={(colour) => onChange({ accent: colour })} />
      </Row>
      <Text variant="small" colour="muted">
        Any colours will do. The site picks text that is easy to read on them.
      </Text>
    </>
  );
}

/** Half-typed text stays here, so the draft only ever holds a real colour. */
function HexField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (colour: string) => void;
}): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState({ text: value, colour: value, isFinished: true });
  const text = typed.colour === value ? typed.text : value;

  function type(next: string): void {
    const colour = Colour.safeParse(next).data ?? value;
    setTyped({ text: next, colour, isFinished: false });
    onChange(colour);
  }

  return (
    <Column style={styles.hex}>
      <TextField
        label={label}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        error={typed.isFinished ? Colour.safeParse(text).error?.issues[0]?.message : undefined}
        onChangeText={type}
        onBlur={() => setTyped({ ...typed, isFinished: true })}
      />
      <View style={[styles.sample, { backgroundColor: value }]} />
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  preset: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.greenTint },
  disc: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: radius.pill,
  },
  hex: { flexGrow: 1, flexBasis: 130, gap: space.xs },
  sample: { height: 10, borderRadius: radius.pill, borderWidth: 1, borderColor: colours.border },
}));
