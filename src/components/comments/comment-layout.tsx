import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/avatar';
import { Text } from '@/components/ui/text';
import { commentStrings } from '@/i18n/comments';
import { spacing } from '@/theme/metrics';

type Props = {
  displayName: string;
  isOwn: boolean;
  body: string;
  /** Beside the name: the time, or a badge. */
  status: ReactNode;
  /** The one control at the right. */
  control: ReactNode;
  /** Below the body. */
  children?: ReactNode;
};

export function CommentLayout({ displayName, isOwn, body, status, control, children }: Props) {
  return (
    <View role="listitem" style={styles.comment}>
      <Avatar displayName={displayName} size="small" />
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <Text variant="smallLabel" style={styles.name}>
              {isOwn ? commentStrings.you : displayName}
            </Text>
            {status}
          </View>
          <View style={styles.control}>{control}</View>
        </View>
        <Text selectable>{body}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  // The full touch target overlaps the padding, so that the name stays close to the body.
  control: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
