// Not vite/client, which types an image import as a string; the app expects an image source.
/// <reference types="vite/types/importMeta.d.ts" />

declare module '*?url' {
  const url: string;
  export default url;
}
