import type { ReactNode } from 'react';
import { offlineFitness } from '../../platform/offlineFitness';
import { Banner } from '../feedback/Banner';

/** Shown before a tablet is set up, because nothing done in Safari carries over to the Home Screen's copy. */
export function HomeScreenNotice(): ReactNode {
  return (
    offlineFitness.needsHomeScreen() && (
      <Banner
        tone="warning"
        icon="add-to-home-screen"
        title="Add this app to the Home Screen first"
        message="Tap Share, then Add to Home Screen, and set the tablet up from the new icon. Safari clears saved sheets after a week unused, and a code or download used here does not carry over."
      />
    )
  );
}
