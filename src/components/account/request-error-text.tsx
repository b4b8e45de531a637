import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeError } from '@/lib/account/describe-error';

/** For a failure that belongs to no field. Renders nothing while `error` is null. */
export function RequestErrorText({ error }: { error: Error | null }) {
  const message = error && describeError(error);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="small" tone="error">
      {message}
    </Text>
  );
}
