export const leaveForSite = (url: string): void => window.location.replace(url);
