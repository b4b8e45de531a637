import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { useTourActions } from '@/hooks/use-playback';
import { useResumeStop } from '@/hooks/use-tours';
import { listingStrings } from '@/i18n/listings';
import { tourStrings } from '@/i18n/tours';
import type { TourContent } from '@/types/catalog';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'style'> & { content: TourContent };

export function StartTourButton({ content, ...props }: Props) {
  const { openTour } = useTourActions();
  const resumeStop = useResumeStop(content);
  return (
    <Button
      icon="headset"
      label={resumeStop ? listingStrings.continueTour : tourStrings.start}
      onPress={() => openTour(content)}
      {...props}
    />
  );
}
