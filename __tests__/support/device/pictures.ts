/** A picture file is faked as a PNG's header, then the JSON of what matters about it. */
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

const PNG_START = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1');
const HEADER_LENGTH = 33;

export function encodePicture(picture: Picture): Uint8Array {
  const header = Buffer.concat([PNG_START], HEADER_LENGTH);
  header.writeUInt32BE(picture.width, 16);
  header.writeUInt32BE(picture.height, 20);
  return Buffer.concat([header, Buffer.from(JSON.stringify(picture))]);
}

/** Reads a faked picture or a real PNG's size, and throws on anything else. */
export function decodePicture(bytes: Uint8Array): Picture {
  const file = Buffer.from(bytes);
  if (file.indexOf(PNG_START) !== 0) throw new Error('Not a picture');
  const rest = file.toString('utf8', HEADER_LENGTH);
  if (rest.startsWith('{')) return JSON.parse(rest);
  return { width: file.readUInt32BE(16), height: file.readUInt32BE(20) };
}

/** Decoding applies the orientation and keeps nothing but pixels. */
export function upright(bytes: Uint8Array): Picture {
  const file = decodePicture(bytes);
  const [width, height] = file.sideways ? [file.height, file.width] : [file.width, file.height];
  return { width, height, subject: file.subject, transparent: file.transparent };
}
