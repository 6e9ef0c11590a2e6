import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';
import { TEACHER_ID } from './profile';

type InviteTemplate = Schemas['InviteTemplateResponse'];

const templatesById = new Map<string, InviteTemplate>();

export function storeTemplate(
  values: Partial<InviteTemplate> = {},
): InviteTemplate {
  const template = {
    id: crypto.randomUUID(),
    teacherId: TEACHER_ID,
    name: 'Oddiy taklif',
    body: 'Taklif kodi: {code}',
    isPromo: false,
    ...values,
  };
  templatesById.set(template.id, template);
  return template;
}

export function registerHandlers() {
  templatesById.clear();
  apiServer.handle('get', '/invite-templates', () =>
    createPage([...templatesById.values()]),
  );
  apiServer.handle('post', '/invite-templates', ({ body }) =>
    storeTemplate(body),
  );
  apiServer.handle('put', '/invite-templates/{id}', ({ path, body }) =>
    storeTemplate({ ...body, id: path.id }),
  );
  apiServer.handle('delete', '/invite-templates/{id}', ({ path }) => {
    templatesById.delete(String(path.id));
  });
}
