import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';
import type { Profile } from '@/types/account';

import { Avatar } from './avatar';

export function IdentityCard({ profile }: { profile: Profile }) {
  return (
    <Card style={styles.card}>
      <Avatar displayName={profile.displayName} size="large" />
      <View style={styles.texts}>
        <Text variant="subtitle">{profile.displayName}</Text>
        <Text variant="small" tone="secondaryText">
          {profile.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Long or large text moves below the avatar, where it has the card's whole width.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  texts: { flexShrink: 1 },
});
