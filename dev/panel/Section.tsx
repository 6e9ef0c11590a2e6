import type { ReactElement, ReactNode } from 'react';
import { describeError } from './api';

export interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Section({
  title,
  error,
  children,
}: SectionProps): ReactElement {
  return (
    <section className="section stack" aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && (
        <p className="error" role="alert">
          {describeError(error)}
        </p>
      )}
    </section>
  );
}
