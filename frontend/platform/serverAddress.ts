/** The server's origin, fixed when the app is built. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
