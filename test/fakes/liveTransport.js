/**
 * Creates a LiveTransport that holds files back between `dropConnection` and `restoreConnection`.
 * `deliveredFiles` is what the server would have.
 */
export function createFakeLiveTransport(earlierTotals = {durationMs: 0, sizeBytes: 0}) {
  const listeners = new Set();
  const heldFiles = [];
  let isConnected = true;

  function getHealth() {
    const backlogMs = heldFiles.reduce((total, file) => total + file.durationMs, 0);
    return {status: isConnected ? 'good' : 'offline', backlogMs};
  }

  function deliverFiles() {
    if (isConnected) {
      transport.deliveredFiles.push(...heldFiles.splice(0));
    }
    listeners.forEach(listener => listener(getHealth()));
  }

  const transport = {
    state: 'idle',
    deliveredFiles: [],
    async start() {
      transport.state = 'capturing';
      return earlierTotals;
    },
    async sendChunk(file) {
      heldFiles.push(file);
      deliverFiles();
    },
    async stop({isInterrupted}) {
      transport.state = isInterrupted ? 'interrupted' : 'ended';
    },
    onHealth(listener) {
      listeners.add(listener);
      listener(getHealth());
      return () => listeners.delete(listener);
    },
    dropConnection() {
      isConnected = false;
      deliverFiles();
    },
    restoreConnection() {
      isConnected = true;
      deliverFiles();
    },
  };
  return transport;
}
