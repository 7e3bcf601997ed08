import { defineRoute } from '../../http/route.js';
import { getPrivacyNotice } from './privacy-notice.js';
import { sendPrivacyPage } from './privacy-page.js';
import { privacyNoticeSchema } from './schemas.js';

export const legalRoutes = [
  defineRoute({
    operationId: 'getPrivacyPage',
    summary: 'The privacy notice as a web page',
    method: 'get',
    path: '/privacy',
    access: 'public',
    contentType: 'text/html',
    handle: ({ dependencies, response }) =>
      sendPrivacyPage(response, getPrivacyNotice(dependencies.config)),
  }),
  defineRoute({
    operationId: 'getPrivacyNotice',
    summary: 'The privacy notice, for the app to display',
    method: 'get',
    path: '/privacy-notice',
    access: 'public',
    result: privacyNoticeSchema,
    handle: ({ dependencies }) => getPrivacyNotice(dependencies.config),
  }),
];
