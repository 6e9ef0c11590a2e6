import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';

export const TEAL_INSTITUTION: Schemas['InstitutionResponse'] = {
  id: '00000000-0000-4000-9000-000000000101',
  name: 'Yulduz akademik litseyi',
  city: 'Toshkent',
  logoUrl: 'http://api.test/institution-logos/yulduz.png',
  color: '#0F8B7E',
};

export const BLUE_INSTITUTION: Schemas['InstitutionResponse'] = {
  id: '00000000-0000-4000-9000-000000000102',
  name: 'Ziyo maktabi',
  city: 'Samarqand',
  logoUrl: null,
  color: '#1F4BA5',
};

export const INSTITUTIONS = [TEAL_INSTITUTION, BLUE_INSTITUTION];

export function registerHandlers() {
  apiServer.handle('get', '/institutions', ({ query }) =>
    createPage(
      INSTITUTIONS.filter(({ name }) => name.includes(query.get('q') ?? '')),
    ),
  );
}
