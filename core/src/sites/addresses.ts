/** `path` is inside the site, such as "/news". The home page is "/" or "". */
export const clubPath = (slug: string, path = ''): string => `/club/${slug}${path === '/' ? '' : path}`;

/** The web app's screen that signs a browser in to a site, then returns it to `path`. */
export const siteSignInPath = (slug: string, path: string): string => `/visit/${slug}?path=${encodeURIComponent(path)}`;

/** How a post's text names an uploaded picture, `![words](upload:id)`, or a PDF, `[words](upload:id)`. */
export const UPLOAD_SCHEME = 'upload:';
