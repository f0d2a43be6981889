/** Runs an optional output (sound, speech, haptics) whose failure must not interrupt play. */
export async function ignoreFailure(operation: () => unknown): Promise<void> {
  try {
    await operation();
  } catch {
    // The screen shows the same information, so there is nothing to recover.
  }
}
