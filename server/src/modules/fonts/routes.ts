import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { FONT_FILES } from './font-files.js';

const fontNames = Object.keys(FONT_FILES) as (keyof typeof FONT_FILES)[];

export const fontRoutes = [
  defineRoute({
    operationId: 'getFont',
    summary: 'A font used by the server’s pages',
    method: 'get',
    path: '/fonts/{name}',
    access: 'public',
    params: z.object({ name: z.enum(fontNames) }),
    contentType: 'font/ttf',
    handle: ({ params, response }) =>
      response.sendFile(FONT_FILES[params.name], { maxAge: '30d', dotfiles: 'allow' }),
  }),
];
