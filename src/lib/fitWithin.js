/** The `values` that fit in `maxBytes` as a JSON list in UTF-8. Earlier ones get the room first. */
export function fitWithin(maxBytes, values) {
  const encoder = new TextEncoder();
  let room = maxBytes - '[]'.length;
  return values.filter((value) => {
    const bytes = encoder.encode(`${JSON.stringify(value)},`).length;
    if (bytes > room) return false;
    room -= bytes;
    return true;
  });
}
