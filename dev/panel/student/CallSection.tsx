import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../../../src/services/api/types';
import type { CallClient } from '../../../src/services/calls/CallClient';
import type { CallSession } from '../../../src/services/calls/CallSession';
import { StreamVideo } from '../../device/StreamVideo';
import { Section } from '../Section';
import { Toggle } from '../Toggle';
import { useStudent } from './StudentContext';
import { useStudentCalls } from './useStudentCalls';
import { useStudentTeachers } from './useStudentCourses';

const VIDEO_STYLE = { width: '48%', borderRadius: 12 };

function CallButtons({ client }: { client: CallClient }): ReactElement {
  const { api } = useStudent();
  const teachers = useStudentTeachers();
  const call = useMutation({
    mutationFn: (teacherId: string) =>
      api.post<Schemas['ConversationResponse']>('/conversations', {
        teacherId,
      }),
    onSuccess: ({ data }) => client.startCall(data.id),
  });
  return (
    <>
      {teachers.length === 0 && <p className="hint">Join a course first.</p>}
      {teachers.map(({ id, fullName }) => (
        <button key={id} onClick={() => call.mutate(id)}>
          Call {fullName}
        </button>
      ))}
    </>
  );
}

function SessionPanel({
  client,
  session,
}: {
  client: CallClient;
  session: CallSession;
}): ReactElement {
  const state = useStore(session.store);
  const { phase, ending, errorCode, localStream, remoteStream } = state;
  const status = (
    <p role="status" className="heading">
      {[
        phase,
        ending,
        errorCode,
        !ending && state.quality === 'poor' && 'poor connection',
      ]
        .filter(Boolean)
        .join(' · ')}
    </p>
  );
  if (phase === 'ended') {
    return (
      <>
        {status}
        <CallButtons client={client} />
      </>
    );
  }
  if (phase === 'incoming') {
    return (
      <div className="row">
        <div className="grow">{status}</div>
        <button onClick={() => session.hangUp()}>Decline</button>
        <button className="primary" onClick={() => session.answer()}>
          Answer
        </button>
      </div>
    );
  }
  return (
    <>
      {status}
      <div className="row">
        {remoteStream && state.peerMedia.isVideoOn && (
          <StreamVideo
            stream={remoteStream}
            label="Teacher’s video"
            style={VIDEO_STYLE}
          />
        )}
        {localStream && state.isCameraOn && (
          <StreamVideo
            stream={localStream}
            label="Student’s video"
            style={VIDEO_STYLE}
          />
        )}
      </div>
      <Toggle
        label="Student’s microphone"
        isOn={state.isMicrophoneOn}
        onChange={() => session.toggleMicrophone()}
      />
      <Toggle
        label="Student’s camera"
        isOn={state.isCameraOn}
        onChange={() => session.toggleCamera()}
      />
      <button onClick={() => session.hangUp()}>Hang up</button>
    </>
  );
}

export function CallSection(): ReactElement {
  const client = useStudentCalls();
  const session = useStore(client.store, state => state.session);
  return (
    <Section title="Video call">
      {session ? (
        <SessionPanel client={client} session={session} />
      ) : (
        <CallButtons client={client} />
      )}
      <p className="hint">
        Both sides use this computer’s camera and microphone, so wear
        headphones.
      </p>
    </Section>
  );
}
