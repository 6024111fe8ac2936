/** A file on this device, ready to upload. A photo's `uri` can be shown, and kept in a draft. */
export interface LocalFile {
  uri: string;
  size: number;
  contentType: string;
}

export interface Transfer {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

export const photoQuality = 0.88;

const longSide = 1600;

export function fitPhoto({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
