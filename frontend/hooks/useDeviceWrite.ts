import { useWrite, type Write } from './useWrite';

/** A write to the device alone, so it works offline and has no server reads to wait for. */
export function useDeviceWrite<Input = void, Output = unknown>(
  call: (input: Input) => Promise<Output>,
): Write<Input, Output> {
  return { ...useWrite(call, { refresh: false }), disabled: false };
}
