import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { endSession, startSession } from '../../src/services/session';
import { configureStorage } from '../../src/services/storage';
import { browserServices } from '../device';
import { createApiClient, createSession } from './api';
import { Section } from './Section';

/** The teachers of server/dev/seed. */
const TEST_LOGINS = [
  { email: 'dilnoza@example.com', description: 'Mathematics, in Uzbek' },
  { email: 'timur@example.com', description: 'Physics, in Russian' },
];

interface LastCode {
  contact?: string;
  code?: string;
}

async function fetchLastCode(): Promise<LastCode> {
  return (await createApiClient().get<LastCode>('/dev/codes')).data;
}

/** Stores the session as the app would. The app reads it when it restarts. */
async function replaceAccount(email: string): Promise<void> {
  const session = await createSession('teacher', email);
  configureStorage(browserServices.storage);
  await endSession(browserServices);
  await startSession(browserServices, { ...session, isNewUser: false });
}

export function SignInSection({
  onSignIn,
}: {
  onSignIn(): void;
}): ReactElement {
  const { data: lastCode, error } = useQuery({
    queryKey: ['lastCode'],
    queryFn: fetchLastCode,
    refetchInterval: 1000,
  });
  const signIn = useMutation({
    mutationFn: replaceAccount,
    onSuccess: onSignIn,
  });
  return (
    <Section title="Sign in" error={signIn.error ?? error}>
      <div className="code-box">
        <output className="code" aria-label="Last sign-in code">
          {lastCode?.code ?? '······'}
        </output>
        <p className="hint">
          {lastCode?.code
            ? `Last code, sent to ${lastCode.contact}`
            : 'Request a code in the app, and it appears here.'}
        </p>
      </div>
      {TEST_LOGINS.map(({ email, description }) => (
        <div className="row" key={email}>
          <div className="grow">
            <p className="label">{email}</p>
            <p className="hint">{description}</p>
          </div>
          <button
            aria-label={`Sign in as ${email}`}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(email)}
          >
            Sign in
          </button>
        </div>
      ))}
    </Section>
  );
}
