/** Resolves to the first match in what a child prints, or rejects with that text if it ends first. */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    const streams = [child.stdout, child.stderr];
    let output = '';
    const read = (chunk) => {
      output += chunk;
      const match = pattern.exec(output);
      if (!match) return;
      for (const stream of streams) stream.off('data', read);
      resolve(match);
    };
    for (const stream of streams) stream.setEncoding('utf8').on('data', read);
    child.once('error', reject);
    child.once('close', () => reject(new Error(`Ended without printing ${pattern}:\n${output}`)));
  });
}

/** Resolves to the address that `demo` or `serve` prints once it is ready. */
export async function waitForAddress(child) {
  const [, address] = await waitForOutput(child, /Listening on (\S+)\n/);
  return address;
}
