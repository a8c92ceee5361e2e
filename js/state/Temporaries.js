import {useEffect, useMemo} from 'react';
import {useActions} from './Hooks';

// Deletes a screen's temporary photos when it closes, and any that arrive afterwards.
export function useTemporaries() {
  const {dropTemporary} = useActions();
  const files = useMemo(() => {
    const held = new Set();
    let open = true;
    return {
      keep(uri) {
        if (open) {
          held.add(uri);
        } else {
          dropTemporary(uri);
        }
        return uri;
      },
      handOver: (uri) => held.delete(uri),
      open() {
        open = true;
        return () => {
          open = false;
          held.forEach((uri) => dropTemporary(uri));
        };
      },
    };
  }, [dropTemporary]);
  useEffect(() => files.open(), [files]);
  return files;
}
