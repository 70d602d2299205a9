// A selfie needs about 60 KB; a receipt's small print needs more pixels.
const ENCODINGS_BY_KIND = {
  selfie: {maxEdgePx: 800, quality: 70},
  receipt: {maxEdgePx: 1600, quality: 75},
};

/**
 * Captures a photo and writes it to `path` as a reduced JPEG. Decoding applies
 * the orientation, and encoding drops all metadata.
 */
export async function capturePhoto(photoOutput, kind, path) {
  const {maxEdgePx, quality} = ENCODINGS_BY_KIND[kind];
  const photo = await photoOutput.capturePhoto({}, {});
  let image;
  let reducedImage;
  try {
    image = await photo.toImageAsync();
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    reducedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    await reducedImage.saveToFileAsync(path, 'jpg', quality);
  } finally {
    // The camera stalls when its few native buffers wait for garbage collection.
    reducedImage?.dispose();
    image?.dispose();
    photo.dispose();
  }
}
