/** Like JSON.stringify, but independent of key order, which Firestore does not preserve. */
function serializeContent(value: unknown): string {
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(serializeContent).join()}]`;
  const fields = Object.entries(value).map(([key, field]) => `${key}:${serializeContent(field)}`);
  return `{${fields.sort().join()}}`;
}

export function hasSameContent(a: unknown, b: unknown): boolean {
  return a === b || serializeContent(a) === serializeContent(b);
}

/** Compares the numbers in `rankFields` in order, then the content, so that every device picks the same record. */
export function pickGreater<Field extends string, T extends Record<Field, number>>(
  a: T,
  b: T,
  ...rankFields: Field[]
): T {
  const decidingField = rankFields.find((field) => a[field] !== b[field]);
  if (decidingField) return a[decidingField] > b[decidingField] ? a : b;
  return serializeContent(a) >= serializeContent(b) ? a : b;
}
