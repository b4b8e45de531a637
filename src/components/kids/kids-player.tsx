import { useWindowDimensions, View } from 'react-native';

import { NextStopCard } from '@/components/player/next-stop-card';
import { PlaybackNotices } from '@/components/player/playback-notices';
import { PlayerOptions } from '@/components/player/player-options';
import { Scrubber } from '@/components/player/scrubber';
import { StopVisual } from '@/components/player/stop-visual';
import { Transcript } from '@/components/player/transcript';
import { TransportControls } from '@/components/player/transport-controls';
import { Text } from '@/components/ui/text';
import { useTourProgress } from '@/hooks/use-tours';
import type { NowPlaying } from '@/lib/playback/playback-controller';
import { hasStamp } from '@/lib/playback/tour-progress';

import { QuestionCard } from './question-card';
import { StampCard } from './stamp-card';

// Six stamps fill one row on every phone.
const STAMP_WIDTH_FRACTION = 0.12;
// Wider than the adult frame, so that the question fits on the first screen.
const FRAME_ASPECT_RATIO = 3 / 2;
const MIN_LARGE_CONTROLS_WIDTH = 360;

export function KidsPlayer({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const { tour, stop } = nowPlaying;
  const progress = useTourProgress(tour.id);
  const { width } = useWindowDimensions();
  return (
    <>
      <StampCard content={nowPlaying} stampSize={width * STAMP_WIDTH_FRACTION} />
      <StopVisual key={stop.id} stop={stop} frameAspectRatio={FRAME_ASPECT_RATIO} />
      <PlaybackNotices stop={stop} />
      <View>
        <Text role="heading" variant="title" isCentered>
          {stop.title}
        </Text>
        <Scrubber durationSec={stop.durationSec} />
        <TransportControls
          nowPlaying={nowPlaying}
          size={width >= MIN_LARGE_CONTROLS_WIDTH ? 'large' : 'regular'}
        />
      </View>
      {stop.quizQuestion && (
        <QuestionCard
          key={`question-${stop.id}`}
          question={stop.quizQuestion}
          isAnswered={hasStamp(progress, stop)}
        />
      )}
      <NextStopCard nowPlaying={nowPlaying} />
      <PlayerOptions stop={stop} />
      <Transcript text={stop.transcript} />
    </>
  );
}
