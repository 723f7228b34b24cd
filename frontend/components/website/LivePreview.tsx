import type { PreviewRequest } from '@equestrian/core/api/sitePosts';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePreview } from '../../hooks/website/usePosts';
import { PreviewFrame } from '../../platform/PreviewFrame';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { Card, Divider } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { useColours } from '../theme/useTheme';

const DEVICES = [
  { label: 'Preview on a phone', icon: 'smartphone', width: 390 },
  { label: 'Preview on a computer', icon: 'computer', width: 1100 },
] as const;

/** The real page, drawn by the server from what is typed, at a phone's or a computer's width. */
export function LivePreview({ orgId, of }: { orgId: string; of: PreviewRequest }): ReactNode {
  const { data, problem, retry } = usePreview(orgId, of);
  const { inset, brand } = useColours();
  const [width, setWidth] = useState<number>(DEVICES[0].width);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(1, room.width / width);
  const left = (room.width - width * scale) / 2;
  return (
    <Card variant="list" style={{ flex: 1 }}>
      <Row gap="sm" style={{ padding: space.xs, paddingLeft: space.lg }}>
        <Text variant="label" level={2} style={{ flex: 1 }}>
          Live preview
        </Text>
        {DEVICES.map((device) => (
          <IconButton
            key={device.label}
            icon={device.icon}
            label={device.label}
            tone={device.width === width ? 'success' : 'neutral'}
            onPress={() => setWidth(device.width)}
          />
        ))}
      </Row>
      <Divider />
      {!!problem && (
        <Banner tone="warning" title="The preview is not up to date" message={problem} style={{ borderRadius: 0 }}>
          <Button label="Retry" size="small" variant="outlined" onPress={retry} />
        </Banner>
      )}
      <View
        style={{ flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: inset }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      >
        {data && scale > 0 ? (
          <View
            style={{
              position: 'absolute',
              top: 0,
              left,
              width,
              height: room.height / scale,
              transformOrigin: 'top left',
              transform: [{ scale }],
            }}
          >
            <PreviewFrame title="Preview" html={data.html} />
          </View>
        ) : (
          !problem && <ActivityIndicator aria-label="Loading the preview" color={brand} />
        )}
      </View>
    </Card>
  );
}
