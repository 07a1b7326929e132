import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/shared/components/Card';
import { KeyboardAvoidingView } from '@/shared/components/KeyboardAvoidingView';
import { Logo } from '@/shared/components/Logo';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

interface SignInLayoutProps {
  topBar: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const LOGO_SIZE = 72;
const LOGO_BORDER_WIDTH = 4;

/** A navy page with one card, whose top edge the logo overlaps. */
export function SignInLayout({ topBar, footer, children }: SignInLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.xxxl },
        ]}
      >
        {topBar}
        <View style={styles.column}>
          <Card variant="lead" gap="lg" style={styles.card}>
            <View style={styles.logo}>
              <Logo size={LOGO_SIZE} />
            </View>
            {children}
          </Card>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.header },
  circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.headerDecoration },
  topCircle: { width: 380, height: 380, top: -130, right: -140 },
  bottomCircle: { width: 320, height: 320, bottom: -110, left: -130 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.lg },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.xl,
  },
  card: { marginTop: LOGO_SIZE / 2 },
  logo: {
    alignSelf: 'center',
    marginTop: -(spacing.xl + LOGO_SIZE / 2 + LOGO_BORDER_WIDTH),
    marginBottom: -spacing.sm,
    padding: LOGO_BORDER_WIDTH,
    borderRadius: LOGO_SIZE / 4 + LOGO_BORDER_WIDTH,
    backgroundColor: colors.card,
  },
}));
