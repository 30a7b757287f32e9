/** Runs `task` after the next frame has been drawn. Returns a function that cancels it. */
export function scheduleAfterFrame(task: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => {
    timeout = setTimeout(task, 0);
  });

  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeout);
  };
}
