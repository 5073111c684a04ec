import { View } from 'react-native';
import { getMemberName } from '../../config/labels';
import { useRecords, useRecordsWhere } from '../../hooks/useRecords';
import { createUseStyles, SPACING } from '../../theme';
import { joinParts } from '../../utils/format';
import { formatPostTime } from '../../utils/postFormat';
import { listHistoryEntries } from '../../utils/postHistory';
import { Card, Column, IconCircle, Row, Text } from '../common';

export function PostHistory({ post }) {
  const styles = useStyles();
  const members = useRecords('member');
  const getName = (memberId) => getMemberName(members.find((member) => member.id === memberId));
  const entries = listHistoryEntries(
    post,
    useRecordsWhere('postEvent', 'postId', post.id),
    getName,
  );

  return (
    <Card style={styles.card}>
      {entries.map(({ id, icon, tone, title, note, memberId, at }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={id} gap="md" align="stretch">
            <Column align="center">
              <IconCircle name={icon} tone={tone} size={28} />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column isFlexible style={!isLast && styles.spaced}>
              <Text variant="bodyStrong">{title}</Text>
              {note ? <Text variant="secondary">{note}</Text> : null}
              <Text variant="secondary" color="textMuted">
                {joinParts(memberId && getName(memberId), formatPostTime(at, post.timezone))}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: 0 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: SPACING.lg },
}));
