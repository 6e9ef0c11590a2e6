import { createStore, type StoreApi } from 'zustand';
import { ApiError, getErrorCode, hasErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { createCallState, getEnding } from './callState';
import { MediaSession } from './MediaSession';
import type { Call, CallDependencies, CallEnding, CallState } from './types';

const TICK_INTERVAL_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 8000;
/** Applies only if the server's verdict, which is due after 45 s, does not arrive. */
const RING_TIMEOUT_MS = 55_000;
const CONNECT_TIMEOUT_MS = 30_000;

export interface CallSessionOptions extends CallDependencies {
  callId: string;
  conversationId: string;
  isCaller: boolean;
  /** Asks the server to close the call. */
  requestEnd(callId: string): void;
}

/** The state machine of one call. Every ending goes through `finish`. */
export class CallSession {
  readonly store: StoreApi<CallState>;
  readonly conversationId: string;
  callId: string;
  private isCaller: boolean;
  private isKnownToServer: boolean;
  private mediaSession: MediaSession | null = null;
  private deadline = Date.now() + RING_TIMEOUT_MS;
  private readonly timers = [
    setInterval(() => this.handleTick(), TICK_INTERVAL_MS),
    setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS),
  ];

  constructor(private readonly options: CallSessionOptions) {
    this.store = createStore(() => createCallState(options.isCaller));
    this.conversationId = options.conversationId;
    this.callId = options.callId;
    this.isCaller = options.isCaller;
    this.isKnownToServer = !options.isCaller;
    if (options.isCaller) {
      this.start().catch(error => this.fail(error));
    } else {
      options.media.setAudioMode('ringtone');
    }
  }

  get isEnded(): boolean {
    return this.state.phase === 'ended';
  }

  private get state(): CallState {
    return this.store.getState();
  }

  answer(): void {
    if (this.state.phase === 'incoming') {
      this.store.setState({ phase: 'connecting' });
      this.options.media.setAudioMode('off');
      this.accept().catch(error => this.fail(error));
    }
  }

  /** Also cancels an outgoing call and declines an incoming one. */
  hangUp(): void {
    this.abort(this.state.answeredAt === null ? 'cancelled' : 'completed');
  }

  toggleMicrophone(): void {
    this.updateMedia({ isMicrophoneOn: !this.state.isMicrophoneOn });
  }

  toggleCamera(): void {
    const { isCameraOn, quality } = this.state;
    this.updateMedia({
      isCameraOn: !isCameraOn,
      quality: quality === 'recovered' ? 'good' : quality,
    });
  }

  setInBackground(isInBackground: boolean): void {
    this.updateMedia({ isInBackground });
  }

  /** Rejects if the device has no camera that faces the other way. */
  async switchCamera(): Promise<void> {
    const { localStream, cameraFacing } = this.state;
    if (localStream) {
      const facing = cameraFacing === 'user' ? 'environment' : 'user';
      await this.options.media.setCameraFacing(localStream, facing);
      this.store.setState({ cameraFacing: facing });
    }
  }

  /** Applies an event or acknowledgement. They can be reordered, so the phase never moves back. */
  handleCall(call: Call): void {
    if (call.id !== this.callId) {
      return;
    }
    if (call.endReason) {
      this.finish(getEnding(call.endReason, this.isCaller));
    } else if (call.status === 'active' && this.state.phase === 'incoming') {
      this.finish('answeredElsewhere');
    } else if (call.status === 'active' && this.state.phase === 'outgoing') {
      this.connect();
    }
  }

  handleSignal(signal: Schemas['CallSignal']): void {
    if (signal.callId === this.callId) {
      this.mediaSession?.handleSignal(signal);
    }
  }

  /** Also repairs lost events: the acknowledgement has the status, and the media state is resent. */
  sendHeartbeat(): void {
    if (this.isKnownToServer && !this.isEnded) {
      this.options.transport
        .emit('call:heartbeat', { callId: this.callId })
        .then(
          call => this.handleCall(call),
          error => hasErrorCode(error, 'not_found') && this.finish('completed'),
        );
      this.mediaSession?.applyState();
    }
  }

  private async start(): Promise<void> {
    await this.openMedia();
    if (this.isEnded) {
      return;
    }
    const { accountId, media, requestEnd, transport } = this.options;
    media.setAudioMode('ringback');
    this.isKnownToServer = true;
    this.deadline = Date.now() + RING_TIMEOUT_MS;
    const call = await transport.emit('call:start', {
      id: this.callId,
      conversationId: this.conversationId,
    });
    // If both sides started at once, `call` is the peer's call, which the server has answered.
    this.callId = call.id;
    this.isCaller = call.callerId === accountId;
    if (this.isEnded && !this.isCaller) {
      requestEnd(call.id);
    }
    this.handleCall(call);
  }

  private async accept(): Promise<void> {
    await this.openMedia();
    if (this.isEnded) {
      return;
    }
    const { transport } = this.options;
    this.handleCall(
      await transport.emit('call:answer', { callId: this.callId }),
    );
    if (!this.isEnded) {
      this.connect();
    }
  }

  private async openMedia(): Promise<void> {
    const { media, transport } = this.options;
    const stream = await media.openStream().catch(error => {
      throw new ApiError({ code: 'media_unavailable', message: String(error) });
    });
    if (this.isEnded) {
      media.releaseStream(stream);
      return;
    }
    this.store.setState({ localStream: stream });
    const { iceServers } = await transport.fetchIceServers();
    if (this.isEnded) {
      return;
    }
    this.mediaSession = new MediaSession({
      media,
      store: this.store,
      stream,
      iceServers,
      sendSignal: (type, payload) => this.sendSignal(type, payload),
      onConnectionChange: isConnected => this.setConnected(isConnected),
    });
    this.mediaSession.applyState();
  }

  private connect(): void {
    this.store.setState({ phase: 'connecting', answeredAt: Date.now() });
    this.deadline = Date.now() + CONNECT_TIMEOUT_MS;
    this.options.media.setAudioMode('conversation');
    this.mediaSession?.applyState();
    this.handleTick();
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected && !this.isEnded) {
      this.deadline = Infinity;
      this.updateMedia({ phase: 'active' });
    } else if (this.state.phase === 'active') {
      this.deadline = Date.now() + CONNECT_TIMEOUT_MS;
      this.store.setState({ phase: 'reconnecting' });
    }
  }

  private handleTick(): void {
    const { phase, answeredAt } = this.state;
    if (Date.now() >= this.deadline && answeredAt === null) {
      // The server has closed the call already, unless another device answered it.
      this.finish(getEnding('timeout', this.isCaller));
    } else if (Date.now() >= this.deadline) {
      this.abort('connectionLost');
    } else if (phase === 'active') {
      // `getStats` rejects if the connection closes meanwhile.
      this.mediaSession?.sampleQuality().catch(() => {});
    } else if (this.isCaller && answeredAt !== null) {
      this.mediaSession?.negotiator.sendOffer();
    }
  }

  private updateMedia(changes: Partial<CallState>): void {
    this.store.setState(changes);
    this.mediaSession?.applyState();
  }

  /** The next offer or heartbeat replaces a lost signal. */
  private sendSignal(
    type: Schemas['CallSignal']['type'],
    payload: object,
  ): void {
    const isAllowed = type !== 'media' || this.state.answeredAt !== null;
    if (isAllowed && !this.isEnded) {
      const data = JSON.stringify(payload);
      this.options.transport
        .emit('call:signal', { callId: this.callId, type, data })
        .catch(() => {});
    }
  }

  private fail(error: unknown): void {
    if (hasErrorCode(error, 'call_answered_elsewhere')) {
      this.finish('answeredElsewhere');
    } else {
      this.abort('failed', getErrorCode(error));
    }
  }

  /** Ends the call on this side's initiative. */
  private abort(ending: CallEnding, errorCode?: string): void {
    const isOpenOnServer = this.isKnownToServer && !this.isEnded;
    this.finish(ending, errorCode);
    if (isOpenOnServer) {
      this.options.requestEnd(this.callId);
    }
  }

  /** The only teardown. It is idempotent, and does not wait for the server. */
  private finish(ending: CallEnding, errorCode: string | null = null): void {
    if (this.isEnded) {
      return;
    }
    const { localStream } = this.state;
    this.store.setState({
      phase: 'ended',
      ending,
      errorCode,
      endedAt: Date.now(),
      localStream: null,
      remoteStream: null,
    });
    this.timers.forEach(timer => clearInterval(timer));
    try {
      this.mediaSession?.close();
    } finally {
      this.mediaSession = null;
      if (localStream) {
        this.options.media.releaseStream(localStream);
      }
      this.options.media.setAudioMode('off');
    }
  }
}
