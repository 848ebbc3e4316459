// Behaves as Android does, the stricter of the two systems.

/** File names without extension, in the order they sounded. */
export const played: string[] = [];
/** Every player made and not released. */
export const openPlayers = new Set<Sound>();

let category = { name: 'SoloAmbient', mixWithOthers: false };

/** Lets every sound play to its end. */
export const finishSounds = () => openPlayers.forEach(player => player.stop());

export default class Sound {
  static MAIN_BUNDLE = '';

  static setCategory(name: string, mixWithOthers = false) {
    category = { name, mixWithOthers };
  }

  /** A player keeps the category that was set when it loaded. */
  readonly category = category;
  readonly name: string;
  private loaded = false;
  private playing = false;

  constructor(file: string, basePath?: unknown) {
    this.name = file.toLowerCase().replace(/\.[^.]+$/, '');
    openPlayers.add(this);
    // Anything else in the second place is joined to the path, and the file is not found.
    void Promise.resolve().then(() => (this.loaded = !basePath));
  }

  play() {
    if (this.loaded && !this.playing) {
      this.playing = true;
      played.push(this.name);
    }
    return this;
  }

  stop() {
    this.playing = false;
    return this;
  }

  release() {
    this.loaded = false;
    openPlayers.delete(this);
    return this;
  }
}
