import uuid from 'react-native-uuid';

export function newFileName(extension: string): string {
  return `${uuid.v4()}.${extension}`;
}

export function fileExtension(name: string): string {
  return name.slice(name.lastIndexOf('.') + 1);
}
