import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii } from '@/theme/metrics';

export function ResultsSkeleton() {
  const row = <SkeletonBlock height={78} borderRadius={radii.lg} />;
  return (
    <Skeleton>
      <SkeletonBlock height={24} width="40%" />
      {row}
      {row}
      {row}
    </Skeleton>
  );
}
