/** Returns undefined for invalid JSON, so that the caller's schema handles both kinds of error. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
