export const MAX_NICKNAME_LENGTH = 20;

// Whitespace, zero-width characters, direction marks, variation selectors and Hangul fillers.
const INVISIBLE_ONLY = /^(?:[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164]|\uFE0F)*$/;

export type NicknameResult = { isValid: true; nickname: string } | { isValid: false; message: string };

/** Trims `input` and checks its length in code points. `message` is user-facing. */
export function parseNickname(input: string): NicknameResult {
  const nickname = input.trim();
  if (INVISIBLE_ONLY.test(nickname))
    return { isValid: false, message: 'Type a name first. A short one is fine!' };
  if ([...nickname].length > MAX_NICKNAME_LENGTH) {
    return {
      isValid: false,
      message: `That name is a bit long. Try ${MAX_NICKNAME_LENGTH} letters or fewer.`,
    };
  }
  return { isValid: true, nickname };
}
