import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { QrCameraProps } from './qrCameraProps';
import { readQr } from './readQr.web';

const LOOK_EVERY = 150;
const LOOK_FOR = 30;
const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Rejects on plain http too, where browsers offer no `mediaDevices`. */
const openCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1280 } } });

export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const refused = useEffectEvent(onUnavailable);
  const look = useEffectEvent(() => {
    const view = video.current;
    const text = view?.videoWidth && readQr(view, view.videoWidth, view.videoHeight, LOOK_FOR);
    if (text) onCode(text);
  });

  useEffect(() => {
    const view = video.current;
    const opening = openCamera();
    opening.then(
      (stream) => view && (view.srcObject = stream),
      () => refused(),
    );
    const timer = setInterval(() => look(), LOOK_EVERY);
    return () => {
      clearInterval(timer);
      opening.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => undefined);
    };
  }, []);

  return <video ref={video} aria-label="Camera" style={FILL} autoPlay muted playsInline />;
}
