const MAX_SIDE_PIXELS = 1600;

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Returns the size at which a photo is uploaded. It keeps the aspect ratio and never enlarges. */
export function calculateUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
