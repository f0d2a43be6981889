import type { Sound } from '../../src/services/sound';

/** Browsers reject playback before the first user input; phones do not. */
export function deferMusicUntilInput(sound: Sound): Sound {
  let hasReceivedInput = false;
  let isMusicRequested = false;
  const applyMusicState = (): void => sound.setMusicPlaying(hasReceivedInput && isMusicRequested);
  const handleFirstInput = (): void => {
    hasReceivedInput = true;
    applyMusicState();
  };
  window.addEventListener('click', handleFirstInput, { once: true, capture: true });
  return {
    ...sound,
    setMusicPlaying: (isPlaying) => {
      isMusicRequested = isPlaying;
      applyMusicState();
    },
  };
}
