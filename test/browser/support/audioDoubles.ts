import type { Page } from '@playwright/test';

/** Headless Chromium has no voices. This gives it one, and records speech and audio playback. */
export async function installAudioDoubles(page: Page) {
  await page.addInitScript(() => {
    const audioLog = { spokenTexts: [], effectCount: 0, isMusicPlaying: false };
    Object.assign(window, { audioLog });

    Object.defineProperty(window, 'speechSynthesis', {
      value: {
        getVoices: () => [{ voiceURI: 'test', name: 'Test', lang: 'en-US' }],
        cancel: () => {},
        speak: (utterance: SpeechSynthesisUtterance) => {
          audioLog.spokenTexts.push(utterance.text);
          queueMicrotask(() => utterance.dispatchEvent(new Event('end')));
        },
      },
    });

    HTMLAudioElement.prototype.play = async function () {
      if (this.src.includes('music')) audioLog.isMusicPlaying = true;
      else audioLog.effectCount++;
    };
    HTMLAudioElement.prototype.pause = function () {
      if (this.src.includes('music')) audioLog.isMusicPlaying = false;
    };
  });
}

export function readAudioLog(page: Page) {
  return page.evaluate(() => (window as any).audioLog);
}
