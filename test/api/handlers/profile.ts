import type { Schemas } from '../../../src/services/api/types';
import { apiServer } from '../server';
import { INSTITUTIONS } from './institutions';

export const TEACHER_ID = '00000000-0000-4000-9000-000000000001';

const INITIAL_PROFILE: Schemas['ProfileResponse'] = {
  id: TEACHER_ID,
  fullName: 'Dilnoza Karimova',
  specialty: 'Matematika',
  bio: null,
  phone: null,
  email: 'dilnoza@example.com',
  avatarUrl: null,
  institutionId: null,
  institution: null,
  locale: 'uz',
  isProfileComplete: true,
  verification: 'none',
  verificationSubmittedAt: null,
  verificationRejectionReason: null,
  notifyMessages: true,
  notifyReminders: true,
  notifySubmissions: true,
  notifySystem: true,
  createdAt: '2026-09-01T09:00:00Z',
};

export const storedProfile = { ...INITIAL_PROFILE };

export function registerHandlers() {
  Object.assign(storedProfile, INITIAL_PROFILE);
  apiServer.handle('get', '/health', () => ({ database: true, redis: true }));
  apiServer.handle('get', '/me', () => storedProfile);
  apiServer.handle('put', '/me', ({ body }) => {
    Object.assign(storedProfile, body);
    if (body.institutionId !== undefined) {
      storedProfile.institution =
        INSTITUTIONS.find(({ id }) => id === body.institutionId) ?? null;
    }
    storedProfile.isProfileComplete = Boolean(
      storedProfile.fullName && storedProfile.specialty,
    );
    return storedProfile;
  });
}
