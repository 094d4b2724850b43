/** A picture file is faked as the JSON of what matters about it. */
export interface Picture {
  /** Of the pixels as stored, before `sideways` is applied. */
  width: number;
  height: number;
  /** Tells pictures apart, and survives encoding. */
  subject?: string;
  transparent?: boolean;
  /** Its metadata says to turn it by a quarter. */
  sideways?: boolean;
  location?: string;
}

export function encodePicture(picture: Picture): Uint8Array {
  return Buffer.from(JSON.stringify(picture));
}

/** Reads a faked picture or a real PNG's size, and throws on anything else. */
export function decodePicture(bytes: Uint8Array): Picture {
  const file = Buffer.from(bytes);
  if (file.toString('latin1', 1, 4) === 'PNG') {
    return { width: file.readUInt32BE(16), height: file.readUInt32BE(20) };
  }
  return JSON.parse(file.toString());
}
