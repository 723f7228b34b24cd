import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { space } from '../theme/scales';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Controls may go here only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={40} /> : leading}
      <Column gap="xs" grow>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={22} />
    </Tap>
  );
}

/** A card of rows with a line between each. */
export function List({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card variant="list">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
