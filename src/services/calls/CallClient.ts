import { createStore } from 'zustand';
import { isConnectionError } from '../api/ApiError';
import { CallSession, type CallSessionOptions } from './CallSession';
import type { CallDependencies } from './types';

const STATUS_EVENTS = ['call:answer', 'call:end', 'call:missed'] as const;

/** One account's calls, one at a time. The app and the student simulator both use it. */
export class CallClient {
  /** An ended session stays until `dismissCall` or the next call. */
  readonly store = createStore(() => ({ session: null as CallSession | null }));
  private readonly unacknowledgedEndIds = new Set<string>();
  private isListening = false;

  constructor(private readonly dependencies: CallDependencies) {}

  get openSession(): CallSession | null {
    const { session } = this.store.getState();
    return session?.isEnded ? null : session;
  }

  /** Subscribes to the server's events. Returns the function that unsubscribes and hangs up. */
  listen(): () => void {
    const { subscribe } = this.dependencies.transport;
    const unsubscribers = [
      ...STATUS_EVENTS.map(name =>
        subscribe(name, call => this.openSession?.handleCall(call)),
      ),
      subscribe('call:signal', signal =>
        this.openSession?.handleSignal(signal),
      ),
    ];
    this.isListening = true;
    return () => {
      this.isListening = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.dismissCall();
    };
  }

  startCall(conversationId: string): void {
    if (this.isListening && !this.openSession) {
      const callId = this.dependencies.generateId();
      this.createSession({ callId, conversationId, isCaller: true });
    }
  }

  /** Hangs up if the call is open, and forgets it. */
  dismissCall(): void {
    this.openSession?.hangUp();
    this.store.setState({ session: null });
  }

  /** Catches up with the server after a push, a reconnection or a return from the background. */
  async synchronize(): Promise<void> {
    if (!this.isListening) {
      return;
    }
    this.unacknowledgedEndIds.forEach(callId => this.requestEnd(callId));
    this.openSession?.sendHeartbeat();
    const { accountId, transport } = this.dependencies;
    const { call } = await transport
      .fetchCurrentCall()
      .catch(() => ({ call: null }));
    if (
      call?.status === 'ringing' &&
      call.calleeId === accountId &&
      call.id !== this.store.getState().session?.callId &&
      !this.unacknowledgedEndIds.has(call.id) &&
      this.isListening &&
      !this.openSession
    ) {
      const { id: callId, conversationId } = call;
      // The heartbeat detects a cancellation that overtook the response.
      this.createSession({
        callId,
        conversationId,
        isCaller: false,
      }).sendHeartbeat();
    }
  }

  private createSession(
    identity: Pick<
      CallSessionOptions,
      'callId' | 'conversationId' | 'isCaller'
    >,
  ): CallSession {
    const session = new CallSession({
      ...this.dependencies,
      ...identity,
      requestEnd: callId => this.requestEnd(callId),
    });
    // Another call may have started ringing while this one waited for the camera.
    session.store.subscribe(({ phase }, previous) => {
      if (phase === 'ended' && previous.phase === 'outgoing') {
        void this.synchronize();
      }
    });
    this.store.setState({ session });
    return session;
  }

  /** `synchronize` repeats a request that did not reach the server. */
  private requestEnd(callId: string): void {
    this.unacknowledgedEndIds.add(callId);
    this.dependencies.transport.emit('call:end', { callId }).then(
      () => this.unacknowledgedEndIds.delete(callId),
      error =>
        isConnectionError(error) || this.unacknowledgedEndIds.delete(callId),
    );
  }
}
