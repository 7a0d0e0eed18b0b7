import { useCallback, type ReactNode } from 'react';
import type { Loadable } from '../../types/data';
import classes from './data.module.css';
import { Loaded } from './Loaded';

function BlobImage({ blob, alt }: { blob: Blob; alt: string }): ReactNode {
  const show = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => {
        image.removeAttribute('src');
        URL.revokeObjectURL(url);
      };
    },
    [blob],
  );
  return <img ref={show} alt={alt} />;
}

export function Photo({ photo, caption }: { photo: Loadable<Blob>; caption: string }): ReactNode {
  return (
    <figure className={classes.photo}>
      <figcaption className="readout-label">{caption}</figcaption>
      <Loaded query={photo}>{(blob) => <BlobImage blob={blob} alt={caption} />}</Loaded>
    </figure>
  );
}
