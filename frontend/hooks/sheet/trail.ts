import type { StoreApi } from 'zustand';

/** In milliseconds, so that slow storage or steady typing never leaves the screen behind. */
const LONGEST_WAIT = 120;

/** Copies `leader` to `follower` after the frame that shows it, waiting briefly while it is busy. Returns the stop. */
export function trail<State>(
  leader: StoreApi<State>,
  follower: StoreApi<State>,
  isBusy: (state: State) => boolean,
): () => void {
  let frame: number | undefined;
  let afterFrame: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    if (frame !== undefined) cancelAnimationFrame(frame);
    clearTimeout(afterFrame);
    clearTimeout(deadline);
    frame = afterFrame = deadline = undefined;
  }

  function catchUp(): void {
    cancel();
    follower.setState(leader.getState());
  }

  function catchUpAfterFrame(): void {
    frame ??= requestAnimationFrame(() => (afterFrame = setTimeout(catchUp)));
  }

  const unsubscribe = leader.subscribe((state) => {
    if (isBusy(state)) deadline ??= setTimeout(catchUpAfterFrame, LONGEST_WAIT);
    else catchUpAfterFrame();
  });
  return () => {
    unsubscribe();
    cancel();
  };
}
