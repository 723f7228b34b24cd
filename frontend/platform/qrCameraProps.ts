export interface QrCameraProps {
  /** Called for as long as a code is in view. */
  onCode: (text: string) => void;
  /** There is no camera, or it is not allowed. */
  onUnavailable: () => void;
}
