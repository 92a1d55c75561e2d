const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs takes decoded paths, and Android `content://` URIs as they are. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
