import { gunzipSync, gzipSync } from 'node:zlib';

/** Until `page.unrouteAll()`, each batch reaches the server with an impossible mark, so that the server refuses it. */
export function spoilSync(page) {
  return page.route('**/api/sheets/sync', (route) => {
    const batch = JSON.parse(gunzipSync(route.request().postDataBuffer()).toString());
    batch.sheets[0].marks[0].mark = 11;
    return route.continue({ postData: gzipSync(JSON.stringify(batch)) });
  });
}
