// Wi-Fi networks, likeliest first. Docker and VPNs tend to take the later ranges.
const LOCAL_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** The address that a phone on the same network most likely reaches, among `os.networkInterfaces()`. */
export function localAddress(interfaces) {
  const addresses = Object.values(interfaces).flatMap((entries) => entries.map(({ address }) => address));
  return LOCAL_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}
