import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useIsDemo } from '../../hooks/useConnection';
import type { Colour } from '../theme/palette';
import { Pill } from './Pill';
import { Row } from './Stack';
import { Text } from './Text';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: size, height: size }} />;
}

export function DemoMark(): ReactNode {
  return useIsDemo() && <Pill label="Demo" tone="warning" />;
}

export function Wordmark({ colour = 'green' }: { colour?: Colour }): ReactNode {
  return (
    <Row gap="sm">
      <Logo size={32} />
      <Text variant="heading" colour={colour} maxFontSizeMultiplier={1.2}>
        Equestrian
      </Text>
    </Row>
  );
}
