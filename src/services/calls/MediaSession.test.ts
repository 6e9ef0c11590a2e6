import { publishSignal } from '../../../test/api/handlers/calls';
import {
  advanceSeconds,
  setUpCallClient,
  getSentSignals,
} from '../../../test/callClient';
import { buildStatistics } from '../../../test/device/callMedia';
import { socketServer } from '../../../test/socketServer';

const calls = setUpCallClient();

const PEER_MEDIA = {
  isMicrophoneOn: true,
  isVideoOn: true,
  isConnectionPoor: false,
};

async function simulateRoundTrip(roundTripSec: number, durationSec: number) {
  calls.media.getLastConnection().statistics = buildStatistics({
    roundTripSec,
  });
  await advanceSeconds(durationSec);
}

describe('negotiation', () => {
  it("answers the caller's offer with its revision", async () => {
    await calls.receiveCall();
    calls.getSession().answer();
    await advanceSeconds();
    publishSignal('offer', { revision: 3, sdp: 'offer-sdp' });
    await advanceSeconds();
    expect(getSentSignals('answer')).toEqual([
      { revision: 3, sdp: 'answer-sdp' },
    ]);
  });

  it('restarts ICE after the connection drops', async () => {
    await calls.connectCall();
    calls.media.getLastConnection().setState('disconnected');
    await advanceSeconds(8);
    expect(calls.media.getLastConnection().createOffer.mock.calls).toEqual([
      [{ iceRestart: false }],
      [{ iceRestart: true }],
    ]);
  });

  it('ignores the answer to a superseded offer', async () => {
    await calls.connectCall();
    publishSignal('answer', { revision: 0, sdp: 'stale-sdp' });
    await advanceSeconds();
    expect(
      calls.media.getLastConnection().setRemoteDescription,
    ).not.toHaveBeenCalled();
  });

  it.each(['offer', 'candidate', 'media'] as const)(
    'continues after a malformed %s',
    async type => {
      await calls.connectCall();
      socketServer.publish('call:signal', {
        callId: 'own-call',
        type,
        data: '{',
      });
      publishSignal('candidate', { candidate: 'host' });
      await advanceSeconds();
      expect(
        calls.media.getLastConnection().addIceCandidate.mock.calls,
      ).toEqual([[{ candidate: 'host' }]]);
    },
  );
});

describe('tracks', () => {
  beforeEach(() => calls.connectCall());

  it('tells the peer of a muted microphone', () => {
    calls.getSession().toggleMicrophone();
    expect(getSentSignals('media').at(-1)).toEqual({
      ...PEER_MEDIA,
      isMicrophoneOn: false,
    });
  });

  it('pauses only the camera in the background', () => {
    calls.getSession().setInBackground(true);
    expect(calls.media.getLastStream()).toMatchObject({
      audioTrack: { enabled: true },
      videoTrack: { enabled: false },
    });
  });

  it('keeps a disabled camera off after a return from the background', () => {
    calls.getSession().toggleCamera();
    calls.getSession().setInBackground(true);
    calls.getSession().setInBackground(false);
    expect(calls.media.getLastStream().videoTrack.enabled).toBe(false);
  });
});

describe('a poor connection', () => {
  beforeEach(() => calls.connectCall());

  it('stops the video and tells the peer', async () => {
    await simulateRoundTrip(2, 6);
    expect(calls.media.getLastStream().videoTrack.enabled).toBe(false);
    expect(getSentSignals('media').at(-1)).toEqual({
      isMicrophoneOn: true,
      isVideoOn: false,
      isConnectionPoor: true,
    });
  });

  it('stops the video when the peer measures it', () => {
    publishSignal('media', { ...PEER_MEDIA, isConnectionPoor: true });
    expect(calls.media.getLastStream().videoTrack.enabled).toBe(false);
  });

  it('offers video after recovery without turning the camera on', async () => {
    await simulateRoundTrip(2, 6);
    await simulateRoundTrip(0.1, 10);
    expect(calls.getState()).toMatchObject({
      quality: 'recovered',
      isCameraOn: false,
    });
  });

  it('offers no video if the teacher had turned the camera off', async () => {
    calls.getSession().toggleCamera();
    await simulateRoundTrip(2, 6);
    await simulateRoundTrip(0.1, 10);
    expect(calls.getState().quality).toBe('good');
  });

  it('lets the teacher turn the camera on regardless', async () => {
    await simulateRoundTrip(2, 6);
    calls.getSession().toggleCamera();
    await advanceSeconds(20);
    expect(calls.media.getLastStream().videoTrack.enabled).toBe(true);
  });
});
