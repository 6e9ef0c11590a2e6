import { apiServer } from '../server';
import { TEACHER_ID } from './profile';

export function registerHandlers() {
  apiServer.handle('get', '/auth/methods', () => ({ phone: true }));
  apiServer.handle('post', '/auth/code', () => ({
    resendAfterSec: 60,
    isDelayed: false,
  }));
  apiServer.handle('post', '/auth/verify', () => ({
    token: 'issued-token',
    accountId: TEACHER_ID,
    isNewUser: false,
  }));
  apiServer.handle('post', '/auth/logout', () => undefined);
}
