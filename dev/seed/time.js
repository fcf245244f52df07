/** Sets the server's clock to `ageMs` before now. It keeps running from there. */
export function setClockToPast(server, ageMs) {
  server.clock.reset();
  server.clock.advance(-ageMs);
}
