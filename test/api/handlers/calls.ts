/** A call server with one call, on the fake API and the fake socket server. */
import type { Call } from '../../../src/services/calls/types';
import { socketServer } from '../../socketServer';
import { apiServer } from '../server';
import { TEACHER_ID } from './profile';

const PEER_ID = 'peer';
const STATUS_EVENTS = {
  ringing: 'call:ringing',
  active: 'call:answer',
  ended: 'call:end',
  missed: 'call:missed',
} as const;

let currentCall: Call | null = null;

function buildCall(values: Partial<Call> = {}): Call {
  return {
    id: crypto.randomUUID(),
    roomName: 'call',
    conversationId: 'conversation',
    callerId: PEER_ID,
    calleeId: TEACHER_ID,
    status: 'ringing',
    endReason: null,
    startedAt: new Date().toISOString(),
    answeredAt: null,
    endedAt: null,
    durationSec: null,
    ...values,
  };
}

/** Stores a call, by default the student's ringing one, and publishes no event. */
export function addCall(values: Partial<Call> = {}): Call {
  currentCall = buildCall(values);
  return currentCall;
}

/** Changes the call and publishes no event. */
export function updateCall(changes: Partial<Call>): Call {
  return addCall({ ...currentCall, ...changes });
}

export function publishCall(changes: Partial<Call>): Call {
  const call = updateCall(changes);
  socketServer.publish(STATUS_EVENTS[call.status], call);
  return call;
}

export function publishSignal(
  type: 'offer' | 'answer' | 'candidate' | 'media',
  payload: object,
) {
  const data = JSON.stringify(payload);
  socketServer.publish('call:signal', { callId: currentCall!.id, type, data });
}

export function getOpenCall(): Call | null {
  return currentCall?.endReason ? null : currentCall;
}

export function registerHandlers() {
  currentCall = null;
  apiServer.handle('get', '/calls/current', () => ({ call: getOpenCall() }));
  apiServer.handle('get', '/calls/ice-servers', () => ({ iceServers: [] }));
  socketServer.handle('call:start', request => ({
    data: addCall({ ...request, callerId: TEACHER_ID, calleeId: PEER_ID }),
  }));
  socketServer.handle('call:answer', () => ({
    data: getOpenCall() ? publishCall({ status: 'active' }) : currentCall!,
  }));
  socketServer.handle('call:end', () => ({
    data: publishCall({ status: 'ended', endReason: 'hung_up' }),
  }));
  socketServer.handle('call:heartbeat', () => ({ data: currentCall! }));
  socketServer.handle('call:signal', () => ({ data: currentCall! }));
}
