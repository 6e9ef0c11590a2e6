import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import type { Schemas } from '../../../src/services/api/types';
import { createApiClient, createSession } from '../api';
import { Section } from '../Section';
import { CallSection } from './CallSection';
import { ChatSection } from './ChatSection';
import { CoursesSection } from './CoursesSection';
import { type SimulatedStudent, StudentContext } from './StudentContext';
import { TestsSection } from './TestsSection';

const DEFAULT_EMAIL = 'student01@example.com';

async function signInStudent(email: string): Promise<SimulatedStudent> {
  const session = await createSession('student', email);
  const api = createApiClient(session.token);
  const { data: profile } =
    await api.get<Schemas['StudentProfileResponse']>('/student/me');
  const fullName = profile.fullName || email.replace(/@.*/, '');
  if (!profile.fullName) {
    await api.put('/student/me', { fullName, locale: profile.locale });
  }
  return { ...session, api, fullName };
}

/** Selects a student, and renders the sections that act as this student. */
export function StudentSections(): ReactElement {
  const [email, setEmail] = useState(DEFAULT_EMAIL);
  const [draftEmail, setDraftEmail] = useState(DEFAULT_EMAIL);
  const { data: student, error } = useQuery({
    queryKey: ['student', email],
    queryFn: () => signInStudent(email),
    staleTime: Infinity,
    // The preview starts before the API does.
    retry: 5,
  });
  return (
    <>
      <Section title="Act as a student" error={error}>
        <p className="heading">{student?.fullName ?? '…'}</p>
        <form className="row" action={() => setEmail(draftEmail)}>
          <input
            required
            className="grow"
            type="email"
            aria-label="Student e-mail"
            value={draftEmail}
            onChange={event => setDraftEmail(event.target.value)}
          />
          <button>Switch</button>
        </form>
        <p className="hint">
          Seeded students are student01, student02 and so on. Any other address
          creates a student.
        </p>
      </Section>
      {student && (
        <StudentContext.Provider key={student.accountId} value={student}>
          <CoursesSection />
          <ChatSection />
          <CallSection />
          <TestsSection />
        </StudentContext.Provider>
      )}
    </>
  );
}
