import type { StoreApi } from 'zustand';
import type {
  CallMedia,
  CallStream,
  PeerConnection,
} from '../../device/callMedia';
import type { Schemas } from '../api/types';
import { parseMediaState } from './callState';
import { Negotiator } from './Negotiator';
import { QualityMonitor } from './QualityMonitor';
import type { CallState, MediaState } from './types';

type Signal = Schemas['CallSignal'];

export interface MediaSessionOptions {
  media: CallMedia;
  store: StoreApi<CallState>;
  stream: CallStream;
  iceServers: Schemas['IceServer'][];
  sendSignal(type: Signal['type'], payload: object): void;
  onConnectionChange(isConnected: boolean): void;
}

/** The tracks and the peer connection of one call. */
export class MediaSession {
  readonly negotiator: Negotiator;
  private readonly connection: PeerConnection;
  private readonly monitor = new QualityMonitor();
  private wasCameraOnBeforeDrop = false;

  constructor(private readonly options: MediaSessionOptions) {
    const { media, store, stream, iceServers } = options;
    const connection = media.createPeerConnection(iceServers);
    this.connection = connection;
    this.negotiator = new Negotiator(connection, options.sendSignal);
    connection.addEventListener('track', ({ streams }) =>
      store.setState({ remoteStream: streams[0] }),
    );
    connection.addEventListener('connectionstatechange', () =>
      options.onConnectionChange(connection.connectionState === 'connected'),
    );
    stream.getTracks().forEach(track => connection.addTrack(track, stream));
  }

  /** Enables the tracks that the state asks for, and reports the result to the peer. */
  applyState(): void {
    const { store, stream, sendSignal } = this.options;
    const { isMicrophoneOn, isCameraOn, isInBackground } = store.getState();
    const isVideoOn = isCameraOn && !isInBackground;
    for (const track of stream.getTracks()) {
      track.enabled = track.kind === 'video' ? isVideoOn : isMicrophoneOn;
    }
    sendSignal('media', {
      isMicrophoneOn,
      isVideoOn,
      isConnectionPoor: this.monitor.isPoor,
    } satisfies MediaState);
  }

  handleSignal({ type, data }: Signal): void {
    if (type !== 'media') {
      this.negotiator.handleSignal(type, data);
      return;
    }
    const peerMedia = parseMediaState(data);
    if (peerMedia) {
      this.options.store.setState({ peerMedia });
      this.updateQuality();
    }
  }

  async sampleQuality(): Promise<void> {
    const wasPoor = this.monitor.isPoor;
    const report = await this.connection.getStats();
    this.monitor.addSample([...report.values()]);
    if (this.monitor.isPoor !== wasPoor) {
      this.updateQuality();
      this.applyState();
    }
  }

  close(): void {
    this.connection.close();
  }

  /** Both sides stop their video when either side measures a poor connection. */
  private updateQuality(): void {
    const { store } = this.options;
    const { quality, isCameraOn, peerMedia } = store.getState();
    const isPoor = this.monitor.isPoor || peerMedia.isConnectionPoor;
    if (isPoor && quality !== 'poor') {
      this.wasCameraOnBeforeDrop = isCameraOn || quality === 'recovered';
      store.setState({ quality: 'poor', isCameraOn: false });
      this.applyState();
    } else if (!isPoor && quality === 'poor') {
      const shouldOfferVideo = this.wasCameraOnBeforeDrop && !isCameraOn;
      store.setState({ quality: shouldOfferVideo ? 'recovered' : 'good' });
    }
  }
}
