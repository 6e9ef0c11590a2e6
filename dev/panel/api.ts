import axios, { type AxiosInstance } from 'axios';
import { API_URL } from '../settings';

export const POLL_INTERVAL_MS = 3000;

export interface DevSession {
  token: string;
  accountId: string;
}

/** The panel is outside the app's frame, so airplane mode does not affect it. */
export function createApiClient(token?: string): AxiosInstance {
  return axios.create({
    baseURL: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Creates the account if it does not exist. */
export async function createSession(
  role: 'teacher' | 'student',
  email: string,
): Promise<DevSession> {
  const response = await createApiClient().post<DevSession>('/dev/sessions', {
    role,
    email,
  });
  return response.data;
}

export function describeError(error: Error): string {
  const serverMessage =
    axios.isAxiosError<{ message?: string }>(error) &&
    error.response?.data.message;
  return serverMessage || error.message;
}
