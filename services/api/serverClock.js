/**
 * Runs `sendRequest`, whose response has a `serverTime`. Resolves with that response and with
 * `clockOffsetMs`, the server's clock minus this phone's, exact to half of `roundTripMs`.
 */
export async function measureClockOffset(sendRequest) {
  const sentAt = Date.now();
  const response = await sendRequest();
  const roundTripMs = Date.now() - sentAt;
  const clockOffsetMs = Math.round(Date.parse(response.serverTime) - (sentAt + roundTripMs / 2));
  return {response, clockOffsetMs, roundTripMs};
}
