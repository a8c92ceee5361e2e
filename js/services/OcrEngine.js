import pTimeout from 'p-timeout';

// The OcrEngine interface: recognize(imageUri) resolves with the lines of text in the picture.

export const ocrWaitMs = 20_000;

// Gives no lines if there is no engine, or if it fails or takes too long.
export async function recognizeLines(engine, imageUri) {
  try {
    return engine ? await pTimeout(engine.recognize(imageUri), {milliseconds: ocrWaitMs}) : [];
  } catch {
    return [];
  }
}
