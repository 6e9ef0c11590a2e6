import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import type { DevSession } from '../api';

export interface SimulatedStudent extends DevSession {
  fullName: string;
  /** Sends the student's token with each request. */
  api: AxiosInstance;
}

export const StudentContext = createContext<SimulatedStudent | null>(null);

/** Returns the student that is selected in the panel. */
export function useStudent(): SimulatedStudent {
  const student = useContext(StudentContext);
  if (!student) {
    throw new Error('useStudent requires a StudentContext provider.');
  }
  return student;
}
