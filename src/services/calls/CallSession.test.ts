import {
  addCall,
  publishCall,
  updateCall,
} from '../../../test/api/handlers/calls';
import {
  advanceSeconds,
  setUpCallClient,
  getSentSignals,
} from '../../../test/callClient';
import { createFakeStream } from '../../../test/device/callMedia';
import { socketServer } from '../../../test/socketServer';

const calls = setUpCallClient();

const getEndRequests = () => socketServer.getReceivedPayloads('call:end');

describe('an outgoing call', () => {
  it.each([
    ['ended', 'declined', 'declined'],
    ['missed', 'busy', 'busy'],
    ['missed', 'timeout', 'unanswered'],
  ] as const)(
    'that is %s as %s ends as %s and releases the stream',
    async (status, endReason, ending) => {
      await calls.startCall();
      publishCall({ status, endReason });
      expect(calls.getState().ending).toBe(ending);
      expect(calls.media.countOpenStreams()).toBe(0);
    },
  );

  it('learns of a lost answer event from its heartbeat', async () => {
    await calls.startCall();
    updateCall({ status: 'active' });
    await advanceSeconds(8);
    expect(calls.getState().phase).toBe('connecting');
  });

  it('stops ringing if the server stays unreachable', async () => {
    await calls.startCall();
    socketServer.setReachable(false);
    await advanceSeconds(56);
    expect(calls.getState().ending).toBe('unanswered');
  });

  it("becomes the callee's side if both started at once", async () => {
    socketServer.handle('call:start', () => ({
      data: addCall({ status: 'active' }),
    }));
    await calls.startCall();
    expect(calls.getState().phase).toBe('connecting');
    expect(getSentSignals('offer')).toEqual([]);
  });

  it('releases a stream that opens after the hang-up', async () => {
    const stream = createFakeStream();
    calls.media.openStream.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 1000, stream)),
    );
    await calls.startCall();
    calls.getSession().hangUp();
    await advanceSeconds(1);
    expect(calls.media.releaseStream.mock.calls).toEqual([[stream]]);
  });

  it('rings nobody if the camera is unavailable', async () => {
    calls.media.openStream.mockRejectedValueOnce(new Error('NotReadableError'));
    await calls.startCall();
    expect(calls.getState().errorCode).toBe('media_unavailable');
    expect(socketServer.getReceivedPayloads('call:start')).toEqual([]);
  });

  it('is cancelled on the server if its acknowledgement is lost', async () => {
    socketServer.handle('call:start', () => Promise.reject(new Error('Lost.')));
    await calls.startCall();
    expect(getEndRequests()).toEqual([{ callId: 'own-call' }]);
  });

  it("yields to another student's call that rang first", async () => {
    socketServer.handle('call:start', () => ({
      error: { code: 'call_in_progress' },
    }));
    socketServer.handle('call:end', () => ({ error: { code: 'not_found' } }));
    addCall();
    await calls.startCall();
    expect(calls.getState().phase).toBe('incoming');
  });
});

describe('an incoming call', () => {
  beforeEach(() => calls.receiveCall());

  it('rings without opening the camera', () => {
    expect(calls.media.setAudioMode.mock.calls).toEqual([['ringtone']]);
    expect(calls.media.openStream).not.toHaveBeenCalled();
  });

  it('is answered once after a double tap', async () => {
    calls.getSession().answer();
    calls.getSession().answer();
    await advanceSeconds();
    expect(socketServer.getReceivedPayloads('call:answer')).toHaveLength(1);
  });

  it('is missed if the answer loses to the timeout', async () => {
    updateCall({ status: 'missed', endReason: 'timeout' });
    calls.getSession().answer();
    await advanceSeconds();
    expect(calls.getState().ending).toBe('missed');
    expect(calls.media.countOpenStreams()).toBe(0);
  });

  it('stops ringing when another device answers', () => {
    publishCall({ status: 'active' });
    expect(calls.getState().ending).toBe('answeredElsewhere');
  });

  it('does not hang up on a device that answered first', async () => {
    socketServer.handle('call:answer', () => ({
      error: { code: 'call_answered_elsewhere' },
    }));
    calls.getSession().answer();
    await advanceSeconds();
    expect(calls.getState().ending).toBe('answeredElsewhere');
    expect(getEndRequests()).toEqual([]);
  });

  it('is declined after a reconnection instead of ringing again', async () => {
    socketServer.setReachable(false);
    calls.client.dismissCall();
    await advanceSeconds();
    socketServer.setReachable(true);
    await calls.client.synchronize();
    expect(getEndRequests()).toHaveLength(1);
    expect(calls.getSession()).toBeNull();
  });
});

describe('an active call', () => {
  beforeEach(() => calls.connectCall());

  it('stays active and sends heartbeats', async () => {
    await advanceSeconds(120);
    expect(calls.getState().phase).toBe('active');
    expect(socketServer.getReceivedPayloads('call:heartbeat')).toHaveLength(15);
  });

  it('is torn down once however often it ends', () => {
    calls.getSession().hangUp();
    calls.getSession().hangUp();
    publishCall({ status: 'ended', endReason: 'hung_up' });
    expect(calls.media.releaseStream).toHaveBeenCalledTimes(1);
    expect(calls.media.getLastConnection().close).toHaveBeenCalledTimes(1);
    expect(getEndRequests()).toHaveLength(1);
  });

  it('releases the stream on a hang-up without a server', () => {
    socketServer.setReachable(false);
    calls.getSession().hangUp();
    expect(calls.media.countOpenStreams()).toBe(0);
  });

  it('releases the stream although closing the connection throws', () => {
    calls.media.getLastConnection().close.mockImplementationOnce(() => {
      throw new Error('Native failure.');
    });
    expect(() => calls.getSession().hangUp()).toThrow();
    expect(calls.media.countOpenStreams()).toBe(0);
  });

  it('ignores the end of another call', () => {
    publishCall({ id: 'other-call', status: 'missed', endReason: 'busy' });
    expect(calls.getState().phase).toBe('active');
  });

  it('survives an interruption of 20 s', async () => {
    calls.media.getLastConnection().setState('disconnected');
    await advanceSeconds(20);
    calls.media.getLastConnection().setState('connected');
    await advanceSeconds(60);
    expect(calls.getState().phase).toBe('active');
  });

  it('ends after 30 s without a connection', async () => {
    calls.media.getLastConnection().setState('failed');
    await advanceSeconds(30);
    expect(calls.getState().ending).toBe('connectionLost');
    expect(calls.media.countOpenStreams()).toBe(0);
  });

  it('ends if the server has deleted it', async () => {
    socketServer.handle('call:heartbeat', () => ({
      error: { code: 'not_found' },
    }));
    await advanceSeconds(8);
    expect(calls.getState().phase).toBe('ended');
  });
});
