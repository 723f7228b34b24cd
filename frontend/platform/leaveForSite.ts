/** Only a browser can leave the app for a club's own pages. */
export const leaveForSite: ((url: string) => void) | null = null;
