import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { QrCameraProps } from './qrCameraProps';

export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  const refused = useEffectEvent(onUnavailable);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : refused()),
      () => refused(),
    );
  }, []);
  return (
    isAllowed && (
      <CameraView
        accessibilityLabel="Camera"
        style={{ flex: 1 }}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onUnavailable}
      />
    )
  );
}
