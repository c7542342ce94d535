import type { Beat } from '../../audio/rhythm/clickTimeline';
import type { MetronomeSettings } from '../../model/metronomeSettings';
import type { AudioOutput, OutputStream } from '../AudioOutput';
import { startClickPlayer, type ClickPlayer } from './clickPlayer';

export interface MetronomeState {
  status: 'stopped' | 'playing' | 'interrupted';
  settings: MetronomeSettings;
  /** The beat that started last, or null before the first one. */
  beat: Beat | null;
}

/** The tempo that a ramp has reached, or otherwise the set tempo. */
export function getCurrentBpm({ settings, beat }: MetronomeState): number {
  return settings.ramp ? (beat?.bpm ?? settings.ramp.startBpm) : settings.bpm;
}

/** A new meter or ramp counts its bars from the start. */
function requiresRestart(previous: MetronomeSettings, next: MetronomeSettings) {
  return (
    previous.meter !== next.meter ||
    JSON.stringify(previous.ramp) !== JSON.stringify(next.ramp)
  );
}

/** Owns an output stream and a click player, so that it outlives any screen. */
export class Metronome {
  private state: MetronomeState;
  private readonly listeners = new Set<() => void>();
  private stream: OutputStream | null = null;
  private player: ClickPlayer | null = null;
  /** Incremented when the stream closes, to detect a stop during `openStream`. */
  private generation = 0;

  constructor(
    private readonly output: AudioOutput,
    settings: MetronomeSettings,
  ) {
    this.state = { status: 'stopped', settings, beat: null };
  }

  getState = (): MetronomeState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Plays from the first bar, or continues if it was interrupted. Rejects if the
   * output is unavailable.
   */
  start = async (): Promise<void> => {
    this.closeStream();
    const { generation } = this;
    const beat = this.state.status === 'interrupted' ? this.state.beat : null;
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
    this.setState({ status: 'stopped', beat: null });
  };

  updateSettings = (settings: MetronomeSettings): void => {
    if (!requiresRestart(this.state.settings, settings)) {
      this.setState({ settings });
      this.player?.updateSettings(settings);
      return;
    }
    this.setState({ settings, beat: null });
    if (this.player) {
      this.startPlayer();
    }
  };

  private openStream(): Promise<OutputStream> {
    return this.output.openStream({
      notificationTitle: 'Metronome',
      onInterruption: () => {
        this.stopPlayer();
        this.setState({ status: 'interrupted' });
      },
      onResume: () => {
        this.setState({ status: 'playing' });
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
    if (this.stream) {
      this.player = startClickPlayer(this.stream, this.state.settings, {
        previousBeat: this.state.beat ?? undefined,
        onBeat: beat => this.setState({ beat }),
      });
    }
  }

  private stopPlayer() {
    this.player?.stop();
    this.player = null;
  }

  private setState(changes: Partial<MetronomeState>) {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
