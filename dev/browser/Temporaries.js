import {record, records} from './Records';

export const blobAt = async (uri) => (await fetch(uri)).blob();

export function trackTemporary(uri) {
  record('temporaries', uri);
  return uri;
}

export const createTemporary = (blob) => trackTemporary(URL.createObjectURL(blob));

export async function dropTemporary(uri) {
  const {temporaries} = records.getState();
  if (temporaries.includes(uri)) {
    URL.revokeObjectURL(uri);
    records.setState({temporaries: temporaries.filter((other) => other !== uri)});
  }
}
