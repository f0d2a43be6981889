import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { EFFECT_SOURCES, MUSIC_SOURCE, type SoundEffect } from '../assets/sounds';
import { ignoreFailure } from './ignoreFailure';

export interface Sound {
  playEffect(effect: SoundEffect): void;
  setEffectsEnabled(isEnabled: boolean): void;
  setMusicPlaying(isPlaying: boolean): void;
  /** Lowers the music volume under speech. */
  setMusicDucked(isDucked: boolean): void;
}

const MUSIC_VOLUME = 0.3;
const DUCKED_MUSIC_VOLUME = 0.08;

export function createSound(): Sound {
  const players = new Map<number, AudioPlayer>();
  let areEffectsEnabled = false;

  // Narration shares the audio session, and a child who cannot read needs it with the ringer off.
  void ignoreFailure(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));

  function getPlayer(source: number): AudioPlayer {
    // Without keepAudioSessionActive, iOS deactivates the session after an effect and cuts off speech.
    const player = players.get(source) ?? createAudioPlayer(source, { keepAudioSessionActive: true });
    players.set(source, player);
    return player;
  }

  async function restartEffect(effect: SoundEffect): Promise<void> {
    const player = getPlayer(EFFECT_SOURCES[effect]);
    await player.seekTo(0);
    player.play();
  }

  function startMusic(): void {
    const player = getPlayer(MUSIC_SOURCE);
    player.loop = true;
    player.volume = MUSIC_VOLUME;
    player.play();
  }

  return {
    playEffect: (effect) => {
      if (areEffectsEnabled) void ignoreFailure(() => restartEffect(effect));
    },
    setEffectsEnabled: (isEnabled) => {
      areEffectsEnabled = isEnabled;
    },
    setMusicPlaying: (isPlaying) =>
      void ignoreFailure(() => (isPlaying ? startMusic() : players.get(MUSIC_SOURCE)?.pause())),
    setMusicDucked: (isDucked) =>
      void ignoreFailure(() => {
        const player = players.get(MUSIC_SOURCE);
        if (player) player.volume = isDucked ? DUCKED_MUSIC_VOLUME : MUSIC_VOLUME;
      }),
  };
}
