/** Each is { name, path, component }, with `screens` for the paths of a nested navigator. */
export const ownerScreens = [];
