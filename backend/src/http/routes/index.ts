import { accountRoutes } from './accounts';
import { deskRoutes } from './desk';
import { documentRoutes } from './documents';
import { entryRoutes } from './entries';
import { eventRoutes } from './events';
import { importRoutes } from './imports';
import { judgeRoutes } from './judges';
import { notificationRoutes } from './notifications';
import { organisationRoutes } from './organisations';
import { resultRoutes } from './results';
import { serverRoutes } from './server';
import { sheetRoutes } from './sheets';
import { siteFileRoutes } from './siteFiles';
import { siteMemberRoutes } from './siteMembers';
import { sitePostRoutes } from './sitePosts';
import { siteRoutes } from './sites';
import { testRoutes } from './tests';

export const API_ROUTES = [
  accountRoutes,
  deskRoutes,
  documentRoutes,
  entryRoutes,
  eventRoutes,
  importRoutes,
  judgeRoutes,
  notificationRoutes,
  organisationRoutes,
  resultRoutes,
  serverRoutes,
  sheetRoutes,
  siteFileRoutes,
  siteMemberRoutes,
  sitePostRoutes,
  siteRoutes,
  testRoutes,
];
