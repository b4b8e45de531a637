import { useState } from 'react';

import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { artworkStrings } from '@/i18n/artworks';

import { type ZoomPicture, ZoomViewer } from './zoom-viewer';

type Props = ZoomPicture & Pick<TouchableProps, 'style' | 'children'>;

/** Makes a picture a button that opens it in the zoom viewer. */
export function ZoomTarget({ record, imageDetails, ...touchableProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${artworkStrings.openZoom}: ${imageDetails.altText || record.title}`}
        onPress={() => setIsOpen(true)}
        {...touchableProps}
      />
      {isOpen && (
        <ZoomViewer record={record} imageDetails={imageDetails} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
