import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import type { Schemas } from '../../../src/services/api/types';
import { Section } from '../Section';
import { ChatMessages } from './ChatMessages';
import { RecordVoiceButton } from './RecordVoiceButton';
import { useStudent } from './StudentContext';
import { emitStudentEvent, useStudentSocket } from './studentSocket';
import { useStudentTeachers } from './useStudentCourses';

type MessageContent = Omit<
  Schemas['MessageSendRequest'],
  'id' | 'conversationId'
> & { file?: File };

function TeacherChat({ teacherId }: { teacherId: string }): ReactElement {
  const { api, accountId } = useStudent();
  const socket = useStudentSocket();
  const [text, setText] = useState('');
  const { data, error, refetch } = useQuery({
    queryKey: ['chat', accountId, teacherId],
    async queryFn() {
      const { data: conversation } = await api.post<
        Schemas['ConversationResponse']
      >('/conversations', { teacherId });
      const { data: page } = await api.get<Schemas['MessagePage']>(
        `/conversations/${conversation.id}/messages`,
      );
      return { conversation, messages: page.items };
    },
  });
  useEffect(() => {
    const refresh = (): void => {
      void refetch();
    };
    socket.onAny(refresh);
    return () => {
      socket.offAny(refresh);
    };
  }, [socket, refetch]);

  const conversationId = data?.conversation.id ?? '';
  const send = useMutation({
    async mutationFn({ file, ...content }: MessageContent) {
      const upload =
        file &&
        (await api.postForm<Schemas['MediaResponse']>('/media', { file }));
      const request = {
        id: crypto.randomUUID(),
        conversationId,
        mediaId: upload?.data.id,
        ...content,
      };
      return emitStudentEvent(socket, 'message:send', request);
    },
    onSuccess: message =>
      setText(current => (current.trim() === message.text ? '' : current)),
  });
  const markRead = useMutation({
    mutationFn: () =>
      emitStudentEvent(socket, 'conversation:read', {
        conversationId,
        sequence: data?.messages[0]?.sequence ?? 0,
      }),
  });

  if (!data) {
    return (
      <Section title="Chat" error={error}>
        …
      </Section>
    );
  }
  return (
    <Section
      title={`Chat with ${data.conversation.peer.fullName}`}
      error={send.error ?? markRead.error ?? error}
    >
      <ChatMessages messages={data.messages} />
      <form className="row" action={() => send.mutate({ kind: 'text', text })}>
        <input
          required
          className="grow"
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button className="primary">Send</button>
      </form>
      <div className="row">
        <RecordVoiceButton
          onRecorded={note => send.mutate({ kind: 'voice', ...note })}
        />
        <button
          disabled={data.conversation.unread === 0}
          onClick={() => markRead.mutate()}
        >
          Mark read ({data.conversation.unread})
        </button>
      </div>
      <label className="hint">
        Send a file
        <input
          type="file"
          className="chat-file"
          value=""
          onChange={event =>
            send.mutate({ kind: 'file', file: event.target.files?.[0] })
          }
        />
      </label>
    </Section>
  );
}

/** One conversation for each teacher of the student's active courses. */
export function ChatSection(): ReactElement {
  const teachers = useStudentTeachers();
  return (
    <>
      {teachers.map(({ id }) => (
        <TeacherChat key={id} teacherId={id} />
      ))}
    </>
  );
}
