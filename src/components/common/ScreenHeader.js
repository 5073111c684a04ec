import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useOwnMember } from '../../hooks/useMember';
import { createUseStyles, SPACING } from '../../theme';
import { Avatar } from './Avatar';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { SyncBadge } from './SyncBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RootHeader({ title, accessory }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useOwnMember();
  return (
    <Row gap="xs" style={[styles.header, styles.rootHeader]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.rootTitle}>
        {title}
      </Text>
      {accessory}
      <SyncBadge isHiddenWhenSynced={Boolean(accessory)} />
      <Touchable
        label="Profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatar}
      >
        <Avatar name={member?.displayName} />
      </Touchable>
    </Row>
  );
}

export function DetailHeader({ title, subtitle, accessory, hasSyncBadge, onOpenMenu }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSignedIn = useSelector((state) => state.auth.member !== null);
  return (
    <Row gap="xs" style={[styles.header, !onOpenMenu && styles.endPadding]}>
      <IconButton label="Back" icon="chevron-back" size={24} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <Text role="heading" variant="cardTitle" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {accessory}
      {hasSyncBadge && isSignedIn && <SyncBadge isHiddenWhenSynced />}
      {onOpenMenu && (
        <IconButton label="More actions" icon="ellipsis-horizontal" onPress={onOpenMenu} />
      )}
    </Row>
  );
}

const useStyles = createUseStyles(() => ({
  header: { minHeight: 56, paddingHorizontal: SPACING.xs },
  rootHeader: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  endPadding: { paddingRight: SPACING.lg },
  rootTitle: { flex: 1 },
  avatar: { padding: SPACING.xs },
}));
