import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { GoldFill } from '@/components/ui/gold-fill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { membershipStrings } from '@/i18n/membership';
import { isMembershipExpired } from '@/lib/account/membership';
import { joinDetails } from '@/lib/format/format-quantities';
import { formatDate } from '@/lib/museum-time/museum-clock';
import { radii, spacing } from '@/theme/metrics';
import type { Membership } from '@/types/account';

import { MemberCardSheet } from './member-card-sheet';
import { MemberQrCode } from './member-qr-code';

const CARD_MIN_HEIGHT = 200;
const QR_CODE_SIZE = 104;

type Props = { displayName: string; membership: Membership };

/** An expired card loses its gold, and keeps its code for renewal at the desk. */
export function MemberCard({ displayName, membership }: Props) {
  const { museum } = useCatalog();
  const cardStyles = useCardStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { memberNo, expiresOn } = membership;
  const isExpired = isMembershipExpired(membership, useMuseumDate());
  const tier = membershipStrings.tiers[membership.tier];
  const expiry = describeExpiry(expiresOn, isExpired);
  const tone = isExpired ? 'text' : 'onGold';
  const visibleTexts = [museum.name, tier, displayName, memberNo, expiry];

  return (
    <>
      <Touchable
        aria-label={`${visibleTexts.join(', ')}. ${membershipStrings.showCard}`}
        onPress={() => setIsEnlarged(true)}
        style={[isExpired && cardStyles.surface, styles.card]}
      >
        {!isExpired && <GoldFill />}
        <View style={styles.heading}>
          <Text variant="eyebrow" tone={tone}>
            {museum.name}
          </Text>
          <Text variant="heading" tone={tone}>
            {tier}
          </Text>
        </View>
        <View style={styles.footer}>
          <View style={styles.holder}>
            <Text variant="label" tone={tone}>
              {displayName}
            </Text>
            <Text variant="small" tone={tone}>
              {memberNo}
            </Text>
            <Text variant="small" tone={isExpired ? 'error' : tone}>
              {expiry}
            </Text>
          </View>
          <MemberQrCode memberNo={memberNo} size={QR_CODE_SIZE} />
        </View>
      </Touchable>
      {isEnlarged && (
        <MemberCardSheet
          displayName={displayName}
          memberNo={memberNo}
          details={joinDetails(tier, expiry)}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

function describeExpiry(expiresOn: string | null, isExpired: boolean): string {
  if (expiresOn === null) return membershipStrings.noExpiry;
  // No-break spaces, so that a narrow card moves the whole date to the next line.
  const date = formatDate(expiresOn, 'd\u00a0MMM\u00a0yyyy');
  return isExpired ? membershipStrings.expiredOn(date) : membershipStrings.validUntil(date);
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_MIN_HEIGHT,
    justifyContent: 'space-between',
    padding: spacing.gutter,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  holder: { flex: 1 },
});
