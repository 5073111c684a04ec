import { SafeAreaView } from 'react-native-safe-area-context';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { Card, Column, Logo, ScrollBody, Text } from '../common';

/** The centered card of the screens before sign-in. `footer` stands below the card. */
export function AuthLayout({ title, subtitle, footer, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <Column gap="lg" style={styles.content}>
          <Column gap="xs" align="center">
            <Logo size={64} />
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textMuted" align="center">
              {subtitle}
            </Text>
          </Column>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </Column>
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
  title: { marginTop: SPACING.sm },
  card: { gap: 14, paddingVertical: 20, borderRadius: RADII.sheet },
}));
