/** Runs in the page. Marks the stored device as signed in; offline, that needs no emulator. */
export function storeSampleAccount() {
  const key = Object.keys(localStorage).find((candidate) => candidate.startsWith('numberpaw/device/'));
  const record = JSON.parse(localStorage[key]);
  record.data.account = { userId: 'alex', providerId: 'google.com', email: 'alex@example.com' };
  localStorage[key] = JSON.stringify(record);
}
