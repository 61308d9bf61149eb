const overrides = { locateFile: (name) => `/vendor/${name}` };

/** expo-camera reads with this library in a browser, and would fetch its WebAssembly from another host. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
