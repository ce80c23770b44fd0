/** Safari has no `requestIdleCallback`, so `task` runs as the next task. */
export function runWhenIdle(task: () => void): () => void {
  const { port1: receiver, port2: sender } = new MessageChannel();
  receiver.onmessage = task;
  sender.postMessage(null);
  return () => receiver.close();
}
