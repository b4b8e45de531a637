import { router } from 'expo-router';

import { ScrollScreen } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { signInStrings } from '@/i18n/account';

type Props = { title: string; icon?: IconName; invitation?: { title: string; message: string } };

/** What a guest sees on a screen that needs an account. */
export function SignedOutScreen({
  title,
  icon = 'person-outline',
  invitation = signInStrings.invitation,
}: Props) {
  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon={icon}
        {...invitation}
        action={{ label: signInStrings.signIn, onPress: () => router.push('/sign-in') }}
      />
    </ScrollScreen>
  );
}
