import pTimeout from 'p-timeout';

// The OcrEngine interface: recognize(imageUri) resolves with the lines of text in the picture.

const ocrWaitMs = 20_000;

// Gives no lines if there is no engine, or if it fails, takes too long or answers with something else.
export async function recognizeLines(engine, imageUri) {
  try {
    const lines = engine ? await pTimeout(engine.recognize(imageUri), {milliseconds: ocrWaitMs}) : [];
    return lines.filter((line) => typeof line === 'string');
  } catch {
    return [];
  }
}
