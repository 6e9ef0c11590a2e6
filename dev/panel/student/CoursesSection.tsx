import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Section } from '../Section';
import { useStudent } from './StudentContext';
import { useStudentCourses } from './useStudentCourses';

export function CoursesSection(): ReactElement {
  const { api } = useStudent();
  const courses = useStudentCourses();
  const [code, setCode] = useState('');
  const join = useMutation({
    mutationFn: () => api.post('/student/enrollments', { code }),
    async onSuccess() {
      setCode('');
      await courses.refetch();
    },
  });
  return (
    <Section title="Student’s courses" error={join.error ?? courses.error}>
      {courses.data?.length === 0 && <p className="hint">No courses yet.</p>}
      <ul className="chips">
        {courses.data?.map(course => (
          <li key={course.id}>{course.title}</li>
        ))}
      </ul>
      <form className="row" action={() => join.mutate()}>
        <input
          required
          className="grow"
          aria-label="Invite code"
          placeholder="Invite code"
          value={code}
          onChange={event => setCode(event.target.value)}
        />
        <button className="primary" disabled={join.isPending}>
          Join
        </button>
      </form>
    </Section>
  );
}
