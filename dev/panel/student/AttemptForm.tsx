import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import type { Schemas } from '../../../src/services/api/types';
import { Section } from '../Section';
import { useStudent } from './StudentContext';

export interface AttemptFormProps {
  attempt: Schemas['AttemptResponse'];
  onClose(): void;
}

export function AttemptForm({
  attempt,
  onClose,
}: AttemptFormProps): ReactElement {
  const { api } = useStudent();
  const [answers, setAnswers] = useState(attempt.answers);
  const submit = useMutation({
    mutationFn: () =>
      api.post(`/student/tests/${attempt.testId}/submission`, { answers }),
    onSuccess: onClose,
  });

  function toggleOption(
    question: Schemas['StudentQuestion'],
    index: number,
  ): void {
    const selected = question.multi ? (answers[question.id] ?? []) : [];
    setAnswers({
      ...answers,
      [question.id]: selected.includes(index)
        ? selected.filter(selectedIndex => selectedIndex !== index)
        : [...selected, index],
    });
  }

  return (
    <Section title="Student’s attempt" error={submit.error}>
      {attempt.questions.map(question => (
        <fieldset key={question.id}>
          <legend className="label">{question.text}</legend>
          {question.options.map((option, index) => (
            <label className="row" key={index}>
              <input
                type={question.multi ? 'checkbox' : 'radio'}
                name={question.id}
                checked={answers[question.id]?.includes(index) ?? false}
                onChange={() => toggleOption(question, index)}
              />
              {option}
            </label>
          ))}
        </fieldset>
      ))}
      <div className="row">
        <button onClick={onClose}>Back</button>
        <button
          className="primary grow"
          disabled={submit.isPending}
          onClick={() => submit.mutate()}
        >
          Submit
        </button>
      </div>
    </Section>
  );
}
