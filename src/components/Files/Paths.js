export const uriOfPath = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

// react-native-fs strips the scheme itself, but leaves the percent escapes in.
export const pathOfUri = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
