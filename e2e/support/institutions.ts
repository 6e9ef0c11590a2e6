import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';

/** Saves the best match of `query` as the teacher's institution, and returns it. */
export async function assignInstitution(
  teacher: Account,
  query: string,
): Promise<Schemas['InstitutionResponse']> {
  const { items } = await teacher.request<Schemas['InstitutionPage']>(
    'GET',
    `/institutions?q=${encodeURIComponent(query)}`,
  );
  const [institution] = items;
  if (!institution) {
    throw new Error(`No institution matches query "${query}".`);
  }
  await teacher.request('PUT', '/me', { institutionId: institution.id });
  return institution;
}
