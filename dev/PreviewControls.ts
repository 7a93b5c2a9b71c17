/** The simulated device's switches, for the browser console and for Playwright. */
export interface PreviewControls {
  setConnected: (isConnected: boolean) => void;
  setCameraAllowed: (isCameraAllowed: boolean) => void;
  /** Resolves when every storage write is in IndexedDB and would survive a reload. */
  waitForCommits: () => Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
