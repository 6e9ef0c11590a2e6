import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../../src/services/api/types';
import './chat.css';
import { useStudent } from './StudentContext';

type Message = Schemas['MessageResponse'];

function renderContent({ kind, text, media, callOutcome }: Message): ReactNode {
  if (kind === 'call') {
    return `Call: ${callOutcome}`;
  }
  if (kind === 'voice') {
    return (
      <audio controls preload="none" aria-label="Voice note" src={media?.url} />
    );
  }
  return (
    <>
      {media && (
        <a href={media.url} target="_blank" rel="noreferrer">
          {media.fileName}
        </a>
      )}{' '}
      {text}
    </>
  );
}

/** `messages` is newest first. */
export function ChatMessages({
  messages,
}: {
  messages: Message[];
}): ReactElement {
  const { accountId } = useStudent();
  return (
    <ul className="chat-messages" aria-label="Messages" tabIndex={0}>
      {messages.map(message => (
        <li
          key={message.id}
          className={message.senderId === accountId ? 'own' : undefined}
        >
          {renderContent(message)}
        </li>
      ))}
    </ul>
  );
}
