import { AudioManager } from 'react-native-audio-api';
import { createTaskQueue } from '../../taskQueue';
import { subscribeToRouteChanges, type RouteChange } from './routeChanges';
import { selectSessionOptions, type AudioUsage } from './sessionOptions';

/** A user of the audio hardware. The session alternates `start` and `stop`. */
export interface SessionClient {
  usage: AudioUsage;
  start(): Promise<void>;
  stop(): Promise<void>;
  onInterruption(): void;
  /** `start` has succeeded again after an interruption or a route change. */
  onRestart?(): void;
  /** The client will not be started again, and should be removed. */
  onTermination(error: unknown): void;
}

/**
 * The audio session (iOS) and audio focus (Android) that the recorder and the
 * output share. Every native transition runs on one queue.
 */
export class AudioSession {
  private readonly enqueueTask = createTaskQueue();
  /** The clients that receive events. */
  private readonly clients = new Set<SessionClient>();
  private readonly startedClients = new Set<SessionClient>();
  private readonly interruptedClients = new Set<SessionClient>();
  private unsubscribe: (() => void) | null = null;

  /** Starts `client`. On rejection it is not added. */
  addClient(client: SessionClient): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        await this.startClient(client);
        this.clients.add(client);
      } catch (error) {
        await this.releaseUnusedResources();
        throw error;
      }
    });
  }

  /** Ends the client's events at once, then stops it. Never rejects. */
  removeClient(client: SessionClient): Promise<void> {
    this.clients.delete(client);
    this.interruptedClients.delete(client);
    return this.enqueueTask(async () => {
      await this.stopClient(client);
      await this.releaseUnusedResources();
    });
  }

  private async startClient(client: SessionClient) {
    this.applyOptions([...this.clients, client]);
    this.unsubscribe ??= this.subscribeToSystemEvents();
    // Repeated on every start, because Android does not return a lost focus.
    AudioManager.observeAudioInterruptions('gainTransient');
    await AudioManager.setAudioSessionActivity(true);
    await client.start();
    this.startedClients.add(client);
  }

  private async stopClient(client: SessionClient) {
    if (this.startedClients.delete(client)) {
      await client.stop().catch(logCleanupError);
    }
  }

  private restartClient(client: SessionClient) {
    const shouldRun = () =>
      this.clients.has(client) && !this.interruptedClients.has(client);
    this.enqueueTask(async () => {
      await this.stopClient(client);
      if (shouldRun()) {
        await this.startClient(client);
      }
    }).then(
      () => shouldRun() && client.onRestart?.(),
      error => shouldRun() && client.onTermination(error),
    );
  }

  private applyOptions(clients: SessionClient[]) {
    const usages = clients.map(client => client.usage);
    AudioManager.setAudioSessionOptions(selectSessionOptions(usages));
  }

  private async releaseUnusedResources() {
    // A removed client stays in `startedClients` until its queued stop has run.
    const remainingClients = [...this.clients, ...this.startedClients];
    if (remainingClients.length > 0) {
      this.applyOptions(remainingClients);
      return;
    }
    this.unsubscribe?.();
    this.unsubscribe = null;
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false).catch(logCleanupError);
  }

  private subscribeToSystemEvents(): () => void {
    const interruptions = AudioManager.addSystemEventListener(
      'interruption',
      ({ type, shouldResume }) =>
        type === 'began'
          ? this.handleInterruptionStart()
          : this.handleInterruptionEnd(shouldResume),
    );
    const unsubscribeFromRoutes = subscribeToRouteChanges(change =>
      this.handleRouteChange(change),
    );
    return () => {
      interruptions.remove();
      unsubscribeFromRoutes();
    };
  }

  private handleInterruptionStart() {
    for (const client of [...this.clients]) {
      if (!this.interruptedClients.has(client)) {
        this.interruptedClients.add(client);
        this.enqueueTask(() => this.stopClient(client));
        client.onInterruption();
      }
    }
  }

  /** `shouldResume` applies to playback only: capture makes no unexpected sound. */
  private handleInterruptionEnd(shouldResume: boolean) {
    for (const client of [...this.interruptedClients]) {
      this.interruptedClients.delete(client);
      if (client.usage !== 'playback' || shouldResume) {
        this.restartClient(client);
      } else {
        client.onTermination(new Error('Interruption has shouldResume=false'));
      }
    }
  }

  private handleRouteChange(change: RouteChange) {
    for (const client of [...this.clients]) {
      if (client.usage !== 'playback') {
        this.restartClient(client);
      } else if (change === 'deviceRemoved') {
        // Audio meant for headphones must not continue on the speaker.
        client.onTermination(new Error('Audio device was disconnected'));
      }
    }
  }
}

function logCleanupError(error: unknown) {
  console.warn('Audio session cleanup failed', error);
}
