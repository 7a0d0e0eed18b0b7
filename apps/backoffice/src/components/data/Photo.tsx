import { useCallback, useState, type ReactNode } from 'react';
import type { Loadable } from '../../types/data';
import classes from './data.module.css';
import { Loaded } from './Loaded';

/** The photo, as a link to itself at full size. */
function BlobImage({ blob, alt }: { blob: Blob; alt: string }): ReactNode {
  const [url, setUrl] = useState<string>();
  const holdUrl = useCallback(() => {
    const created = URL.createObjectURL(blob);
    setUrl(created);
    return () => URL.revokeObjectURL(created);
  }, [blob]);
  return (
    <a ref={holdUrl} href={url} target="_blank" rel="noreferrer" title="Open at full size">
      <img src={url} alt={alt} />
    </a>
  );
}

interface Props {
  photo: Loadable<Blob>;
  caption: string;
  /** For a photo that shares the window's height with something else. */
  half?: boolean;
}

export function Photo({ photo, caption, half }: Props): ReactNode {
  return (
    <figure className={classes.photo} data-half={half}>
      <figcaption className="readout-label">{caption}</figcaption>
      <Loaded query={photo}>{(blob) => <BlobImage blob={blob} alt={caption} />}</Loaded>
    </figure>
  );
}
