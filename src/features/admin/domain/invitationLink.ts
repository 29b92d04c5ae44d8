const OWN_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?\//i;

/** On anyone else's device, such a link leads to that device and not to the server. */
export function opensOnlyOnServer(link: string): boolean {
  return OWN_COMPUTER.test(link);
}
