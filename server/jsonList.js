/** Writes each item as it comes: a list with no limit, checked and written at once, would stall the map. */
export async function toJsonList(items) {
  const texts = [];
  for await (const item of items) texts.push(JSON.stringify(item));
  return `[${texts.join()}]`;
}
