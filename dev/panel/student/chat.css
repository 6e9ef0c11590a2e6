.chat-messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 4px;
  max-height: 200px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.chat-messages li {
  align-self: flex-start;
  max-width: 85%;
  padding: 6px 10px;
  border-radius: 12px;
  background: var(--fill);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.chat-messages li.own {
  align-self: flex-end;
  background: var(--ink);
  color: var(--card);
}

.chat-messages audio {
  display: block;
  width: 220px;
  height: 32px;
}

input[type='file'].chat-file {
  display: block;
  width: 100%;
  height: auto;
  padding: 4px 0 0;
  border: 0;
}
