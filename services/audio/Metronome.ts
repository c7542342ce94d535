import type { Beat, ClickSettings } from '../../audio/rhythm/clickTimeline';
import type { AudioOutput, OutputStream } from '../AudioOutput';
import { startClickPlayer, type ClickPlayer } from './clickPlayer';

export interface MetronomeState {
  status: 'stopped' | 'playing' | 'interrupted';
  /** The beat that started last, or null before the first one. */
  beat: Beat | null;
}

const STOPPED_STATE: MetronomeState = { status: 'stopped', beat: null };

/** A new meter or ramp counts its bars from the start. */
function requiresRestart(previous: ClickSettings, next: ClickSettings) {
  return (
    previous.meter !== next.meter ||
    JSON.stringify(previous.ramp) !== JSON.stringify(next.ramp)
  );
}

/** Owns an output stream and a click player, so that it outlives any screen. */
export class Metronome {
  private state = STOPPED_STATE;
  private readonly listeners = new Set<() => void>();
  private settings: ClickSettings | null = null;
  private stream: OutputStream | null = null;
  private player: ClickPlayer | null = null;
  /** Incremented when the stream closes, to detect a stop during `openStream`. */
  private generation = 0;

  constructor(private readonly output: AudioOutput) {}

  getState = (): MetronomeState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Plays from the first bar, or continues if it was interrupted. Rejects if the
   * output is unavailable.
   */
  start = async (settings: ClickSettings): Promise<void> => {
    this.closeStream();
    const { generation } = this;
    const beat = this.state.status === 'interrupted' ? this.state.beat : null;
    this.settings = settings;
    this.setState({ status: 'playing', beat });
    try {
      const stream = await this.openStream();
      if (generation !== this.generation) {
        stream.close();
        return;
      }
      this.stream = stream;
      this.startPlayer();
    } catch (error) {
      if (generation === this.generation) {
        this.stop();
        throw error;
      }
    }
  };

  stop = (): void => {
    this.closeStream();
    this.setState(STOPPED_STATE);
  };

  updateSettings(settings: ClickSettings): void {
    const previousSettings = this.settings;
    this.settings = settings;
    if (!previousSettings || !requiresRestart(previousSettings, settings)) {
      this.player?.updateSettings(settings);
      return;
    }
    this.setState({ ...this.state, beat: null });
    if (this.player) {
      this.startPlayer();
    }
  }

  private openStream(): Promise<OutputStream> {
    return this.output.openStream({
      notificationTitle: 'Metronome',
      onInterruption: () => {
        this.stopPlayer();
        this.setState({ ...this.state, status: 'interrupted' });
      },
      onResume: () => {
        this.setState({ ...this.state, status: 'playing' });
        this.startPlayer();
      },
      onClose: this.stop,
    });
  }

  private closeStream() {
    this.generation++;
    this.stopPlayer();
    this.stream?.close();
    this.stream = null;
  }

  private startPlayer() {
    this.stopPlayer();
    if (this.stream && this.settings) {
      this.player = startClickPlayer(this.stream, this.settings, {
        previousBeat: this.state.beat ?? undefined,
        onBeat: beat => this.setState({ status: 'playing', beat }),
      });
    }
  }

  private stopPlayer() {
    this.player?.stop();
    this.player = null;
  }

  private setState(state: MetronomeState) {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
